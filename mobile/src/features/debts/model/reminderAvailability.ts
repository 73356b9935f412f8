import {
  type Channel,
  type ChannelRestriction,
  type Debt,
  type Debtor,
  findChannelRestriction,
  type RuleContext,
} from '@dueleaf/domain';

export interface ChannelProblem {
  channel: Channel;
  /** A failed channel is tried again. The other causes stop it. */
  cause: 'optedOut' | 'needsPro' | 'unavailable' | 'failed';
}

const RESTRICTION_CAUSES: Record<ChannelRestriction, ChannelProblem['cause']> = {
  debtor_opted_out: 'optedOut',
  pro_required: 'needsPro',
  sms_unavailable: 'unavailable',
};

export function findChannelProblems(
  debt: Pick<Debt, 'channels' | 'failedChannels'>,
  debtor: Debtor,
  context: RuleContext,
): ChannelProblem[] {
  return debt.channels.flatMap((channel) => {
    const restriction = findChannelRestriction(debtor, channel, context);
    if (restriction) {
      return [{ channel, cause: RESTRICTION_CAUSES[restriction] }];
    }
    return debt.failedChannels.includes(channel) ? [{ channel, cause: 'failed' }] : [];
  });
}
