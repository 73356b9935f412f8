import { listOwnersWithDueWork } from './scheduleRepository';
import { runWithAdvisoryLock } from '../../database/advisoryLock';
import { enqueueJobs } from '../../jobs/jobQueue';
import type { ServerContext } from '../../services';

/** Enqueues one job for each lender with something due, and returns the number of lenders. */
export async function enqueueDueWork({ database, clock }: ServerContext): Promise<number> {
  const ownerIds = await listOwnersWithDueWork(database, clock.getTime());
  if (ownerIds.length > 0) {
    const payloads = ownerIds.map((ownerId) => ({ ownerId }));
    // Two overlapping runs would otherwise deadlock on the job keys that they share.
    await runWithAdvisoryLock(database, 'enqueueDueWork', (connection) =>
      enqueueJobs(connection, 'advanceSchedule', payloads, 'normal'),
    );
  }
  return ownerIds.length;
}
