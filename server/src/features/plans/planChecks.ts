import { exceedsOpenDebtLimit, FREE_OPEN_DEBT_LIMIT, type ProFeature } from '@dueleaf/domain';

import { ApiError } from '../../http/ApiError';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import type { UserRow } from '../accounts/userRepository';
import { countOpenDebts } from '../debts/debtRepository';

export function requireProPlan(lender: UserRow, feature: ProFeature): void {
  if (lender.plan !== 'pro') {
    throw new ApiError('pro_required', `${feature} requires plan pro, but plan is ${lender.plan}`);
  }
}

/** Throws unless the lender's plan allows `addedCount` more open debts. */
export async function checkOpenDebtLimit(
  transaction: LenderTransaction,
  addedCount: number,
): Promise<void> {
  const { plan } = transaction.lender;
  if (plan === 'pro') {
    return;
  }
  const openDebtCount = await countOpenDebts(transaction, FREE_OPEN_DEBT_LIMIT);
  if (exceedsOpenDebtLimit(plan, openDebtCount + addedCount)) {
    throw new ApiError('plan_limit_reached', `plan free allows ${FREE_OPEN_DEBT_LIMIT} open debts`);
  }
}
