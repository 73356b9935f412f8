import { setTimeout } from 'node:timers/promises';

import { attemptSend, type SendAttempt } from './attemptSend';
import type { SendTarget } from './deliveryRepository';
import { type PreparedReminder, prepareReminders } from './prepareReminders';
import { recordSendAttempts } from './recordSendAttempts';
import { runExclusiveJob, runWithAvailableLocks } from '../../database/advisoryLock';
import { enqueueJobs } from '../../jobs/jobQueue';
import type { JobContext } from '../../services';
import { runLenderBatch } from '../accounts/lenderBatch';

/** A finished send waits this long at most for the others, with which it shares a transaction. */
const MAX_RECORD_DELAY_MS = 100;

/** After this wait for another send to its debtor, a job frees its worker and is enqueued again. */
const LOCK_TIMEOUT_MS = 250;

/** Sends `reminders` at once, and yields the attempts in groups as they finish. */
async function* attemptSends(
  context: JobContext,
  reminders: PreparedReminder[],
): AsyncGenerator<SendAttempt[]> {
  const finishedAttempts: SendAttempt[] = [];
  const allSends = Promise.all(
    reminders.map(async (reminder) => {
      finishedAttempts.push(await attemptSend(context, reminder));
    }),
  );

  let yieldedCount = 0;
  while (yieldedCount < reminders.length) {
    await Promise.race([allSends, setTimeout(MAX_RECORD_DELAY_MS)]);
    const attempts = finishedAttempts.slice(yieldedCount);
    yieldedCount += attempts.length;
    yield attempts;
  }
}

/**
 * While it waits for the provider, the caller holds only advisory locks, which no request takes. A
 * delivery stays pending until its result is recorded, so a crash can repeat the messages in flight
 * but cannot lose them.
 */
async function sendToLockedTargets(context: JobContext, targets: SendTarget[]): Promise<void> {
  const reminders = await runLenderBatch(context, targets, prepareReminders);

  const unfinishedTargets: SendTarget[] = [];
  for await (const attempts of attemptSends(context, reminders)) {
    unfinishedTargets.push(...(await runLenderBatch(context, attempts, recordSendAttempts)));
  }
  if (unfinishedTargets.length > 0) {
    await sendToLockedTargets(context, unfinishedTargets);
  }
}

function getLockName({ debtorId, channel }: SendTarget): string {
  return `sendReminders:${debtorId}:${channel}`;
}

/** The job for a lender's own send: it sends what is due for one debtor on one channel. */
export async function sendReminders(context: JobContext, target: SendTarget): Promise<void> {
  const hasRun = await runExclusiveJob(
    context.database,
    getLockName(target),
    (database) => sendToLockedTargets({ ...context, database }, [target]),
    LOCK_TIMEOUT_MS,
  );
  if (!hasRun) {
    await enqueueJobs(context.database, 'sendReminders', [target]);
  }
}

/** Skips the `targets` to which another job is sending. All must have the same channel. */
export function sendToAvailableTargets(context: JobContext, targets: SendTarget[]): Promise<void> {
  return runWithAvailableLocks(context.database, targets, getLockName, (database, lockedTargets) =>
    sendToLockedTargets({ ...context, database }, lockedTargets),
  );
}
