import { countAction, isActionLimitReached } from './replyLimits';
import { HOUR_MS, isWithinDuration } from '../dates/instants';
import type { Debt } from '../debts/debtSchemas';
import { updateDebt } from '../debts/debtState';
import type { Changes } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

const VIEW_ALERT_COOLDOWN_MS = 6 * HOUR_MS;

/** Records that the debtor has opened the debt's page. */
export function applyView(debt: Debt, context: RuleContext): Changes {
  const { now } = context;
  const isInCooldown =
    debt.lastViewPushAt && isWithinDuration(debt.lastViewPushAt, VIEW_ALERT_COOLDOWN_MS, now);
  const lastViewPushAt = isInCooldown ? debt.lastViewPushAt : now;

  const isAudited = !isActionLimitReached(debt, 'view', context.today);
  const countedDebt = isAudited ? countAction(debt, 'view', context) : debt;

  return {
    updatedDebts: [updateDebt(countedDebt, { lastViewedAt: now, lastViewPushAt }, context)],
    events: isAudited ? [{ type: 'viewed', actor: 'debtor', debt }] : [],
    alerts: isInCooldown ? [] : [{ type: 'viewed', debt }],
  };
}
