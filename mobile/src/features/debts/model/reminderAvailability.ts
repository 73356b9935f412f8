import {
  type Channel,
  type Debt,
  type Instant,
  MANUAL_REMINDER_COOLDOWN_MS,
  type Plan,
} from '@dueleaf/domain';

export interface ChannelProblem {
  channel: Channel;
  /** A failed channel is tried again. The other causes stop it. */
  cause: 'optedOut' | 'needsPro' | 'unavailable' | 'failed';
}

interface ChannelContext {
  optedOutChannels: readonly Channel[];
  plan: Plan;
  isSmsAvailable: boolean;
}

function findProblemCause(
  channel: Channel,
  debt: Pick<Debt, 'failedChannels'>,
  { optedOutChannels, plan, isSmsAvailable }: ChannelContext,
): ChannelProblem['cause'] | null {
  if (optedOutChannels.includes(channel)) {
    return 'optedOut';
  }
  if (channel === 'sms' && !isSmsAvailable) {
    return 'unavailable';
  }
  if (channel === 'sms' && plan === 'free') {
    return 'needsPro';
  }
  return debt.failedChannels.includes(channel) ? 'failed' : null;
}

export function findChannelProblems(
  debt: Pick<Debt, 'channels' | 'failedChannels'>,
  context: ChannelContext,
): ChannelProblem[] {
  return debt.channels.flatMap((channel) => {
    const cause = findProblemCause(channel, debt, context);
    return cause ? [{ channel, cause }] : [];
  });
}

/** Returns when "Send now" is allowed again, or null if it has not been used. */
export function getCooldownEnd({ lastManualReminderAt }: Debt): Instant | null {
  return (
    lastManualReminderAt &&
    new Date(Date.parse(lastManualReminderAt) + MANUAL_REMINDER_COOLDOWN_MS).toISOString()
  );
}
