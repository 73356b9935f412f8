import { type Debt, isOpenStatus } from '@dueleaf/domain';

import { useServerConfig } from '../../../shared/api/useServerConfig';
import { selectDebtor, selectUser } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { type ChannelProblem, findChannelProblems } from '../model/reminderAvailability';

export function useChannelProblems(debt: Debt): {
  problems: ChannelProblem[];
  hasUsableChannel: boolean;
} {
  const { plan } = useAppSelector(selectUser);
  const debtor = useAppSelector((state) => selectDebtor(state, debt.debtorId));
  const isSmsAvailable = useServerConfig()?.smsAvailable ?? true;

  const optedOutChannels = debtor?.optedOutChannels ?? [];
  const problems = isOpenStatus(debt.status)
    ? findChannelProblems(debt, { optedOutChannels, plan, isSmsAvailable })
    : [];
  const unusableChannelCount = problems.filter((problem) => problem.cause !== 'failed').length;

  return { problems, hasUsableChannel: unusableChannelCount < debt.channels.length };
}
