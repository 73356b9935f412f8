import { type DebtStatus, isOpenStatus } from '@dueleaf/domain';

import { type DebtRow, type DebtUpdate, updateDebtRow } from './debtRepository';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { deleteDeliveriesOfDebt } from '../reminders/deliveryRepository';

export const NO_CLAIM = {
  claimedAt: null,
  claimedAmountMinor: null,
  claimMessage: null,
  claimAlertAt: null,
};

export const NO_DISPUTE = { disputedAt: null, disputeMessage: null };

/** For a debt whose page is now read by someone other than the author of its replies. */
export const NO_REPLIES = {
  ...NO_DISPUTE,
  lastDisputedAt: null,
  claimMessage: null,
  promisedDate: null,
  firstPromisedDate: null,
};

/** Clears the schedule and claim of the debt's previous status. `values` holds those of the new one. */
export async function setDebtStatus(
  transaction: LenderTransaction,
  debt: DebtRow,
  status: DebtStatus,
  values: DebtUpdate = {},
): Promise<void> {
  await updateDebtRow(transaction, debt.id, {
    status,
    activatesAt: null,
    intervalStartAt: null,
    nextReminderAt: null,
    ...NO_CLAIM,
    ...(isOpenStatus(status) ? {} : NO_DISPUTE),
    ...values,
  });
  await deleteDeliveriesOfDebt(transaction, debt.id);
}
