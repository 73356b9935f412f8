import { getLocalDate, type RuleContext } from '@dueleaf/domain';

import { selectRuleContext } from './accountSelectors';
import { useServices } from '../../services/useServices';
import { useAppSelector } from '../../store/storeHooks';

/** Returns a function that gives the context for a rule at the current time. */
export function useRuleContext(): () => RuleContext {
  const { clock } = useServices();
  const context = useAppSelector(selectRuleContext);

  return () => {
    const now = clock.getNow().toISOString();
    return { ...context, now, today: getLocalDate(now, context.timeZone) };
  };
}
