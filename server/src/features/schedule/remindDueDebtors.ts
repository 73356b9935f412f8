import { CHANNELS } from '@dueleaf/domain';

import { advanceSchedule } from './advanceSchedule';
import {
  type DueDebtor,
  listDebtorsOfDueDeliveries,
  listDebtorsOfDueReminders,
} from './dueDebtorRepository';
import { listOwnersToAdvance } from './scheduleRepository';
import type { BatchScope } from '../../database/connection';
import { enqueueJobs, type JobPayloads } from '../../jobs/jobQueue';
import type { JobContext } from '../../services';
import { runLenderBatch } from '../accounts/lenderBatch';
import { queueDueReminders } from '../reminders/queueDueReminders';
import { sendToAvailableTargets } from '../reminders/sendReminders';

type PagePosition = JobPayloads['remindDueDebtors'];

/** A larger page shares each statement between more messages, but they wait longer to be sent. */
export const REMINDER_PAGE_SIZE = 15;

/** Enqueues the next page at once. Every idle worker then takes one. */
async function takePage(scope: BatchScope, { source, cursor }: PagePosition): Promise<DueDebtor[]> {
  const listDebtors =
    source === 'deliveries' ? listDebtorsOfDueDeliveries : listDebtorsOfDueReminders;
  const { items, nextCursor } = await listDebtors(scope, { cursor, limit: REMINDER_PAGE_SIZE });
  if (nextCursor) {
    await enqueueJobs(scope.database, 'remindDueDebtors', [{ source, cursor: nextCursor }]);
  } else if (source === 'deliveries') {
    await enqueueJobs(scope.database, 'remindDueDebtors', [{ source: 'reminders' }]);
  }
  return items;
}

/**
 * The job that reminds one page of debtors. Every minute, the pages start again with the due
 * deliveries, and go on to the due reminders. Earlier pages of reminders continue until then.
 */
export async function remindDueDebtors(context: JobContext, position: PagePosition): Promise<void> {
  const scope = { database: context.database, now: context.clock.getTime() };
  const debtors = await takePage(scope, position);

  // After downtime, a debt that has yet to be activated belongs in the same digest.
  const ownerIds = debtors.map((debtor) => debtor.ownerId);
  for (const owner of await listOwnersToAdvance(scope, ownerIds)) {
    await advanceSchedule(context, owner).catch(context.reportError);
  }

  const targets = await runLenderBatch(context, debtors, queueDueReminders);
  for (const channel of CHANNELS) {
    const channelTargets = targets.filter((target) => target.channel === channel);
    await sendToAvailableTargets(context, channelTargets);
  }
}
