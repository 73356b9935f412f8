import { type ChangePasswordRequest, createFieldError } from '@dueleaf/domain';

import { deleteSessions } from './sessionRepository';
import { updateUserRow } from './userRepository';
import { type LenderScope, runLenderTransaction } from '../../database/lenderTransaction';
import { consumeRateLimit, resetRateLimit } from '../../security/accountRateLimits';
import { hashPassword, verifyPassword } from '../../security/passwords';
import { computeSha256 } from '../../security/tokens';
import type { ServerContext } from '../../services';

/** Revokes every session except that of `sessionToken`. */
export async function changePassword(
  context: ServerContext,
  scope: LenderScope,
  sessionToken: string,
  { currentPassword, newPassword }: ChangePasswordRequest,
): Promise<void> {
  const { ownerId, lender } = scope;
  await consumeRateLimit(scope, 'passwordAttempts', ownerId);
  const isCorrect = await verifyPassword(currentPassword, lender.passwordHash);
  const passwordHash = await hashPassword(newPassword);

  await runLenderTransaction({ ...context, requester: 'lender' }, ownerId, async (transaction) => {
    // A reset may have replaced the password while it was being verified.
    if (!isCorrect || transaction.lender.passwordHash !== lender.passwordHash) {
      throw createFieldError('wrong_password', 'currentPassword', 'currentPassword is incorrect');
    }
    await updateUserRow(transaction, { passwordHash });
    await deleteSessions(transaction, { exceptTokenHash: computeSha256(sessionToken) });
    await resetRateLimit(transaction, 'passwordAttempts', ownerId);
  });
}
