import type { LenderScope, LenderTransaction } from './lenderTransaction';
import { findUserByEmail, updateUserRow } from './userRepository';
import { ApiError, createFieldError } from '../../http/ApiError';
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

/** Has a code sent to `email`, which becomes the account's email only once it is verified. */
export async function requestEmailVerification(
  transaction: LenderScope,
  email = transaction.lender.email,
): Promise<string> {
  const { lender } = transaction;
  if (lender.emailVerifiedAt) {
    throw new ApiError('invalid_status', "The account's email is already verified");
  }
  if (!email) {
    throw new ApiError('invalid_status', 'The account has no email: add one with POST /me/email');
  }
  await checkEmailAvailable(transaction, email);

  await limitCodeRequests(transaction, 'verify_email', lender.id);
  await limitCodeRequests(transaction, 'verify_email', email);
  await queueEmailCode(transaction, 'verify_email', email);
  return lender.id;
}

export async function verifyEmail(transaction: LenderTransaction, code: string): Promise<string> {
  const email = await redeemEmailCode(transaction, 'verify_email', code);
  await checkEmailAvailable(transaction, email);
  await updateUserRow(transaction, { email, emailVerifiedAt: transaction.now });
  return transaction.ownerId;
}
