import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { ProRequest } from './ProRequest';
import { PurchaseButtons } from './PurchaseButtons';
import { useServerConfig } from '../../../shared/api/useServerConfig';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Button } from '../../../shared/ui/controls/Button';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { useOffer } from '../hooks/useOffer';
import { usePurchase } from '../hooks/usePurchase';
import { selectIsPro } from '../model/planSelectors';

export function PaywallFooter({ onUpgraded }: { onUpgraded: () => void }): ReactNode {
  const { t } = useTranslation();
  const isPro = useAppSelector(selectIsPro);
  const serverConfig = useServerConfig();
  const [offer, reloadOffer] = useOffer();
  const purchase = usePurchase(onUpgraded);

  // A pull can deliver the plan: from the operator, or from a purchase whose response was lost.
  if (isPro && !purchase.activeOperation) {
    return (
      <>
        <Notice tone="info" message={t('plans.hasPro')} />
        <Button label={t('plans.continue')} onPress={onUpgraded} />
      </>
    );
  }
  if (offer === null || serverConfig?.purchasesAvailable === false) {
    return <ProRequest supportEmail={serverConfig?.supportEmail} />;
  }
  if (offer === 'loading') {
    return <ActivityIndicator />;
  }
  if (offer === 'failed') {
    const action = { label: t('common.tryAgain'), onPress: reloadOffer };
    return <Notice tone="error" message={t('plans.problems.noPrice')} action={action} />;
  }
  return <PurchaseButtons offer={offer} {...purchase} />;
}
