import type { AccountChanges } from './account';
import { selectAccount } from './accountSelectors';
import { predictChanges } from './applyWrites';
import { useRuleContext } from './useRuleContext';
import { useAppSelector } from '../../store/storeHooks';
import type { Write } from '../queue/writes';

/** Returns a function that gives the changes that `write` would make if it were submitted now. */
export function usePredictWrite(): (write: Write) => AccountChanges {
  const account = useAppSelector(selectAccount);
  const getRuleContext = useRuleContext();

  return (write) => {
    const context = getRuleContext();
    return predictChanges(account, { ...write, submittedAt: context.now }, context);
  };
}
