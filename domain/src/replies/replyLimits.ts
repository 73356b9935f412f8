import type { DebtorAction } from './replySchemas';
import { ApiError } from '../api/ApiError';
import type { CalendarDate } from '../dates/calendarDate';
import type { Debt } from '../debts/debtSchemas';
import { updateDebt } from '../debts/debtState';
import type { RuleContext } from '../rules/ruleContext';

/** Per debt and local date. */
const DAILY_ACTION_LIMITS: Record<DebtorAction, number> = {
  view: 10,
  claim: 5,
  promise: 5,
  dispute: 5,
  opt_out: 5,
};

function getActionCounts(
  { dailyActionCounts }: Debt,
  today: CalendarDate,
): Partial<Record<DebtorAction, number>> {
  return dailyActionCounts?.date === today ? dailyActionCounts.counts : {};
}

export function isActionLimitReached(
  debt: Debt,
  action: DebtorAction,
  today: CalendarDate,
): boolean {
  return (getActionCounts(debt, today)[action] ?? 0) >= DAILY_ACTION_LIMITS[action];
}

/** Returns `debt` with one more `action` counted for today. Throws `rate_limited` over the limit. */
export function countAction(debt: Debt, action: DebtorAction, context: RuleContext): Debt {
  const { today } = context;
  if (isActionLimitReached(debt, action, today)) {
    throw new ApiError(
      'rate_limited',
      `${action} exceeds the daily limit of ${DAILY_ACTION_LIMITS[action]}`,
    );
  }

  const previousCounts = getActionCounts(debt, today);
  const counts = { ...previousCounts, [action]: (previousCounts[action] ?? 0) + 1 };
  return updateDebt(debt, { dailyActionCounts: { date: today, counts } }, context);
}
