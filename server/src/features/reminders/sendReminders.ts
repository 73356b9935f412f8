import type { Channel } from '@dueleaf/domain';

import { attemptSend } from './attemptSend';
import { listDueChannels, listDueDebtorIds } from './deliveryRepository';
import { prepareReminder } from './prepareReminder';
import { recordSendResult } from './recordSendResult';
import { tryRunWithAdvisoryLock } from '../../database/advisoryLock';
import type { Database, OwnerScope } from '../../database/connection';
import { runLenderTransaction } from '../../database/lenderTransaction';
import type { ServerContext } from '../../services';
import { enqueueReminderJobs } from '../debts/enqueueReminderJobs';

/** Further debtors are left to a new job, so that one lender cannot starve the others. */
export const MAX_DEBTORS_PER_JOB = 10;

/**
 * The lender is not locked during the send. A delivery stays queued until its result is recorded,
 * so a crash can repeat this message but cannot lose it.
 */
async function remindDebtor(
  context: ServerContext,
  ownerId: string,
  debtorId: string,
  channel: Channel,
): Promise<void> {
  const reminder = await runLenderTransaction(context, ownerId, (transaction) =>
    prepareReminder(transaction, debtorId, channel),
  );
  if (!reminder) {
    return;
  }

  const sendResult = await attemptSend(context, reminder);

  await runLenderTransaction(context, ownerId, (transaction) =>
    recordSendResult(transaction, reminder, sendResult),
  );
}

/** The job that sends one lender's due deliveries on `channel`, one message at a time. */
export async function sendReminders(
  context: ServerContext,
  ownerId: string,
  channel: Channel,
): Promise<void> {
  const createScope = (database: Database): OwnerScope => ({
    database,
    ownerId,
    now: context.clock.getTime(),
  });
  const lockName = `sendReminders:${ownerId}:${channel}`;

  const hasRun = await tryRunWithAdvisoryLock(context.database, lockName, async (database) => {
    const debtorIds = await listDueDebtorIds(createScope(database), channel, MAX_DEBTORS_PER_JOB);
    for (const debtorId of debtorIds) {
      await remindDebtor({ ...context, database }, ownerId, debtorId, channel);
    }
  });

  // Covers the debtors over `MAX_DEBTORS_PER_JOB`, and jobs skipped while this one held `lockName`.
  if (hasRun) {
    const scope = createScope(context.database);
    await enqueueReminderJobs(scope, await listDueChannels(scope));
  }
}
