import type { Task, TaskList } from 'graphile-worker';

import { sendEmailCode } from '../features/emailCodes/sendEmailCode';
import { cleanUpFile } from '../features/files/cleanUpFile';
import { sendReminders } from '../features/reminders/sendReminders';
import { advanceSchedule } from '../features/schedule/advanceSchedule';
import { enqueueDueWork } from '../features/schedule/enqueueDueWork';
import { deleteExpiredRecords } from '../features/system/deleteExpiredRecords';
import type { ServerContext } from '../services';

/**
 * A failed job is passed to `onError` and is not retried by the queue. Its work is still due in our
 * tables, so the next `enqueueDueWork` enqueues it again.
 */
export function createTaskList(
  context: ServerContext,
  onError: (error: unknown) => void,
): TaskList {
  function createTask<Payload>(
    runJob: (context: ServerContext, payload: Payload) => Promise<unknown>,
  ): Task {
    return async (payload) => {
      await runJob(context, payload as Payload).catch(onError);
    };
  }

  return {
    enqueueDueWork: createTask(enqueueDueWork),
    advanceSchedule: createTask(advanceSchedule),
    sendReminders: createTask(sendReminders),
    sendEmailCode: createTask(sendEmailCode),
    cleanUpFile: createTask(cleanUpFile),
    deleteExpiredRecords: createTask(deleteExpiredRecords),
  };
}
