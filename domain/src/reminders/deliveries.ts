import type { Delivery } from './deliverySchema';
import type { Channel } from './reminderSettings';
import { moveIntoSendWindow } from './sendWindow';
import type { Instant } from '../dates/calendarDate';
import { findEarliestInstant } from '../dates/instants';
import type { Debt } from '../debts/debtSchemas';
import { updateDebt } from '../debts/debtState';
import type { RuleContext } from '../rules/ruleContext';

export function findDelivery(debt: Debt, channel: Channel): Delivery | undefined {
  return debt.deliveries.find((delivery) => delivery.channel === channel);
}

/** Returns one delivery per channel of `debt`. A channel that already has a delivery keeps it. */
export function buildDeliveries(
  debt: Debt,
  immediateChannels: Channel[],
  { now, timeZone }: RuleContext,
): Delivery[] {
  function buildDelivery(channel: Channel): Delivery {
    const isImmediate = immediateChannels.includes(channel);
    const sendAt = isImmediate ? now : moveIntoSendWindow(now, timeZone);
    return { channel, queuedAt: now, sendAt, isImmediate, isRetry: false, deferral: null };
  }

  return debt.channels.map((channel) => findDelivery(debt, channel) ?? buildDelivery(channel));
}

export function updateDelivery(
  debt: Debt,
  channel: Channel,
  values: Partial<Delivery>,
  context: RuleContext,
): Debt {
  const deliveries = debt.deliveries.map((delivery) =>
    delivery.channel === channel ? { ...delivery, ...values } : delivery,
  );
  return updateDebt(debt, { deliveries }, context);
}

/** Clears `isImmediate`, so that the send window applies, and resets `deferredSince`. */
export function rescheduleDelivery(
  debt: Debt,
  channel: Channel,
  values: Partial<Delivery> & Pick<Delivery, 'sendAt'>,
  context: RuleContext,
): Debt {
  return updateDelivery(
    debt,
    channel,
    { isImmediate: false, deferredSince: undefined, ...values },
    context,
  );
}

export function removeDelivery(debt: Debt, channel: Channel, context: RuleContext): Debt {
  const deliveries = debt.deliveries.filter((delivery) => delivery.channel !== channel);
  return updateDebt(debt, { deliveries }, context);
}

export function getNextDeliveryTime(debt: Debt): Instant | null {
  return findEarliestInstant(debt.deliveries.map((delivery) => delivery.sendAt));
}
