import { findDelivery, rescheduleDelivery } from './deliveries';
import type { Channel } from './reminderSettings';
import type { RetryState } from './retryStateSchema';
import { moveIntoSendWindow } from './sendWindow';
import type { Debtor } from '../debtors/debtorSchemas';
import type { Debt } from '../debts/debtSchemas';
import type { Changes } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

/** Whether a message in `state` must wait because the debtor's address was refused. */
export function isHeldByRefusal(
  debtor: Pick<Debtor, 'refusedChannels'>,
  channel: Channel,
  state?: RetryState | null,
): boolean {
  return debtor.refusedChannels.includes(channel) && !state?.ignoresRefusal;
}

/** Schedules the held deliveries of `debts`, whose address on `channel` works again. */
export function releaseHeldDeliveries(
  debts: Debt[],
  channel: Channel,
  context: RuleContext,
): Changes {
  const sendAt = moveIntoSendWindow(context.now, context.timeZone);
  const updatedDebts = debts
    .filter((debt) => findDelivery(debt, channel)?.sendAt === null)
    .map((debt) => rescheduleDelivery(debt, channel, { sendAt }, context));
  return { updatedDebts };
}

/**
 * Whether the provider's acceptance of a reminder ends the refusal of its address. A gateway accepts
 * any SMS, so an automatic retry ends it only through its delivery report.
 */
export function canClearRefusal({
  debtor,
  channel,
  debts,
}: {
  debtor: Debtor;
  channel: Channel;
  debts: Debt[];
}): boolean {
  const isSmsRetry =
    channel === 'sms' && debts.some((debt) => findDelivery(debt, channel)?.isRetry);
  return debtor.refusedChannels.includes(channel) && !isSmsRetry;
}
