import isEqual from 'lodash.isequal';

import {
  buildDeliveries,
  findDelivery,
  removeDelivery,
  rescheduleDelivery,
  updateDelivery,
} from './deliveries';
import type { Delivery } from './deliverySchema';
import { type AttemptResult, planRetry, type RetryPlan, type SendFailure } from './planRetry';
import { restartInterval } from './reminderSchedule';
import { addChannel, type Channel, removeChannels } from './reminderSettings';
import { isDue } from '../dates/instants';
import type { Debt } from '../debts/debtSchemas';
import { updateDebt } from '../debts/debtState';
import { type Changes, groupEvents, mergeChanges, type NewAuditEvent } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

interface SendAttempt extends AttemptResult {
  /** The debts as they were when the message was composed. */
  composedDebts: Debt[];
  channel: Channel;
}

/** The cooldown of "Send now" starts once one of its messages is sent or refused. */
function updateCooldown(debt: Debt, delivery: Delivery, result: 'sent' | SendFailure): Debt {
  if (!delivery.isCooldownPending) {
    return debt;
  }
  if (result === 'failed') {
    return { ...debt, lastManualReminderAt: null };
  }

  const deliveries = debt.deliveries.map((item) => ({ ...item, isCooldownPending: false }));
  return { ...debt, deliveries, lastManualReminderAt: delivery.queuedAt };
}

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

function applyRejection(
  debt: Debt,
  delivery: Delivery,
  { failure, alertsLender, nextAttempt }: RetryPlan,
  context: RuleContext,
): Changes {
  const { channel } = delivery;
  if (!failure) {
    return {
      updatedDebts: [updateDelivery(debt, channel, { ...nextAttempt, deferral: null }, context)],
    };
  }

  const failedDebt = {
    ...updateCooldown(debt, delivery, failure),
    failedChannels: addChannel(debt.failedChannels, channel),
  };
  const updatedDebt = nextAttempt
    ? rescheduleDelivery(failedDebt, channel, { ...nextAttempt, deferral: null }, context)
    : removeDelivery(failedDebt, channel, context);

  return {
    updatedDebts: [updatedDebt],
    alerts: alertsLender ? [{ type: 'reminder_failed', debt, channel, failure }] : [],
  };
}

/** Updates `sentChannels` and `disclosedAt`, and clears the `unsentAnswers` that were sent. */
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
  attempt: SendAttempt,
  context: RuleContext,
): Changes {
  const { channel, result } = attempt;
  const type = result === 'sent' ? 'reminder_sent' : 'reminder_failed';
  const event: NewAuditEvent = { type, actor: 'system', debt: composedDebt, detail: channel };
  const events = result === 'deferred' ? [] : [event];

  // The recipient was replaced during the send.
  if (debt.viewToken !== composedDebt.viewToken) {
    return { events };
  }

  // A write that removed or replaced the delivery during the send has set its own schedule.
  const delivery = findDelivery(debt, channel);
  const isQueued = delivery && delivery.queuedAt === findDelivery(composedDebt, channel)?.queuedAt;

  if (result === 'sent') {
    const sentDebt = markSent(debt, composedDebt, channel, context);
    const changes = isQueued
      ? applySuccess(updateCooldown(sentDebt, delivery, result), delivery, context)
      : { updatedDebts: [sentDebt] };
    return { ...changes, events };
  }
  if (!isQueued) {
    return { events };
  }

  const plan = planRetry(delivery, attempt, context);
  return { ...applyRejection(debt, delivery, plan, context), events: plan.failure ? [event] : [] };
}

/** `debts` is the current state of those `attempt.composedDebts` that still exist. */
export function applySendResult(
  debts: Debt[],
  attempt: SendAttempt,
  context: RuleContext,
): Changes {
  const changes = mergeChanges(
    attempt.composedDebts.map((composedDebt) => {
      const debt = debts.find(({ id }) => id === composedDebt.id);
      return debt ? applyResultToDebt(debt, composedDebt, attempt, context) : {};
    }),
  );
  return { ...changes, events: groupEvents(changes.events ?? [], context) };
}
