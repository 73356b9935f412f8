import { type Instant, isOpenStatus } from '@dueleaf/domain';

import type { LinkedDebt } from './debtLinkRepository';
import { FormError, parseMessage, type ReplyForm } from './replyForm';
import { DAY_MS, isWithinDuration } from '../../time/instants';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { insertAuditEvent } from '../activity/activityRepository';
import { updateDebtRow } from '../debts/debtRepository';
import { notifyLender } from '../notifications/notifyLender';

const DISPUTE_COOLDOWN_MS = DAY_MS;

export function canDispute({ status, lastDisputedAt }: LinkedDebt, now: Instant): boolean {
  const isInCooldown = lastDisputedAt && isWithinDuration(lastDisputedAt, DISPUTE_COOLDOWN_MS, now);
  return isOpenStatus(status) && !isInCooldown;
}

/** Reports that something is wrong. The status and the reminders do not change. */
export async function disputeDebt(
  transaction: LenderTransaction,
  debt: LinkedDebt,
  form: ReplyForm,
): Promise<void> {
  const { now } = transaction;
  if (!canDispute(debt, now)) {
    return;
  }
  const message = parseMessage(form);
  if (!message) {
    throw new FormError('message', 'message_missing');
  }

  await updateDebtRow(transaction, debt.id, {
    disputedAt: now,
    lastDisputedAt: now,
    disputeMessage: message,
  });
  await insertAuditEvent(transaction, debt, { type: 'disputed', actor: 'debtor', detail: message });
  await notifyLender(transaction, debt.id, { type: 'disputed' });
}
