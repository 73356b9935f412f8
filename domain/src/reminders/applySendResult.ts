import { buildDeliveries, findDelivery, removeDelivery, rescheduleDelivery } from './deliveries';
import type { Delivery } from './deliverySchema';
import { restartInterval } from './reminderSchedule';
import { addChannel, type Channel, removeChannels } from './reminderSettings';
import { moveIntoSendWindow } from './sendWindow';
import { addMilliseconds, HOUR_MS, isDue } from '../dates/instants';
import type { Debt } from '../debts/debtSchemas';
import { type Changes, mergeChanges } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

interface SendAttempt {
  /** The debts as they were when the message was composed. */
  composedDebts: Debt[];
  channel: Channel;
  result: 'sent' | 'failed';
}

const RETRY_DELAY_MS = HOUR_MS;

function applySuccess(debt: Debt, { channel }: Delivery, context: RuleContext): Changes {
  const sentDebt = {
    ...debt,
    sentChannels: addChannel(debt.sentChannels, channel),
    failedChannels: removeChannels(debt.failedChannels, [channel]),
    // `restartInterval` replaces a due `nextReminderAt`, so the other channels are queued first.
    deliveries: isDue(debt.nextReminderAt, context.now)
      ? buildDeliveries(debt, [], context)
      : debt.deliveries,
  };
  return { updatedDebts: [restartInterval(removeDelivery(sentDebt, channel, context), context)] };
}

function applyFailure(debt: Debt, { channel, isRetry }: Delivery, context: RuleContext): Changes {
  const { now, timeZone } = context;
  const failedDebt = { ...debt, failedChannels: addChannel(debt.failedChannels, channel) };

  if (isRetry) {
    return {
      updatedDebts: [removeDelivery(failedDebt, channel, context)],
      alerts: [{ type: 'reminder_failed', debt, channel }],
    };
  }

  const sendAt = moveIntoSendWindow(addMilliseconds(now, RETRY_DELAY_MS), timeZone);
  const retry = { sendAt, isRetry: true, deferral: null };
  return { updatedDebts: [rescheduleDelivery(failedDebt, channel, retry, context)] };
}

/** If a write removed or replaced the delivery during the send, the attempt is only audited. */
function applyResultToDebt(
  debt: Debt,
  composedDebt: Debt,
  { channel, result }: SendAttempt,
  context: RuleContext,
): Changes {
  const events: Changes['events'] = [
    { type: `reminder_${result}`, actor: 'system', debt: composedDebt, detail: channel },
  ];

  const delivery = findDelivery(debt, channel);
  if (!delivery || delivery.queuedAt !== findDelivery(composedDebt, channel)?.queuedAt) {
    return { events };
  }

  const applyResult = result === 'sent' ? applySuccess : applyFailure;
  return { ...applyResult(debt, delivery, context), events };
}

/** `debts` is the current state of those `attempt.composedDebts` that still exist. */
export function applySendResult(
  debts: Debt[],
  attempt: SendAttempt,
  context: RuleContext,
): Changes {
  return mergeChanges(
    attempt.composedDebts.map((composedDebt) => {
      const debt = debts.find(({ id }) => id === composedDebt.id);
      return debt ? applyResultToDebt(debt, composedDebt, attempt, context) : {};
    }),
  );
}
