import {
  type Channel,
  CHANNELS,
  type Debt,
  type DebtFields,
  type Debtor,
  findChannelRestriction,
  getChannelAddress,
  isRemindedByLender,
  type ReminderTone,
  type RuleContext,
} from '@dueleaf/domain';

import {
  selectDebtor,
  selectDebts,
  selectDebtsOfDebtor,
  selectRuleContext,
} from '../../../shared/offline/account/accountSelectors';
import type { RootState } from '../../../shared/store/rootState';

/** The fields that store who sends a debt's reminders. */
export type ReminderChoice = Pick<DebtFields, 'channels' | 'remindersPaused'>;

export type ReminderSender = 'dueleaf' | 'lender';

export const REMINDED_BY_LENDER: ReminderChoice = { channels: [], remindersPaused: true };

export function listUsableChannels(debtor: Debtor, context: RuleContext): Channel[] {
  return CHANNELS.filter(
    (channel) =>
      getChannelAddress(debtor, channel) &&
      !debtor.refusedChannels.includes(channel) &&
      !findChannelRestriction(debtor, channel, context),
  );
}

/** Selects the first of `listUsableChannels`, or email if there is none. */
export function getAutomaticChoice(
  debtor: Debtor | undefined,
  context: RuleContext,
): ReminderChoice {
  const [channel = 'email'] = debtor ? listUsableChannels(debtor, context) : [];
  return { channels: [channel], remindersPaused: false };
}

/** Repeats the choice of `latestDebt`, unless a debt could no longer be saved with it. */
export function getInitialChoice(
  debtor: Debtor,
  latestDebt: Debt | undefined,
  context: RuleContext,
): ReminderChoice {
  const isReachable = listUsableChannels(debtor, context).length > 0;
  const isAutomatic = latestDebt
    ? !isRemindedByLender(latestDebt) && (isReachable || debtor.email !== null)
    : isReachable;

  return isAutomatic ? getAutomaticChoice(debtor, context) : REMINDED_BY_LENDER;
}

export function selectInitialChoice(
  state: RootState,
  debtorId: string,
): ReminderChoice | undefined {
  const debtor = selectDebtor(state, debtorId);
  const [latestDebt] = selectDebtsOfDebtor(state, debtorId);
  return debtor && getInitialChoice(debtor, latestDebt, selectRuleContext(state));
}

/** Falls back to the newest debt with automatic reminders while `lastReminderTone` is null. */
export function selectLastTone(state: RootState): ReminderTone {
  const newestDebt = selectDebts(state).find((debt) => !isRemindedByLender(debt));
  return state.preferences.lastReminderTone ?? newestDebt?.reminderTone ?? 'friendly';
}
