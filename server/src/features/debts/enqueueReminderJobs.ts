import { CHANNELS, type Delivery, isDue } from '@dueleaf/domain';

import type { OwnerScope } from '../../database/connection';
import { enqueueJobs } from '../../jobs/jobQueue';

const TASK_NAMES = { email: 'sendEmailReminders', sms: 'sendSmsReminders' } as const;

/** Enqueues the lender's reminder job for each channel on which one of `deliveries` is due. */
export async function enqueueReminderJobs(
  { database, ownerId, now }: OwnerScope,
  deliveries: Pick<Delivery, 'channel' | 'sendAt' | 'isImmediate'>[],
): Promise<void> {
  for (const channel of CHANNELS) {
    const dueDeliveries = deliveries.filter(
      (delivery) => delivery.channel === channel && isDue(delivery.sendAt, now),
    );

    if (dueDeliveries.length > 0) {
      const priority = dueDeliveries.some((delivery) => delivery.isImmediate) ? 'high' : 'normal';
      await enqueueJobs(database, TASK_NAMES[channel], [{ ownerId }], priority);
    }
  }
}
