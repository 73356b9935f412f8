import { z } from 'zod';

import { dailyLimitSchema } from './dailyLimits';
import { channelSchema } from './reminderSettings';
import { instantSchema } from '../dates/calendarDate';

/** A reminder that is queued on one channel and has yet to be sent. */
export const deliverySchema = z.object({
  channel: channelSchema,
  queuedAt: instantSchema,
  sendAt: instantSchema,
  isImmediate: z.boolean().describe('Started by the lender, and exempt from the send window'),
  isRetry: z.boolean(),
  deferral: dailyLimitSchema.nullable().describe('The daily limit that postponed sendAt'),
});
export type Delivery = z.infer<typeof deliverySchema>;
