import { randomInt } from 'node:crypto';

import { addMilliseconds, EMAIL_CODE_LENGTH, isDue, MINUTE_MS } from '@dueleaf/domain';

import { type CodeEmailContent, composeCodeEmail } from './codeEmail';
import {
  type CodePurpose,
  deleteEmailCode,
  findEmailCode,
  upsertEmailCode,
} from './emailCodeRepository';
import { CODE_LIFETIME_MINUTES } from './emailCodes';
import { tryRunWithAdvisoryLock } from '../../database/advisoryLock';
import { type LenderTransaction, runLenderTransaction } from '../../database/lenderTransaction';
import { enqueueJobs, type JobPayloads } from '../../jobs/jobQueue';
import { computeSha256 } from '../../security/tokens';
import { attemptSend, type SendResult } from '../../sending/attemptSend';
import type { ServerContext } from '../../services';

/** A failed send is retried, with a new code, until `expiresAt`. */
const RETRY_DELAY_MS = MINUTE_MS;

async function generateDueCode(
  transaction: LenderTransaction,
  purpose: CodePurpose,
): Promise<CodeEmailContent | null> {
  const { now, lender } = transaction;
  const emailCode = await findEmailCode(transaction, purpose);
  if (!emailCode?.sendAt || emailCode.sendAt > now) {
    return null;
  }
  if (emailCode.expiresAt <= now) {
    await deleteEmailCode(transaction, purpose);
    return null;
  }

  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  await upsertEmailCode(transaction, { ...emailCode, codeHash: computeSha256(code) });
  return { purpose, code, to: emailCode.email, locale: lender.locale };
}

async function recordCodeSendResult(
  transaction: LenderTransaction,
  { purpose, code }: CodeEmailContent,
  isSent: boolean,
): Promise<void> {
  const emailCode = await findEmailCode(transaction, purpose);
  // If a new request reset `codeHash` during the send, its `sendAt` must stay due.
  if (emailCode?.codeHash?.equals(computeSha256(code))) {
    const { now } = transaction;
    const values = isSent
      ? { sendAt: null, expiresAt: addMilliseconds(now, CODE_LIFETIME_MINUTES * MINUTE_MS) }
      : { sendAt: addMilliseconds(now, RETRY_DELAY_MS) };
    await upsertEmailCode(transaction, { ...emailCode, ...values });
  }
}

async function sendDueCode(
  context: ServerContext,
  ownerId: string,
  purpose: CodePurpose,
): Promise<SendResult | null> {
  const content = await runLenderTransaction(context, ownerId, (transaction) =>
    generateDueCode(transaction, purpose),
  );
  if (!content) {
    return null;
  }

  const sendResult = await attemptSend(
    context.logger,
    { ownerId, channel: 'email', kind: 'code' },
    () => context.emailSender.sendEmail(composeCodeEmail(content)),
  );

  await runLenderTransaction(context, ownerId, (transaction) =>
    recordCodeSendResult(transaction, content, sendResult.result === 'sent'),
  );
  return sendResult;
}

/** The job that generates and emails a requested code. */
export async function sendEmailCode(
  context: ServerContext,
  { ownerId, purpose }: JobPayloads['sendEmailCode'],
): Promise<void> {
  const lockName = `sendEmailCode:${ownerId}:${purpose}`;
  const hasRun = await tryRunWithAdvisoryLock(context.database, lockName, (database) =>
    context.emailThrottle.runWithPriority(() =>
      sendDueCode({ ...context, database }, ownerId, purpose),
    ),
  );

  // Enqueues again any job that was skipped while this one held `lockName`.
  const { database, clock } = context;
  const now = clock.getTime();
  const emailCode = await findEmailCode({ database, ownerId, now }, purpose);
  if (hasRun && isDue(emailCode?.sendAt, now)) {
    await enqueueJobs(database, 'sendEmailCode', [{ ownerId, purpose }], 'high');
  }
}
