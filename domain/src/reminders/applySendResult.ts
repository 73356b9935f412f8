import isEqual from 'lodash.isequal';

import { buildDeliveries, findDelivery, removeDelivery, rescheduleDelivery } from './deliveries';
import type { Delivery } from './deliverySchema';
import { restartInterval } from './reminderSchedule';
import { addChannel, type Channel, removeChannels } from './reminderSettings';
import { moveIntoSendWindow } from './sendWindow';
import { addMilliseconds, HOUR_MS, isDue } from '../dates/instants';
import type { Debt } from '../debts/debtSchemas';
import { updateDebt } from '../debts/debtState';
import { type Changes, groupEvents, mergeChanges, type NewAuditEvent } from '../rules/changes';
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
    lastReminderDate: context.today,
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

/** Records that the debtor now has the link, and the answers with which an email opened. */
function markSent(debt: Debt, composedDebt: Debt, channel: Channel, context: RuleContext): Debt {
  const wereAnswersSent =
    (channel === 'email' || !debt.channels.includes('email')) &&
    isEqual(debt.unsentAnswers, composedDebt.unsentAnswers);
  const values = {
    sentChannels: addChannel(debt.sentChannels, channel),
    disclosedAt: debt.disclosedAt ?? context.now,
    unsentAnswers: wereAnswersSent ? [] : debt.unsentAnswers,
  };
  return updateDebt(debt, values, context);
}

function applyResultToDebt(
  debt: Debt,
  composedDebt: Debt,
  { channel, result }: SendAttempt,
  context: RuleContext,
): Changes {
  // The recipient was replaced during the send.
  if (debt.viewToken !== composedDebt.viewToken) {
    return {};
  }

  // A write that removed or replaced the delivery during the send has set its own schedule.
  const delivery = findDelivery(debt, channel);
  const isQueued = delivery && delivery.queuedAt === findDelivery(composedDebt, channel)?.queuedAt;
  if (result === 'failed') {
    return isQueued ? applyFailure(debt, delivery, context) : {};
  }

  const sentDebt = markSent(debt, composedDebt, channel, context);
  return isQueued ? applySuccess(sentDebt, delivery, context) : { updatedDebts: [sentDebt] };
}

/** `debts` is the current state of those `attempt.composedDebts` that still exist. */
export function applySendResult(
  debts: Debt[],
  attempt: SendAttempt,
  context: RuleContext,
): Changes {
  const { composedDebts, channel, result } = attempt;
  const debtChanges: Changes[] = [];
  const events: NewAuditEvent[] = [];

  for (const composedDebt of composedDebts) {
    const debt = debts.find(({ id }) => id === composedDebt.id);
    if (debt) {
      debtChanges.push(applyResultToDebt(debt, composedDebt, attempt, context));
      events.push({
        type: `reminder_${result}`,
        actor: 'system',
        debt: composedDebt,
        detail: channel,
      });
    }
  }
  return { ...mergeChanges(debtChanges), events: groupEvents(events, context) };
}
