import type { Task, TaskList } from 'graphile-worker';

import { sendEmailCode } from '../features/emailCodes/sendEmailCode';
import { cleanUpFile } from '../features/files/cleanUpFile';
import { sendReminders } from '../features/reminders/sendReminders';
import { advanceSchedule } from '../features/schedule/advanceSchedule';
import { enqueueDueWork } from '../features/schedule/enqueueDueWork';
import { remindDueDebtors } from '../features/schedule/remindDueDebtors';
import { deleteExpiredRecords } from '../features/system/deleteExpiredRecords';
import type { JobContext } from '../services';

/**
 * A failed job is reported, and is not retried by the queue. Its work is still due in our tables, so
 * the next `enqueueDueWork` enqueues it again.
 */
export function createTaskList(context: JobContext): TaskList {
  function createTask<Payload>(
    runJob: (context: JobContext, payload: Payload) => Promise<unknown>,
  ): Task {
    return async (payload) => {
      await runJob(context, payload as Payload).catch(context.reportError);
    };
  }

  return {
    enqueueDueWork: createTask(enqueueDueWork),
    advanceSchedule: createTask(advanceSchedule),
    remindDueDebtors: createTask(remindDueDebtors),
    sendReminders: createTask(sendReminders),
    sendEmailCode: createTask(sendEmailCode),
    cleanUpFile: createTask(cleanUpFile),
    deleteExpiredRecords: createTask(deleteExpiredRecords),
  };
}
