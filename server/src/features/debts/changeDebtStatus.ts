import { getNextStatus, type LenderStatusAction, type StatusActionRequest } from '@dueleaf/domain';

import { type DebtRow, getDebtRow } from './debtRepository';
import { setDebtStatus } from './setDebtStatus';
import { ApiError, throwInvalidStatus } from '../../http/ApiError';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { insertAuditEvent } from '../activity/activityRepository';
import { applyPayment } from '../payments/recordPayment';
import { getReminderTime } from '../schedule/debtSchedule';
import { getNextWindowStart } from '../schedule/sendWindow';

async function markPaid(transaction: LenderTransaction, debt: DebtRow): Promise<void> {
  await applyPayment(transaction, debt, { amountMinor: debt.outstandingMinor });
}

async function confirmClaim(transaction: LenderTransaction, debt: DebtRow): Promise<void> {
  // The lender may have lowered the amount since the claim.
  const amountMinor = Math.min(debt.claimedAmountMinor ?? Infinity, debt.outstandingMinor);
  await applyPayment(transaction, debt, { amountMinor });
}

async function rejectClaim(transaction: LenderTransaction, debt: DebtRow): Promise<void> {
  const resumeAt = getNextWindowStart(transaction.now, transaction.lender.timeZone);
  const nextReminderAt = getReminderTime(transaction, { ...debt, status: 'active' }, resumeAt);
  await setDebtStatus(transaction, debt, 'active', { nextReminderAt });
  await insertAuditEvent(transaction, debt, {
    type: 'claim_rejected',
    actor: 'lender',
    amountMinor: debt.claimedAmountMinor,
  });
}

async function cancelDebt(transaction: LenderTransaction, debt: DebtRow): Promise<void> {
  await setDebtStatus(transaction, debt, 'cancelled');
  await insertAuditEvent(transaction, debt, { type: 'cancelled', actor: 'lender' });
}

const ACTION_HANDLERS = {
  'mark-paid': markPaid,
  confirm: confirmClaim,
  reject: rejectClaim,
  cancel: cancelDebt,
};

export async function changeDebtStatus(
  transaction: LenderTransaction,
  id: string,
  action: LenderStatusAction,
  { claimedAt }: StatusActionRequest = {},
): Promise<string> {
  const debt = await getDebtRow(transaction, id);
  if (!getNextStatus(debt.status, action)) {
    throwInvalidStatus(action, debt.status);
  }
  if (claimedAt && claimedAt !== debt.claimedAt) {
    throw new ApiError(
      'invalid_status',
      `The claim with claimedAt ${claimedAt} is already answered`,
    );
  }
  await ACTION_HANDLERS[action](transaction, debt);
  return id;
}
