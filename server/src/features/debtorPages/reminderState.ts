import {
  type Channel,
  CHANNELS,
  type Debt,
  type Debtor,
  findChannelRestriction,
  isHeldByDispute,
  isOpenStatus,
  type RuleContext,
} from '@dueleaf/domain';

/** `none`: Dueleaf has nothing to send. `paused`: it may send again. `stopped`: the debtor opted out. */
export type ReminderState = 'none' | 'on' | 'paused' | 'stopped';

export function listReminderChannels(debts: Debt[]): Channel[] {
  return CHANNELS.filter((channel) =>
    debts.some(({ status, channels }) => isOpenStatus(status) && channels.includes(channel)),
  );
}

export function getReminderState(
  debts: Debt[],
  debtor: Debtor | undefined,
  context: Pick<RuleContext, 'plan' | 'isSmsAvailable' | 'now' | 'today'>,
): ReminderState {
  const channels = listReminderChannels(debts);
  if (!debtor || channels.length === 0) {
    return 'none';
  }
  if (channels.every((channel) => debtor.optedOutChannels.includes(channel))) {
    return 'stopped';
  }

  const remindedDebts = debts.filter(
    (debt) =>
      debt.status !== 'claimed' &&
      !debt.remindersPaused &&
      !isHeldByDispute(debt, context.now) &&
      (debt.firstPromisedDate === null || debt.firstPromisedDate <= context.today),
  );
  const hasUsableChannel = listReminderChannels(remindedDebts).some(
    (channel) => !findChannelRestriction(debtor, channel, context),
  );
  return hasUsableChannel ? 'on' : 'paused';
}
