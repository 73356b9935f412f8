import { countAction, isActionLimitReached } from './replyLimits';
import type { Instant } from '../dates/calendarDate';
import { HOUR_MS, isWithinDuration } from '../dates/instants';
import type { Debt } from '../debts/debtSchemas';
import { updateDebt } from '../debts/debtState';
import { isUnpaidStatus } from '../debts/debtStatus';
import { type Changes, groupEvents, mergeChanges } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

const VIEW_ALERT_COOLDOWN_MS = 6 * HOUR_MS;

function isInViewCooldown({ lastViewPushAt }: Debt, now: Instant): boolean {
  return lastViewPushAt !== null && isWithinDuration(lastViewPushAt, VIEW_ALERT_COOLDOWN_MS, now);
}

/** Records that the debtor has opened the debt's page. */
export function applyView(debt: Debt, context: RuleContext): Changes {
  const { now } = context;
  const isInCooldown = isInViewCooldown(debt, now);
  const lastViewPushAt = isInCooldown ? debt.lastViewPushAt : now;

  const isAudited = !isActionLimitReached(debt, 'view', context.today);
  const countedDebt = isAudited ? countAction(debt, 'view', context) : debt;

  return {
    updatedDebts: [updateDebt(countedDebt, { lastViewedAt: now, lastViewPushAt }, context)],
    events: isAudited ? [{ type: 'viewed', actor: 'debtor', debt }] : [],
    alerts: isInCooldown ? [] : [{ type: 'viewed', debt }],
  };
}

/**
 * Records a view of the statement on each unpaid debt of `listedDebts` that is not in its cooldown.
 * It raises one alert, unless any debt is in its cooldown.
 */
export function applyStatementView(listedDebts: Debt[], context: RuleContext): Changes {
  const viewedDebts = listedDebts.filter(
    (debt) => isUnpaidStatus(debt.status) && !isInViewCooldown(debt, context.now),
  );
  const {
    updatedDebts,
    events = [],
    alerts = [],
  } = mergeChanges(viewedDebts.map((debt) => applyView(debt, context)));

  const hasRecentAlert = listedDebts.some((debt) => isInViewCooldown(debt, context.now));
  return {
    updatedDebts,
    events: groupEvents(events, context),
    alerts: hasRecentAlert ? [] : alerts.slice(0, 1),
  };
}
