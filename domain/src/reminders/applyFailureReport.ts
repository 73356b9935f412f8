import { applySendResult } from './applySendResult';
import { findDelivery } from './deliveries';
import type { Delivery } from './deliverySchema';
import type { SendFailure } from './planRetry';
import type { Debt } from '../debts/debtSchemas';
import { updateDebt } from '../debts/debtState';
import { isHeldByDispute } from '../replies/applyDispute';
import { hasCurrentPromise } from '../replies/applyPromise';
import type { Changes } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

/** What is kept of a debt's SMS until its delivery report arrives. */
export interface SentDelivery {
  debtId: string;
  viewToken: string;
  delivery: Delivery;
  wasSuspended: boolean;
}

function areRemindersSuspended(debt: Debt, { now, today }: RuleContext): boolean {
  return debt.remindersPaused || hasCurrentPromise(debt, today) || isHeldByDispute(debt, now);
}

export function listSentDeliveries(debts: Debt[], context: RuleContext): SentDelivery[] {
  return debts.flatMap((debt) => {
    const delivery = findDelivery(debt, 'sms');
    const wasSuspended = areRemindersSuspended(debt, context);
    return delivery ? [{ debtId: debt.id, viewToken: debt.viewToken, delivery, wasSuspended }] : [];
  });
}

/** Queues `sent.delivery` again, unless a change since the send has replaced or cancelled it. */
function restoreDelivery(debt: Debt, sent: SentDelivery, context: RuleContext): Debt {
  const isObsolete =
    debt.viewToken !== sent.viewToken ||
    findDelivery(debt, 'sms') !== undefined ||
    (areRemindersSuspended(debt, context) && !sent.wasSuspended);
  if (isObsolete) {
    return debt;
  }

  // The email of the same "Send now" may have been sent.
  const isCooldownPending = sent.delivery.isCooldownPending && !debt.channels.includes('email');
  const deliveries = [...debt.deliveries, { ...sent.delivery, isCooldownPending }];
  return updateDebt(debt, { deliveries }, context);
}

/** Treats an SMS that the gateway accepted, and later reported as undelivered, as a failed send. */
export function applyFailureReport(
  debts: Debt[],
  { deliveries, result }: { deliveries: SentDelivery[]; result: SendFailure },
  context: RuleContext,
): Changes {
  const restoredDebts: Debt[] = [];
  const composedDebts: Debt[] = [];

  for (const sent of deliveries) {
    const debt = debts.find(({ id }) => id === sent.debtId);
    if (debt) {
      restoredDebts.push(restoreDelivery(debt, sent, context));
      composedDebts.push({ ...debt, viewToken: sent.viewToken, deliveries: [sent.delivery] });
    }
  }
  return applySendResult(restoredDebts, { composedDebts, channel: 'sms', result }, context);
}
