import type { Debt } from '@dueleaf/domain';

import { useActionConfirmation } from './useActionConfirmation';
import { selectDebtsOfDebtor } from '../../../shared/offline/account/accountSelectors';
import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import { useAppStore } from '../../../shared/store/storeHooks';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import type { OverlayState } from '../../../shared/ui/overlays/Overlay';
import { useOverlay } from '../../../shared/ui/overlays/useOverlay';
import { getShownBalance } from '../model/shownValues';

/**
 * `markPaid` records what is outstanding on `debt`, after confirmation. If that payment could answer
 * a claim on another debt, it opens `paymentDialog` instead, which asks whether it does.
 */
export function useMarkPaid(debt: Debt): {
  markPaid: () => void;
  /** The props of `PaymentDialog`. */
  paymentDialog: OverlayState & { debt: Debt; initialAmountMinor: number };
} {
  const store = useAppStore();
  const { getToday } = useLocalTime();
  const requestActionConfirmation = useActionConfirmation(debt);
  const submitWrite = useSubmitWrite();
  const [dialog, openDialog] = useOverlay();

  function submitPayment({ notifyDebtor }: { notifyDebtor?: boolean }): void {
    submitWrite({
      type: 'changeDebtStatus',
      recordId: debt.id,
      action: 'mark-paid',
      paidDate: getToday(),
      notifyDebtor,
      expected: getShownBalance(debt),
    });
  }

  function markPaid(): void {
    const hasOtherClaimedDebt = selectDebtsOfDebtor(store.getState(), debt.debtorId).some(
      ({ id, status, currency }) =>
        id !== debt.id && status === 'claimed' && currency === debt.currency,
    );

    if (hasOtherClaimedDebt) {
      openDialog();
    } else {
      requestActionConfirmation('mark-paid', submitPayment);
    }
  }

  return {
    markPaid,
    paymentDialog: { ...dialog, debt, initialAmountMinor: debt.outstandingMinor },
  };
}
