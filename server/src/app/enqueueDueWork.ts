import { runWithAdvisoryLock } from '../database/advisoryLock';
import { listUnsentEmailCodes } from '../features/emailCodes/emailCodeRepository';
import { listOwnersWithDueAlertEmail } from '../features/notifications/alertEmailRepository';
import { listOwnersWithDueWork } from '../features/reminders/scheduleRepository';
import { listDueFileCleanups } from '../files/fileCleanupRepository';
import { enqueueJobs } from '../jobs/jobQueue';
import type { ServerContext } from '../services';

/** Enqueues a job per due lender, code, alert email and file cleanup. Returns the job count. */
export async function enqueueDueWork({ database, clock }: ServerContext): Promise<number> {
  const now = clock.getTime();
  const owners = await listOwnersWithDueWork(database, now);
  const emailCodes = await listUnsentEmailCodes(database, now);
  const alertEmails = await listOwnersWithDueAlertEmail(database, now);
  const cleanups = await listDueFileCleanups(database, now);
  const jobCount = owners.length + emailCodes.length + alertEmails.length + cleanups.length;

  if (jobCount > 0) {
    // Two overlapping runs would otherwise deadlock on the job keys that they share.
    await runWithAdvisoryLock(database, 'enqueueDueWork', async (connection) => {
      await enqueueJobs(connection, 'sendEmailCode', emailCodes, 'high');
      await enqueueJobs(connection, 'advanceSchedule', owners);
      await enqueueJobs(connection, 'sendAlertEmail', alertEmails, 'high');
      await enqueueJobs(connection, 'cleanUpFile', cleanups);
    });
  }
  return jobCount;
}
