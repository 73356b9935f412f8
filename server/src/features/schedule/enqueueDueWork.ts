import { listOwnersWithDueWork } from './scheduleRepository';
import { runWithAdvisoryLock } from '../../database/advisoryLock';
import { enqueueJobs } from '../../jobs/jobQueue';
import type { ServerContext } from '../../services';
import { listDueFileCleanups } from '../files/fileCleanupRepository';

/** Enqueues a job per lender with something due and per due file cleanup. Returns their number. */
export async function enqueueDueWork({ database, clock }: ServerContext): Promise<number> {
  const now = clock.getTime();
  const owners = await listOwnersWithDueWork(database, now);
  const cleanups = await listDueFileCleanups(database, now);

  const jobCount = owners.length + cleanups.length;
  if (jobCount > 0) {
    // Two overlapping runs would otherwise deadlock on the job keys that they share.
    await runWithAdvisoryLock(database, 'enqueueDueWork', async (connection) => {
      await enqueueJobs(connection, 'advanceSchedule', owners, 'low');
      await enqueueJobs(connection, 'cleanUpFile', cleanups, 'low');
    });
  }
  return jobCount;
}
