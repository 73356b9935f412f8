import type { Channel } from './reminderSettings';
import type { Debtor } from '../debtors/debtorSchemas';
import type { RuleContext } from '../rules/ruleContext';

export type ChannelRestriction = 'debtor_opted_out' | 'sms_unavailable' | 'pro_required';

/** Returns the reason why `debtor` cannot be reminded on `channel`, or null. */
export function findChannelRestriction(
  debtor: Pick<Debtor, 'optedOutChannels'>,
  channel: Channel,
  { plan, isSmsAvailable }: Pick<RuleContext, 'plan' | 'isSmsAvailable'>,
): ChannelRestriction | null {
  if (debtor.optedOutChannels.includes(channel)) {
    return 'debtor_opted_out';
  }
  if (channel === 'sms' && !isSmsAvailable) {
    return 'sms_unavailable';
  }
  return channel === 'sms' && plan !== 'pro' ? 'pro_required' : null;
}
