import { type Plan, throwNotFound, type User } from '@dueleaf/domain';

import {
  type LenderTransaction,
  runLenderTransaction,
  type TransactionContext,
} from '../../database/lenderTransaction';
import { findUserByEmail, updateUserRow } from '../accounts/userRepository';
import { getUser } from '../accounts/userResponse';
import { deactivateAllSeries } from '../debts/seriesWrites';

export async function changePlan(transaction: LenderTransaction, plan: Plan): Promise<User> {
  await updateUserRow(transaction, { plan });
  if (plan === 'free') {
    await deactivateAllSeries(transaction);
  }
  return getUser(transaction);
}

export async function changePlanByEmail(
  context: TransactionContext,
  email: string,
  plan: Plan,
): Promise<void> {
  const user = (await findUserByEmail(context.database, email)) ?? throwNotFound('account', email);
  await runLenderTransaction(context, user.id, (transaction) => changePlan(transaction, plan));
}
