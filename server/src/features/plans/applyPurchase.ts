import { changePlan } from './changePlan';
import { ApiError } from '../../http/ApiError';
import type { LenderTransaction } from '../accounts/lenderTransaction';

export async function applyPurchase(
  transaction: LenderTransaction,
  isVerified: boolean,
): Promise<string> {
  if (!isVerified) {
    throw new ApiError('purchase_rejected', 'purchaseToken could not be verified');
  }
  return changePlan(transaction, 'pro');
}
