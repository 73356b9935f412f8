import type { Channel } from '@dueleaf/domain';
import { sql } from 'kysely';

import type { Database, OwnerScope } from '../database/connection';
import type { Tables } from '../database/tables';

/** Payloads hold only ids. A job reads the current state when it runs. */
export interface JobPayloads {
  advanceSchedule: { ownerId: string };
  sendReminders: { ownerId: string; debtorId: string; channel: Channel };
  sendEmailCode: Pick<Tables['emailCodes'], 'ownerId' | 'purpose'>;
  cleanUpFile: { cleanupId: number };
}

/** A lower number runs first. */
export const JOB_PRIORITIES = { high: -1, normal: 0, low: 20 };
type JobPriority = keyof typeof JOB_PRIORITIES;

/**
 * Normal jobs run round-robin over the lists in which they were enqueued. Concurrent jobs then
 * belong to different lenders, and do not wait for the same lock.
 */
function getPriorityValue(priority: JobPriority, index: number): number {
  const { normal, low } = JOB_PRIORITIES;
  return priority === 'normal' ? Math.min(normal + index, low) : JOB_PRIORITIES[priority];
}

/** Enqueues one job per payload, unless an equal job is waiting. It commits with `database`. */
export async function enqueueJobs<TaskName extends keyof JobPayloads>(
  database: Database,
  taskName: TaskName,
  payloads: JobPayloads[TaskName][],
  priority: JobPriority,
): Promise<void> {
  if (payloads.length === 0) {
    return;
  }
  const specs = payloads.map((payload, index) => ({
    identifier: taskName,
    payload,
    job_key: [taskName, priority, ...Object.values<string | number>(payload)].join(':'),
    priority: getPriorityValue(priority, index),
  }));
  await sql`
    SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
      SELECT json_populate_recordset(NULL::graphile_worker.job_spec, ${JSON.stringify(specs)})
    ), job_key_preserve_run_at => true)
  `.execute(database);
}

/** A job that is already running is left to finish. */
export async function removeJobsOfOwner({ database, ownerId }: OwnerScope): Promise<void> {
  await sql`
    SELECT graphile_worker.remove_job(key) FROM graphile_worker.jobs WHERE strpos(key, ${ownerId}) > 0
  `.execute(database);
}
