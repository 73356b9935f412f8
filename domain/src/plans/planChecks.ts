import {
  exceedsOpenDebtLimit,
  FREE_OPEN_DEBT_LIMIT,
  type Plan,
  type ProFeature,
} from './planLimits';
import { ApiError } from '../api/ApiError';

export function requireProPlan(plan: Plan, feature: ProFeature): void {
  if (plan !== 'pro') {
    throw new ApiError('pro_required', `${feature} requires plan pro, but plan is ${plan}`);
  }
}

/** `openDebtCount` includes the debts that are being created. */
export function checkOpenDebtLimit(plan: Plan, openDebtCount: number): void {
  if (exceedsOpenDebtLimit(plan, openDebtCount)) {
    throw new ApiError('plan_limit_reached', `plan free allows ${FREE_OPEN_DEBT_LIMIT} open debts`);
  }
}
