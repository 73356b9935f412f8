import type { Plan } from '@dueleaf/domain';

import { throwNotFound } from '../../http/ApiError';
import {
  type LenderTransaction,
  runLenderTransaction,
  type TransactionContext,
} from '../accounts/lenderTransaction';
import { findUserByEmail, updateUserRow } from '../accounts/userRepository';
import { deactivateAllSeries } from '../series/seriesRepository';

export async function changePlan(transaction: LenderTransaction, plan: Plan): Promise<string> {
  await updateUserRow(transaction, { plan });
  if (plan === 'free') {
    await deactivateAllSeries(transaction);
  }
  return transaction.ownerId;
}

export async function changePlanByEmail(
  context: TransactionContext,
  email: string,
  plan: Plan,
): Promise<void> {
  const user = (await findUserByEmail(context.database, email)) ?? throwNotFound('account', email);
  await runLenderTransaction(context, user.id, (transaction) => changePlan(transaction, plan));
}
