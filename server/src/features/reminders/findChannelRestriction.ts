import type { Channel, Debtor } from '@dueleaf/domain';

import type { LenderTransaction } from '../accounts/lenderTransaction';

/** Returns the reason why `debtor` cannot be reminded on `channel`, or null. */
export function findChannelRestriction(
  { lender, isSmsAvailable }: LenderTransaction,
  debtor: Debtor,
  channel: Channel,
): 'debtor_opted_out' | 'sms_unavailable' | 'pro_required' | null {
  if (debtor.optedOutChannels.includes(channel)) {
    return 'debtor_opted_out';
  }
  if (channel === 'sms' && !isSmsAvailable) {
    return 'sms_unavailable';
  }
  return channel === 'sms' && lender.plan !== 'pro' ? 'pro_required' : null;
}
