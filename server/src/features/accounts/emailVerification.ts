import { ApiError, applyEmailVerification, createFieldError, type User } from '@dueleaf/domain';

import { findUserByEmail, updateUserRow } from './userRepository';
import { getUser, serializeUser } from './userResponse';
import type { LenderScope, LenderTransaction } from '../../database/lenderTransaction';
import { listDebtsWithDeliveries } from '../debts/repositories/debtRepository';
import { saveChanges } from '../debts/saveChanges';
import { limitCodeRequests, queueEmailCode, redeemEmailCode } from '../emailCodes/emailCodes';

export function throwEmailTaken(email: string): never {
  throw createFieldError('email_taken', 'email', `email ${email} already has an account`);
}

async function checkEmailAvailable(
  { database, ownerId }: LenderScope,
  email: string,
): Promise<void> {
  const user = await findUserByEmail(database, email);
  if (user && user.id !== ownerId) {
    throwEmailTaken(email);
  }
}

/** Ignores `rate_limited` and sends no code in that case, so that the sign-up still succeeds. */
export async function queueSignUpCode(scope: LenderScope, email: string): Promise<void> {
  try {
    await limitCodeRequests(scope, 'verify_email', email);
    await queueEmailCode(scope, 'verify_email', email);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'rate_limited')) {
      throw error;
    }
  }
}

/** Queues a code for `email`, which becomes the account's email only once it is verified. */
export async function requestEmailVerification(
  transaction: LenderTransaction,
  email = transaction.lender.email,
): Promise<User> {
  const { lender } = transaction;
  if (lender.emailVerifiedAt) {
    throw new ApiError('invalid_status', "The account's email is already verified");
  }
  if (!email) {
    throw new ApiError('invalid_status', 'The account has no email: add one with POST /me/email');
  }
  await checkEmailAvailable(transaction, email);

  await limitCodeRequests(transaction, 'verify_email', email);
  await queueEmailCode(transaction, 'verify_email', email);
  return serializeUser(lender, transaction.now);
}

export async function markEmailVerified(
  transaction: LenderTransaction,
  email: string,
): Promise<void> {
  await updateUserRow(transaction, { email, emailVerifiedAt: transaction.now });

  const debts = await listDebtsWithDeliveries(transaction);
  await saveChanges(transaction, applyEmailVerification(debts, transaction));
}

export async function verifyEmail(transaction: LenderTransaction, code: string): Promise<User> {
  const email = await redeemEmailCode(transaction, 'verify_email', code);
  await checkEmailAvailable(transaction, email);
  await markEmailVerified(transaction, email);
  return getUser(transaction);
}
