import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerConfig } from '../../../shared/api/useServerConfig';
import { selectIsOffline } from '../../../shared/offline/sync/syncStatusSlice';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Button } from '../../../shared/ui/controls/Button';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { usePurchase } from '../hooks/usePurchase';

export function PurchaseButtons({ onUpgraded }: { onUpgraded: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const canBuy = useServerConfig()?.purchasesAvailable ?? true;
  const { activeOperation, failureReason, startOperation } = usePurchase(onUpgraded);
  const isDisabled = isOffline || activeOperation !== null;

  return (
    <>
      {failureReason && <Notice tone="error" message={t(`plans.problems.${failureReason}`)} />}
      {!canBuy && <Notice tone="info" message={t('plans.problems.unavailable')} />}
      {canBuy && isOffline && <Notice tone="warning" message={t('plans.problems.offline')} />}
      <Button
        label={t('plans.buy')}
        onPress={() => void startOperation('buy')}
        isDisabled={isDisabled || !canBuy}
        isLoading={activeOperation === 'buy'}
      />
      <Button
        variant="outline"
        label={t('plans.restore')}
        onPress={() => void startOperation('restore')}
        isDisabled={isDisabled}
        isLoading={activeOperation === 'restore'}
      />
    </>
  );
}
