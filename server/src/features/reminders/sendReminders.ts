import type { Channel } from '@dueleaf/domain';

import { type DueMessage, listDueChannels, listDueMessages } from './deliveryRepository';
import { sendDueMessage } from './sendDueMessage';
import { applySmsReports } from './smsReports';
import { tryRunWithAdvisoryLock } from '../../database/advisoryLock';
import type { Database, OwnerScope } from '../../database/connection';
import type { SendResult } from '../../sending/attemptSend';
import type { ServerContext } from '../../services';
import { enqueueReminderJobs } from '../debts/enqueueReminderJobs';

/** Further messages are left to a new job, so that one lender cannot starve the others. */
export const MAX_MESSAGES_PER_JOB = 10;

/**
 * The job that sends one lender's due reminders and payment notices on `channel`, one at a time. It
 * starts no message after `stopSignal` aborts.
 */
export async function sendReminders(
  context: ServerContext,
  ownerId: string,
  channel: Channel,
  stopSignal?: AbortSignal,
): Promise<void> {
  const createScope = (database: Database): OwnerScope => ({
    database,
    ownerId,
    now: context.clock.getTime(),
  });
  const lockName = `sendReminders:${ownerId}:${channel}`;
  let messages: DueMessage[] = [];

  const hasRun = await tryRunWithAdvisoryLock(context.database, lockName, async (database) => {
    const lockedContext = { ...context, database };
    if (channel === 'sms') {
      await applySmsReports(lockedContext, ownerId);
    }

    messages = await listDueMessages(createScope(database), channel, MAX_MESSAGES_PER_JOB);
    for (const message of messages) {
      const sendMessage = (): Promise<SendResult | null> =>
        sendDueMessage(lockedContext, ownerId, message);

      if (channel === 'email') {
        await context.emailThrottle.runInOrder(sendMessage, stopSignal);
      } else if (!stopSignal?.aborted) {
        await sendMessage();
      }
    }
  });

  // Covers the messages over the maximum, and jobs skipped while this one held `lockName`.
  if (hasRun) {
    const scope = createScope(context.database);
    const dueChannels = await listDueChannels(scope);

    // After a full job, other lenders run before this one's remaining immediate deliveries.
    const isFull = messages.length === MAX_MESSAGES_PER_JOB;
    await enqueueReminderJobs(
      scope,
      isFull ? dueChannels.map((item) => ({ ...item, isImmediate: false })) : dueChannels,
    );
  }
}
