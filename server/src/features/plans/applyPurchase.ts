import { ApiError, type User } from '@dueleaf/domain';

import { changePlan } from './changePlan';
import type { LenderTransaction } from '../../database/lenderTransaction';

export async function applyPurchase(
  transaction: LenderTransaction,
  isVerified: boolean,
): Promise<User> {
  if (!isVerified) {
    throw new ApiError('purchase_rejected', 'purchaseToken could not be verified');
  }
  return changePlan(transaction, 'pro');
}
