import { listDueDebtors, listOwnersToAdvance } from './scheduleRepository';
import { runWithAdvisoryLock } from '../../database/advisoryLock';
import { enqueueJobs } from '../../jobs/jobQueue';
import type { ServerContext } from '../../services';
import { listUnsentEmailCodes } from '../emailCodes/emailCodeRepository';
import { listDueFileCleanups } from '../files/fileCleanupRepository';

/** Enqueues the jobs for everything that is due, and returns their number. */
export async function enqueueDueWork({ database, clock }: ServerContext): Promise<number> {
  const now = clock.getTime();
  const owners = await listOwnersToAdvance({ database, now });
  const dueDebtors = await listDueDebtors({ database, now }, { limit: 1 });
  const firstPages = dueDebtors.items.length > 0 ? [{}] : [];
  const emailCodes = await listUnsentEmailCodes(database, now);
  const cleanups = await listDueFileCleanups(database, now);

  const jobCount = owners.length + firstPages.length + emailCodes.length + cleanups.length;
  if (jobCount > 0) {
    // Two overlapping runs would otherwise deadlock on the job keys that they share.
    await runWithAdvisoryLock(database, 'enqueueDueWork', async (connection) => {
      await enqueueJobs(connection, 'sendEmailCode', emailCodes);
      await enqueueJobs(connection, 'advanceSchedule', owners);
      await enqueueJobs(connection, 'remindDueDebtors', firstPages);
      await enqueueJobs(connection, 'cleanUpFile', cleanups);
    });
  }
  return jobCount;
}
