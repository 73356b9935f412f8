import {
  applyReminderStart,
  type Changes,
  type Channel,
  type DailyMessageCounts,
  type Debt,
  type Debtor,
  getLenderDailyLimit,
  getLocalDate,
  groupByKey,
  moveIntoSendWindow,
  type RuleContext,
  type StartRemindersRequest,
} from '@dueleaf/domain';

import { listUsableChannels } from '../../debts/model/reminderChoice';

/** A debt whose automatic reminders can be turned on, and the channel that they would use. */
export interface ReminderCandidate {
  id: string;
  debt: Debt;
  debtor: Debtor;
  channel: Channel;
}

/** Lists the `debts` whose debtor has a usable address, in the order of `debtors`. */
export function listReminderCandidates(
  debts: readonly Debt[],
  debtors: readonly Debtor[],
  context: RuleContext,
): ReminderCandidate[] {
  const debtsByDebtorId = groupByKey(debts, ({ debtorId }) => debtorId);

  return debtors.flatMap((debtor) => {
    const [channel] = listUsableChannels(debtor, context);
    const debtorDebts = debtsByDebtorId.get(debtor.id) ?? [];
    return channel ? debtorDebts.map((debt) => ({ id: debt.id, debt, debtor, channel })) : [];
  });
}

export function buildReminderItems(
  candidates: readonly ReminderCandidate[],
): StartRemindersRequest['debts'] {
  return candidates.map(({ id, debtor, channel }) => ({ id, debtorId: debtor.id, channel }));
}

export function predictReminderStart(
  candidates: readonly ReminderCandidate[],
  context: RuleContext,
): Changes {
  const records = {
    debts: candidates.map(({ debt }) => debt),
    debtors: candidates.map(({ debtor }) => debtor),
  };
  return applyReminderStart(records, { debts: buildReminderItems(candidates) }, context);
}

/** Counts the debtors whose first message the lender's daily limit defers to a later day. */
export function countDeferredDebtors(
  candidates: readonly ReminderCandidate[],
  messageCounts: DailyMessageCounts | undefined,
  { now, timeZone, isEmailVerified }: RuleContext,
): number {
  const activeCandidates = candidates.filter(({ debt }) => debt.status === 'active');
  const debtorCount = new Set(activeCandidates.map(({ debtor }) => debtor.id)).size;

  const sendDate = getLocalDate(moveIntoSendWindow(now, timeZone), timeZone);
  const sentCount = messageCounts?.date === sendDate ? messageCounts.lenderMessageCount : 0;
  const remainingCount = Math.max(0, getLenderDailyLimit(isEmailVerified) - sentCount);
  return Math.max(0, debtorCount - remainingCount);
}
