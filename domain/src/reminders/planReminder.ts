import { findReachedLimit, type MessageCounts } from './dailyLimits';
import { findDelivery, removeDelivery, rescheduleDelivery } from './deliveries';
import { findChannelRestriction } from './findChannelRestriction';
import { isHeldByRefusal } from './refusals';
import type { Channel } from './reminderSettings';
import { getNextDayWindowStart, getNextWindowStart, isInSendWindow } from './sendWindow';
import { HOUR_MS, isWithinDuration } from '../dates/instants';
import type { Debtor } from '../debtors/debtorSchemas';
import type { Debt } from '../debts/debtSchemas';
import type { RuleContext } from '../rules/ruleContext';

interface ReminderInput {
  debtor: Pick<Debtor, 'optedOutChannels' | 'refusedChannels'>;
  channel: Channel;
  /** The debtor's debts whose delivery on `channel` is due. */
  dueDebts: Debt[];
  messageCounts: MessageCounts;
}

/** Either the debts of the message to send now, or `dueDebts` with no delivery due any more. */
type ReminderPlan =
  { canSend: true; coveredDebts: Debt[] } | { canSend: false; updatedDebts: Debt[] };

/** An immediate delivery that is delayed for longer is subject to the send window. */
const WINDOW_EXEMPTION_MS = HOUR_MS;

/** Gmail truncates a longer email, and a longer SMS has too many segments. */
const MAX_DEBTS_PER_MESSAGE: Record<Channel, number> = { email: 100, sms: 8 };

const HELD_DELIVERY = { sendAt: null, deferral: null };

/** An immediate delivery is sent alone. The others share a message, within the send window. */
function selectCoveredDebts(
  { dueDebts, channel }: ReminderInput,
  { now, timeZone }: RuleContext,
): Debt[] {
  const immediateDebt = dueDebts.find((debt) => {
    const delivery = findDelivery(debt, channel);
    return delivery?.isImmediate && isWithinDuration(delivery.queuedAt, WINDOW_EXEMPTION_MS, now);
  });
  if (immediateDebt) {
    return [immediateDebt];
  }
  return isInSendWindow(now, timeZone) ? dueDebts.slice(0, MAX_DEBTS_PER_MESSAGE[channel]) : [];
}

/** Checks the next message to a debtor against opt-outs, refusals, the window and daily limits. */
export function planReminder(input: ReminderInput, context: RuleContext): ReminderPlan {
  const { debtor, channel, dueDebts, messageCounts } = input;
  const { now, timeZone } = context;

  if (findChannelRestriction(debtor, channel, context)) {
    const updatedDebts = dueDebts.map((debt) => removeDelivery(debt, channel, context));
    return { canSend: false, updatedDebts };
  }

  const isHeld = (debt: Debt): boolean =>
    isHeldByRefusal(debtor, channel, findDelivery(debt, channel));
  const sendableDebts = dueDebts.filter((debt) => !isHeld(debt));
  const coveredDebts = selectCoveredDebts({ ...input, dueDebts: sendableDebts }, context);
  const deferral = findReachedLimit(messageCounts, context.isEmailVerified);
  if (coveredDebts.length > 0 && !deferral) {
    return { canSend: true, coveredDebts };
  }

  const values =
    coveredDebts.length > 0
      ? { sendAt: getNextDayWindowStart(now, timeZone), deferral }
      : { sendAt: getNextWindowStart(now, timeZone) };
  const updatedDebts = dueDebts.map((debt) =>
    rescheduleDelivery(debt, channel, isHeld(debt) ? HELD_DELIVERY : values, context),
  );
  return { canSend: false, updatedDebts };
}
