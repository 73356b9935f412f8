import { MANUAL_REMINDER_COOLDOWN_MS } from '@dueleaf/domain';

import { deleteDeliveriesOfDebt } from './deliveryRepository';
import { findChannelRestriction } from './findChannelRestriction';
import { buildDeliveries, queueLenderDeliveries } from './queueDeliveries';
import { ApiError, throwInvalidStatus } from '../../http/ApiError';
import { addMilliseconds, getElapsedMs } from '../../time/instants';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { getDebtor } from '../debtors/debtorRepository';
import { type DebtRow, getDebtRow, updateDebtRow } from '../debts/debtRepository';
import { getNewIntervalSchedule } from '../schedule/debtSchedule';

async function requireUsableChannel(transaction: LenderTransaction, debt: DebtRow): Promise<void> {
  const { debtorId, channels } = debt;
  const debtor = await getDebtor(transaction, debtorId);
  const reasons = channels.map((channel) => findChannelRestriction(transaction, debtor, channel));
  if (reasons[0] && !reasons.includes(null)) {
    const message = `channels ${channels.join(', ')} cannot be used: ${reasons.join(', ')}`;
    throw new ApiError(reasons[0], message);
  }
}

function checkCooldown({ now }: LenderTransaction, { lastManualReminderAt }: DebtRow): void {
  const allowedAt =
    lastManualReminderAt && addMilliseconds(lastManualReminderAt, MANUAL_REMINDER_COOLDOWN_MS);
  if (allowedAt && now < allowedAt) {
    throw new ApiError('reminder_cooldown', `remind is allowed again at ${allowedAt}`, {
      retryAfterMs: getElapsedMs(now, allowedAt),
    });
  }
}

/** The lender's "Send now". It replaces a pending reminder or retry of the debt. */
export async function requestManualReminder(
  transaction: LenderTransaction,
  debtId: string,
): Promise<string> {
  const debt = await getDebtRow(transaction, debtId);
  if (debt.status !== 'active') {
    throwInvalidStatus('remind', debt.status);
  }
  await requireUsableChannel(transaction, debt);
  checkCooldown(transaction, debt);

  await updateDebtRow(transaction, debtId, {
    ...getNewIntervalSchedule(transaction, debt),
    lastManualReminderAt: transaction.now,
  });
  await deleteDeliveriesOfDebt(transaction, debtId);
  await queueLenderDeliveries(transaction, buildDeliveries(transaction, debt, debt.channels));
  return debtId;
}
