import { type Debt, isOpenStatus } from '@dueleaf/domain';

import { selectDebtor, selectRuleContext } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { type ChannelProblem, findChannelProblems } from '../model/reminderAvailability';

export function useChannelProblems(debt: Debt): {
  problems: ChannelProblem[];
  hasUsableChannel: boolean;
} {
  const context = useAppSelector(selectRuleContext);
  const debtor = useAppSelector((state) => selectDebtor(state, debt.debtorId));
  const problems =
    debtor && isOpenStatus(debt.status) ? findChannelProblems(debt, debtor, context) : [];
  const unusableChannelCount = problems.filter(
    ({ cause }) => cause !== 'failed' && cause !== 'refused',
  ).length;

  return { problems, hasUsableChannel: unusableChannelCount < debt.channels.length };
}
