import type { LenderScope, LenderTransaction, WriteRunner } from './lenderTransaction';
import { findUserByEmail, updateUserRow } from './userRepository';
import { ApiError, createFieldError } from '../../http/ApiError';
import type { ServerContext } from '../../services';
import {
  limitCodeRequests,
  queueEmailCode,
  recordCodeAttempt,
  redeemEmailCode,
} from '../emailCodes/emailCodes';
import { releaseUnverifiedDeferrals } from '../reminders/deliveryRepository';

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

/** Over the limit, no code is sent, because verification must not block a sign-up. */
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

/** Has a code sent to `email`, which becomes the account's email only once it is verified. */
export async function requestEmailVerification(
  transaction: LenderTransaction,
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

  await limitCodeRequests(transaction, 'verify_email', email);
  await queueEmailCode(transaction, 'verify_email', email);
  return lender.id;
}

export async function requestEmailChange(
  scope: LenderScope,
  email: string,
  runWrite: WriteRunner,
): Promise<void> {
  // Counted before the transaction, so that a refused request counts too.
  await limitCodeRequests(scope, 'verify_email', scope.ownerId);
  await runWrite((transaction) => requestEmailVerification(transaction, email));
}

export async function markEmailVerified(
  transaction: LenderTransaction,
  email: string,
): Promise<void> {
  await updateUserRow(transaction, { email, emailVerifiedAt: transaction.now });
  await releaseUnverifiedDeferrals(transaction);
}

export async function verifyEmail(
  context: ServerContext,
  ownerId: string,
  code: string,
  runWrite: WriteRunner,
): Promise<void> {
  await recordCodeAttempt(context, ownerId, 'verify_email');
  await runWrite(async (transaction) => {
    const email = await redeemEmailCode(transaction, 'verify_email', code);
    await checkEmailAvailable(transaction, email);
    await markEmailVerified(transaction, email);
    return ownerId;
  });
}
