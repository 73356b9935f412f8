import type { Instant } from '../dates/calendarDate';
import { isDue } from '../dates/instants';
import type { Debt } from '../debts/debtSchemas';
import { NO_VIEWS } from '../debts/debtState';
import { isOpenStatus } from '../debts/debtStatus';
import { findDelivery } from '../reminders/deliveries';
import { remindNewRecipient } from '../reminders/reminderSchedule';
import {
  type Channel,
  type ChannelAddresses,
  CHANNELS,
  getChannelAddress,
  removeChannels,
} from '../reminders/reminderSettings';
import type { RuleContext } from '../rules/ruleContext';

/** Lists the channels on which `previous` has an address that `current` does not have. */
export function listReplacedChannels(
  previous: ChannelAddresses,
  current: ChannelAddresses,
): Channel[] {
  return CHANNELS.filter((channel) => {
    const previousAddress = getChannelAddress(previous, channel);
    return previousAddress !== null && previousAddress !== getChannelAddress(current, channel);
  });
}

/** A due delivery counts as sent, because its send may be in progress. */
export function wasLinkSent(debt: Debt, channels: Channel[], now: Instant): boolean {
  return channels.some(
    (channel) =>
      debt.sentChannels.includes(channel) || isDue(findDelivery(debt, channel)?.sendAt, now),
  );
}

/**
 * Returns `debt` after its debtor's addresses on `channels` were replaced, or `debt` itself if that
 * does not affect it. A link that was sent to one of them is replaced, because the address may
 * belong to someone else.
 */
export function replaceAddresses(debt: Debt, channels: Channel[], context: RuleContext): Debt {
  const needsNewLink = wasLinkSent(debt, channels, context.now);
  const usesAddress =
    isOpenStatus(debt.status) && channels.some((channel) => debt.channels.includes(channel));
  if (!needsNewLink && !usesAddress) {
    return debt;
  }

  const updatedDebt = {
    ...debt,
    ...(needsNewLink ? { ...NO_VIEWS, viewToken: context.createLinkToken() } : {}),
    sentChannels: removeChannels(debt.sentChannels, channels),
    failedChannels: removeChannels(debt.failedChannels, channels),
  };
  return remindNewRecipient(updatedDebt, context);
}
