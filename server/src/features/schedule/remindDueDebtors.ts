import { CHANNELS } from '@dueleaf/domain';

import { advanceSchedule } from './advanceSchedule';
import { listDueDebtors, listOwnersToAdvance } from './scheduleRepository';
import { enqueueJobs, type JobPayloads } from '../../jobs/jobQueue';
import type { JobContext } from '../../services';
import { runLenderBatch } from '../accounts/lenderBatch';
import { queueDueReminders } from '../reminders/queueDueReminders';
import { sendReminderBatch } from '../reminders/sendReminders';

/** A larger page shares each statement between more messages, but they wait longer to be sent. */
export const DEBTORS_PER_PAGE = 15;

async function remindPage(context: JobContext, cursor?: string): Promise<void> {
  const scope = { database: context.database, now: context.clock.getTime() };
  const page = await listDueDebtors(scope, { cursor, limit: DEBTORS_PER_PAGE });
  if (page.nextCursor) {
    await enqueueJobs(context.database, 'remindDueDebtors', [{ cursor: page.nextCursor }]);
  }

  // After downtime, a debt that has yet to be activated belongs in the same digest.
  const ownerIds = page.items.map((debtor) => debtor.ownerId);
  for (const owner of await listOwnersToAdvance(scope, ownerIds)) {
    await advanceSchedule(context, owner).catch(context.reportError);
  }

  const targets = await runLenderBatch(context, page.items, queueDueReminders);
  for (const channel of CHANNELS) {
    const channelTargets = targets.filter((target) => target.channel === channel);
    await sendReminderBatch(context, channelTargets);
  }
}

/**
 * The job that reminds one page of the due debtors. It first enqueues the next page, so that every
 * idle worker takes one, while the queue never holds more than one.
 */
export function remindDueDebtors(
  context: JobContext,
  { cursor }: JobPayloads['remindDueDebtors'],
): Promise<void> {
  return context.database
    .connection()
    .execute((database) => remindPage({ ...context, database }, cursor));
}
