import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectIsOffline } from '../../../shared/offline/sync/syncStatusSlice';
import type { Offer } from '../../../shared/services/Billing';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/controls/Button';
import { Notice } from '../../../shared/ui/feedback/Notice';
import type { Purchase } from '../hooks/usePurchase';

interface PurchaseButtonsProps extends Purchase {
  offer: Offer;
}

export function PurchaseButtons({
  offer,
  activeOperation,
  failureReason,
  startOperation,
}: PurchaseButtonsProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const isDisabled = isOffline || activeOperation !== null;

  return (
    <>
      {failureReason && <Notice tone="error" message={t(`plans.problems.${failureReason}`)} />}
      {isOffline && !failureReason && (
        <Notice tone="warning" message={t('plans.problems.offline')} />
      )}
      <AppText variant="sectionTitle" isCentered>
        {t(`plans.prices.${offer.period}`, { price: offer.formattedPrice })}
      </AppText>
      <Button
        label={t('plans.buy')}
        onPress={() => void startOperation('buy')}
        isDisabled={isDisabled}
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
