import type { Channel } from '@dueleaf/domain';
import type { Task } from 'graphile-worker';

import { deleteExpiredRecords } from './deleteExpiredRecords';
import { enqueueDueWork } from './enqueueDueWork';
import { sendEmailCode } from '../features/emailCodes/sendEmailCode';
import { sendAlertEmail } from '../features/notifications/sendAlertEmail';
import { advanceSchedule } from '../features/reminders/advanceSchedule';
import { sendReminders } from '../features/reminders/sendReminders';
import { cleanUpFile } from '../files/cleanUpFile';
import type { JobPayloads } from '../jobs/jobQueue';
import type { ServerContext } from '../services';

type TaskName = keyof JobPayloads | 'enqueueDueWork' | 'deleteExpiredRecords';

/**
 * The error of a failed job goes to `onError`, and the queue does not retry the job. Its work is
 * still due in our tables, so the next `enqueueDueWork` enqueues it again.
 */
export function createTaskList(
  context: ServerContext,
  onError: (error: unknown) => void,
  stopSignal?: AbortSignal,
): Record<TaskName, Task> {
  function createTask<Payload>(
    runJob: (
      context: ServerContext,
      payload: Payload,
      stopSignal?: AbortSignal,
    ) => Promise<unknown>,
  ): Task {
    return async (payload) => {
      await runJob(context, payload as Payload, stopSignal).catch(onError);
    };
  }

  function createReminderTask(channel: Channel): Task {
    return createTask<{ ownerId: string }>((_context, { ownerId }) =>
      sendReminders(context, ownerId, channel, stopSignal),
    );
  }

  return {
    enqueueDueWork: createTask(enqueueDueWork),
    advanceSchedule: createTask(advanceSchedule),
    sendEmailReminders: createReminderTask('email'),
    sendSmsReminders: createReminderTask('sms'),
    sendEmailCode: createTask(sendEmailCode),
    sendAlertEmail: createTask(sendAlertEmail),
    cleanUpFile: createTask(cleanUpFile),
    deleteExpiredRecords: createTask(deleteExpiredRecords),
  };
}
