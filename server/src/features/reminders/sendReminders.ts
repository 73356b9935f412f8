import { setTimeout } from 'node:timers/promises';

import { attemptSend, type SendAttempt } from './attemptSend';
import type { SendTarget } from './deliveryRepository';
import { type PreparedReminder, prepareReminders } from './prepareReminders';
import { recordSendAttempts } from './recordSendAttempts';
import { runExclusiveJob, runWithAvailableLocks } from '../../database/advisoryLock';
import type { JobContext } from '../../services';
import { runLenderBatch } from '../accounts/lenderBatch';

/** A finished send waits this long at most for the others, with which it shares a transaction. */
const MAX_RECORD_DELAY_MS = 100;

/** Returns the attempts that have been recorded. */
async function sendAndRecord(
  context: JobContext,
  reminders: PreparedReminder[],
): Promise<SendAttempt[]> {
  const finishedAttempts: SendAttempt[] = [];
  const allSends = Promise.all(
    reminders.map(async (reminder) => finishedAttempts.push(await attemptSend(context, reminder))),
  );

  const recordedAttempts: SendAttempt[] = [];
  let remainingCount = reminders.length;
  while (remainingCount > 0) {
    await Promise.race([allSends, setTimeout(MAX_RECORD_DELAY_MS)]);
    const attempts = finishedAttempts.splice(0);
    recordedAttempts.push(...(await runLenderBatch(context, attempts, recordSendAttempts)));
    remainingCount -= attempts.length;
  }
  return recordedAttempts;
}

/**
 * While it waits for the provider, the caller holds only advisory locks, which no request takes. A
 * delivery stays pending until its result is recorded, so a crash can repeat the messages in flight
 * but cannot lose them.
 */
async function sendDueMessages(context: JobContext, lockedTargets: SendTarget[]): Promise<void> {
  let targets = lockedTargets;
  while (targets.length > 0) {
    const reminders = await runLenderBatch(context, targets, prepareReminders);
    const attempts = await sendAndRecord(context, reminders);
    targets = attempts.filter((attempt) => attempt.hasMore);
  }
}

function getLockName({ debtorId, channel }: SendTarget): string {
  return `sendReminders:${debtorId}:${channel}`;
}

/** The job for a lender's own send: it sends what is due for one debtor on one channel. */
export function sendReminders(context: JobContext, target: SendTarget): Promise<void> {
  return runExclusiveJob(context.database, getLockName(target), (database) =>
    sendDueMessages({ ...context, database }, [target]),
  );
}

/** `targets` must have the same channel. Those to which another job is sending are skipped. */
export function sendReminderBatch(context: JobContext, targets: SendTarget[]): Promise<void> {
  return runWithAvailableLocks(context.database, targets, getLockName, (database, lockedTargets) =>
    sendDueMessages({ ...context, database }, lockedTargets),
  );
}
