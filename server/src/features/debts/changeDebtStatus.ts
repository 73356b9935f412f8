import { type AuditEventType, getNextStatus, type StatusAction } from '@dueleaf/domain';

import { getDebtRow, updateDebtRow } from './debtRepository';
import { ApiError } from '../../http/ApiError';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { insertAuditEvent } from '../activity/activityRepository';
import { deleteObsoleteDeliveries } from '../reminders/deliveryRepository';
import { getNextWindowStart } from '../schedule/sendWindow';

const EVENT_TYPES: Record<StatusAction, AuditEventType> = {
  claim: 'claimed_paid',
  confirm: 'paid',
  reject: 'claim_rejected',
  'mark-paid': 'paid',
  cancel: 'cancelled',
};

export async function changeDebtStatus(
  transaction: LenderTransaction,
  id: string,
  action: StatusAction,
  claimMessage: string | null = null,
): Promise<string> {
  const { now, lender } = transaction;
  const debt = await getDebtRow(transaction, id);
  const status = getNextStatus(debt.status, action);
  if (!status) {
    throw new ApiError('invalid_status', `${action} is not allowed in status ${debt.status}`);
  }

  await updateDebtRow(transaction, id, {
    status,
    activatesAt: null,
    intervalStartAt: null,
    nextReminderAt: status === 'active' ? getNextWindowStart(now, lender.timeZone) : null,
    claimedAt: status === 'claimed' ? now : null,
    claimMessage,
  });
  await deleteObsoleteDeliveries(transaction, debt.debtorId);
  await insertAuditEvent(transaction, debt, {
    type: EVENT_TYPES[action],
    actor: action === 'claim' ? 'debtor' : 'lender',
    detail: claimMessage,
  });
  return id;
}
