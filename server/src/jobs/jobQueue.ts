import { sql } from 'kysely';

import type { Database, OwnerScope } from '../database/connection';
import type { Tables } from '../database/tables';

/** Payloads hold only ids. A job reads the current state when it runs. */
export interface JobPayloads {
  advanceSchedule: { ownerId: string };
  sendEmailReminders: { ownerId: string };
  sendSmsReminders: { ownerId: string };
  sendAlertEmail: { ownerId: string };
  sendEmailCode: Pick<Tables['emailCodes'], 'ownerId' | 'purpose'>;
  cleanUpFile: { cleanupId: number };
}

/** A lower number runs first. `high` is for a job whose result a user is waiting for. */
export const JOB_PRIORITIES = { high: -1, normal: 0 };

/** Deduplicates waiting jobs by `job_key`. The jobs commit with the transaction of `database`. */
export async function enqueueJobs<TaskName extends keyof JobPayloads>(
  database: Database,
  taskName: TaskName,
  payloads: JobPayloads[TaskName][],
  priority: keyof typeof JOB_PRIORITIES = 'normal',
): Promise<void> {
  if (payloads.length === 0) {
    return;
  }

  const specs = payloads.map((payload) => ({
    identifier: taskName,
    payload,
    job_key: [taskName, priority, ...Object.values<string | number>(payload)].join(':'),
    priority: JOB_PRIORITIES[priority],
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
