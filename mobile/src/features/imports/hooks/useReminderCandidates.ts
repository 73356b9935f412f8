import { canStartReminders, MAX_BATCH_ITEM_COUNT } from '@dueleaf/domain';
import { useMemo } from 'react';

import {
  selectAccount,
  selectDebtors,
  selectRuleContext,
} from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { listReminderCandidates, type ReminderCandidate } from '../model/reminderCandidates';

interface ReminderCandidates {
  /** At most as many as one request takes. */
  candidates: ReminderCandidate[];
  /** How many of `debtIds` the account has. It is 0 after their batch is refused. */
  importedCount: number | undefined;
  /** The number of debts that would be candidates if their debtor had a usable address. */
  unreachableCount: number;
}

/** Considers the debts with `debtIds`, or all debts if that is undefined. */
export function useReminderCandidates(debtIds: string[] | undefined): ReminderCandidates {
  const debtsById = useAppSelector((state) => selectAccount(state).debts);
  const debtors = useAppSelector(selectDebtors);
  const context = useAppSelector(selectRuleContext);

  return useMemo(() => {
    const debts = debtIds?.flatMap((id) => debtsById[id] ?? []) ?? Object.values(debtsById);
    const eligibleDebts = debts.filter(canStartReminders);
    const candidates = listReminderCandidates(eligibleDebts, debtors, context);
    return {
      candidates: candidates.slice(0, MAX_BATCH_ITEM_COUNT),
      importedCount: debtIds && debts.length,
      unreachableCount: eligibleDebts.length - candidates.length,
    };
  }, [debtIds, debtsById, debtors, context]);
}
