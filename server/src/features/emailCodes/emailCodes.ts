import { addMilliseconds, createFieldError, MINUTE_MS } from '@dueleaf/domain';

import {
  type CodePurpose,
  deleteEmailCode,
  findEmailCode,
  upsertEmailCode,
} from './emailCodeRepository';
import type { OwnerScope } from '../../database/connection';
import {
  type LenderTransaction,
  runLenderTransaction,
  type TransactionContext,
} from '../../database/lenderTransaction';
import { enqueueJobs } from '../../jobs/jobQueue';
import { consumeRateLimit, type RateLimitScope } from '../../security/accountRateLimits';
import { computeSha256 } from '../../security/tokens';

export const CODE_LIFETIME_MINUTES = 10;

/** Across clients. A reset needs no session, so `limitResetAttempts` allows each client only 5. */
const MAX_ATTEMPT_COUNTS: Record<CodePurpose, number> = { verify_email: 5, reset_password: 25 };

export function throwInvalidCode(): never {
  throw createFieldError('invalid_code', 'code', 'code is incorrect, expired or already used');
}

/** Throws when too many codes of `purpose` were requested for `key`, an email or a user id. */
export async function limitCodeRequests(
  scope: RateLimitScope,
  purpose: CodePurpose,
  key: string,
): Promise<void> {
  await consumeRateLimit(scope, 'hourlyCodeRequests', `${purpose}:${key}`);
  await consumeRateLimit(scope, 'dailyCodeRequests', `${purpose}:${key}`);
}

/** Queues a new code for `email`, and invalidates the previous code of `purpose`. */
export async function queueEmailCode(
  scope: OwnerScope,
  purpose: CodePurpose,
  email: string,
): Promise<void> {
  const { database, ownerId, now } = scope;
  await upsertEmailCode(scope, {
    purpose,
    email,
    codeHash: null,
    sendAt: now,
    expiresAt: addMilliseconds(now, CODE_LIFETIME_MINUTES * MINUTE_MS),
    attemptCount: 0,
  });
  await enqueueJobs(database, 'sendEmailCode', [{ ownerId, purpose }], 'high');
}

/** Must precede `redeemEmailCode`. It has its own transaction, which `invalid_code` cannot undo. */
export async function recordCodeAttempt(
  context: TransactionContext,
  ownerId: string,
  purpose: CodePurpose,
): Promise<void> {
  await runLenderTransaction(context, ownerId, async (transaction) => {
    const emailCode = await findEmailCode(transaction, purpose);
    if (emailCode) {
      await upsertEmailCode(transaction, {
        ...emailCode,
        attemptCount: emailCode.attemptCount + 1,
      });
    }
  });
}

/** Returns the email of the unexpired code of `purpose` that has attempts left, or else null. */
export async function findPendingEmail(
  scope: OwnerScope,
  purpose: CodePurpose,
): Promise<string | null> {
  const emailCode = await findEmailCode(scope, purpose);
  if (!emailCode || emailCode.expiresAt <= scope.now) {
    return null;
  }
  return emailCode.attemptCount < MAX_ATTEMPT_COUNTS[purpose] ? emailCode.email : null;
}

/** Deletes a valid `code` and returns the email to which it was sent. Throws for any other. */
export async function redeemEmailCode(
  transaction: LenderTransaction,
  purpose: CodePurpose,
  code: string,
): Promise<string> {
  const emailCode = await findEmailCode(transaction, purpose);
  if (
    !emailCode?.codeHash?.equals(computeSha256(code)) ||
    emailCode.attemptCount > MAX_ATTEMPT_COUNTS[purpose] ||
    emailCode.expiresAt <= transaction.now
  ) {
    throwInvalidCode();
  }
  await deleteEmailCode(transaction, purpose);
  return emailCode.email;
}
