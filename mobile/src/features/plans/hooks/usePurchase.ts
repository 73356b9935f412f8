import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PurchaseOutcome } from '../../../shared/services/Billing';
import { useServices } from '../../../shared/services/useServices';
import { showToast } from '../../../shared/ui/feedback/showToast';

type BillingOperation = 'buy' | 'restore';
type BillingResult = PurchaseOutcome | 'nothingToRestore' | 'failed' | 'unconfirmed';

export interface Purchase {
  activeOperation: BillingOperation | null;
  failureReason: Exclude<BillingResult, 'purchased' | 'cancelled'> | null;
  startOperation: (operation: BillingOperation) => Promise<void>;
}

export function usePurchase(onUpgraded: () => void): Purchase {
  const { t } = useTranslation();
  const { billing, syncEngine } = useServices();
  const [activeOperation, setActiveOperation] = useState<BillingOperation | null>(null);
  const [failureReason, setFailureReason] = useState<Purchase['failureReason']>(null);

  async function callBilling(operation: BillingOperation): Promise<BillingResult> {
    if (operation === 'restore') {
      return (await billing.restore()) === 'pro' ? 'purchased' : 'nothingToRestore';
    }
    // An upgrade on another device may not have been pulled yet, and must not be bought twice.
    return (await billing.getPlan()) === 'pro' ? 'purchased' : billing.buy();
  }

  /** A rejected operation may still have reached the server, so its plan decides the result. */
  function resolveFailure(): Promise<BillingResult> {
    return billing.getPlan().then(
      (plan) => (plan === 'pro' ? 'purchased' : 'failed'),
      () => 'unconfirmed',
    );
  }

  async function startOperation(operation: BillingOperation): Promise<void> {
    setActiveOperation(operation);
    setFailureReason(null);
    const result = await callBilling(operation).catch(resolveFailure);

    if (result === 'purchased') {
      await syncEngine.synchronize();
      showToast({ tone: 'success', message: t('plans.upgraded') });
      onUpgraded();
    } else if (result !== 'cancelled') {
      setFailureReason(result);
    }
    setActiveOperation(null);
  }

  return { activeOperation, failureReason, startOperation };
}
