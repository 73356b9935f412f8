import type { LinkedDebt } from './debtLinkRepository';
import { HOUR_MS, isWithinDuration } from '../../time/instants';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { insertAuditEvent } from '../activity/activityRepository';
import { updateDebtRow } from '../debts/debtRepository';
import { notifyLender } from '../notifications/notifyLender';

const PUSH_COOLDOWN_MS = 6 * HOUR_MS;

export async function recordView(transaction: LenderTransaction, debt: LinkedDebt): Promise<void> {
  const { now } = transaction;
  const { lastViewPushAt } = debt;
  const shouldNotify = !lastViewPushAt || !isWithinDuration(lastViewPushAt, PUSH_COOLDOWN_MS, now);

  await updateDebtRow(transaction, debt.id, {
    lastViewedAt: now,
    lastViewPushAt: shouldNotify ? now : lastViewPushAt,
  });
  await insertAuditEvent(transaction, debt, { type: 'viewed', actor: 'debtor' });
  if (shouldNotify) {
    await notifyLender(transaction, debt.id, { type: 'viewed' });
  }
}
