import { hasDueDebtors } from './dueDebtorRepository';
import { listOwnersToAdvance } from './scheduleRepository';
import { runWithAdvisoryLock } from '../../database/advisoryLock';
import { enqueueJobs } from '../../jobs/jobQueue';
import type { ServerContext } from '../../services';
import { listUnsentEmailCodes } from '../emailCodes/emailCodeRepository';
import { listDueFileCleanups } from '../files/fileCleanupRepository';

/** Enqueues the jobs for everything that is due. Returns whether there were any. */
export async function enqueueDueWork({ database, clock }: ServerContext): Promise<boolean> {
  const now = clock.getTime();
  const owners = await listOwnersToAdvance({ database, now });
  const emailCodes = await listUnsentEmailCodes(database, now);
  const cleanups = await listDueFileCleanups(database, now);

  const jobCount = owners.length + emailCodes.length + cleanups.length;
  if (jobCount > 0) {
    // Two overlapping runs would otherwise deadlock on the job keys that they share.
    await runWithAdvisoryLock(database, 'enqueueDueWork', async (connection) => {
      await enqueueJobs(connection, 'sendEmailCode', emailCodes);
      await enqueueJobs(connection, 'advanceSchedule', owners);
      await enqueueJobs(connection, 'cleanUpFile', cleanups);
    });
  }

  const hasReminders = await hasDueDebtors({ database, now });
  if (hasReminders) {
    await enqueueJobs(database, 'remindDueDebtors', [{ source: 'deliveries' }]);
  }
  return hasReminders || jobCount > 0;
}
