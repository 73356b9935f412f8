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
  /** `failed` is retried automatically and `refused` by "Send now". Other causes stop `channel`. */
  cause: 'optedOut' | 'needsPro' | 'unavailable' | 'refused' | 'failed';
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
    if (debtor.refusedChannels.includes(channel)) {
      return [{ channel, cause: 'refused' }];
    }
    return debt.failedChannels.includes(channel) ? [{ channel, cause: 'failed' }] : [];
  });
}
