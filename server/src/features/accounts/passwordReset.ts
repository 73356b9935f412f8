import type { ConfirmResetRequest } from '@dueleaf/domain';

import { markEmailVerified } from './emailVerification';
import { deleteSessions } from './sessionRepository';
import { findUserByEmail, updateUserRow } from './userRepository';
import { runLenderTransaction } from '../../database/lenderTransaction';
import { resetRateLimit } from '../../security/accountRateLimits';
import { hashPassword } from '../../security/passwords';
import type { ServerContext } from '../../services';
import { deleteEmailCode } from '../emailCodes/emailCodeRepository';
import {
  limitCodeRequests,
  queueEmailCode,
  recordCodeAttempt,
  redeemEmailCode,
  throwInvalidCode,
} from '../emailCodes/emailCodes';

/** The result does not depend on whether `email` has an account. */
export async function requestPasswordReset(context: ServerContext, email: string): Promise<void> {
  const { database, clock } = context;
  await limitCodeRequests({ database, now: clock.getTime() }, 'reset_password', email);
  const user = await findUserByEmail(database, email);
  if (user) {
    await runLenderTransaction(context, user.id, (transaction) =>
      queueEmailCode(transaction, 'reset_password', email),
    );
  }
}

export async function confirmPasswordReset(
  context: ServerContext,
  { email, code, password }: ConfirmResetRequest,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  const user = (await findUserByEmail(context.database, email)) ?? throwInvalidCode();
  await recordCodeAttempt(context, user.id, 'reset_password');

  await runLenderTransaction(context, user.id, async (transaction) => {
    // A code that was sent to the account's previous email is no longer valid.
    if ((await redeemEmailCode(transaction, 'reset_password', code)) !== email) {
      throwInvalidCode();
    }
    // `code` proves ownership of `email`. Someone else may have signed up with it, so existing
    // sessions and codes are revoked.
    await updateUserRow(transaction, { passwordHash });
    await markEmailVerified(transaction, email);
    await deleteSessions(transaction);
    await deleteEmailCode(transaction, 'verify_email');
    await resetRateLimit(transaction, 'passwordAttempts', email);
  });
}
