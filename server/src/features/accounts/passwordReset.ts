import type { ConfirmResetRequest } from '@dueleaf/domain';

import { clearSignInAttempts, limitResetAttempts, limitResetRequests } from './credentialLimits';
import { markEmailVerified } from './emailVerification';
import { deleteSessions } from './sessionRepository';
import { findUserByEmail, updateUserRow } from './userRepository';
import { runLenderTransaction, type TransactionContext } from '../../database/lenderTransaction';
import { hashPassword } from '../../security/passwords';
import type { ServerContext } from '../../services';
import { deleteEmailCode } from '../emailCodes/emailCodeRepository';
import {
  queueEmailCode,
  recordCodeAttempt,
  redeemEmailCode,
  throwInvalidCode,
} from '../emailCodes/emailCodes';

/** The result does not depend on whether `email` has an account. */
export async function requestPasswordReset(
  context: ServerContext,
  email: string,
  clientAddress: string,
): Promise<void> {
  const { database, clock } = context;
  await limitResetRequests({ database, now: clock.getTime() }, { email, clientAddress });
  const user = await findUserByEmail(database, email);
  if (user) {
    await runLenderTransaction({ ...context, requester: 'passwordReset' }, user.id, (transaction) =>
      queueEmailCode(transaction, 'reset_password', email),
    );
  }
}

export async function confirmPasswordReset(
  context: ServerContext,
  { email, code, password }: ConfirmResetRequest,
  clientAddress: string,
): Promise<void> {
  const { database, clock } = context;
  await limitResetAttempts({ database, now: clock.getTime() }, { email, clientAddress });

  const passwordHash = await hashPassword(password);
  const user = (await findUserByEmail(database, email)) ?? throwInvalidCode();
  const resetContext: TransactionContext = { ...context, requester: 'passwordReset' };
  await recordCodeAttempt(resetContext, user.id, 'reset_password');

  await runLenderTransaction(resetContext, user.id, async (transaction) => {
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
    await clearSignInAttempts(transaction, { email, clientAddress });
  });
}
