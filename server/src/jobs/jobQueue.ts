import type { Channel } from '@dueleaf/domain';
import { sql } from 'kysely';

import type { Database, OwnerScope } from '../database/connection';
import type { Tables } from '../database/tables';

/** Payloads hold only ids and cursors. A job reads the current state when it runs. */
export interface JobPayloads {
  advanceSchedule: { ownerId: string };
  remindDueDebtors: { source: 'deliveries' | 'reminders'; cursor?: string };
  sendReminders: { ownerId: string; debtorId: string; channel: Channel };
  sendEmailCode: Pick<Tables['emailCodes'], 'ownerId' | 'purpose'>;
  cleanUpFile: { cleanupId: number };
}

type TaskName = keyof JobPayloads;

/** A lower number runs first. */
export const JOB_PRIORITIES = { high: -1, normal: 0, low: 1 };

/** A lender waits for the jobs of high priority. */
const TASK_PRIORITIES: Record<TaskName, number> = {
  sendReminders: JOB_PRIORITIES.high,
  sendEmailCode: JOB_PRIORITIES.high,
  remindDueDebtors: JOB_PRIORITIES.normal,
  advanceSchedule: JOB_PRIORITIES.low,
  cleanUpFile: JOB_PRIORITIES.low,
};

/** The key omits the cursor, so that at most one page of each source is waiting. */
function getJobKey(taskName: TaskName, payload: object): string {
  const entries = Object.entries(payload).filter(([name]) => name !== 'cursor');
  return [taskName, ...entries.map(([, value]) => String(value))].join(':');
}

/** A job replaces a waiting one with the same key. The jobs commit with `database`. */
export async function enqueueJobs<Name extends TaskName>(
  database: Database,
  taskName: Name,
  payloads: JobPayloads[Name][],
): Promise<void> {
  if (payloads.length === 0) {
    return;
  }
  const payloadsByKey = new Map(payloads.map((payload) => [getJobKey(taskName, payload), payload]));
  const specs = Array.from(payloadsByKey, ([key, payload]) => ({
    identifier: taskName,
    payload,
    job_key: key,
    priority: TASK_PRIORITIES[taskName],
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
