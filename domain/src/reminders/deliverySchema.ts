import { z } from 'zod';

import { dailyLimitSchema } from './dailyLimits';
import { channelSchema } from './reminderSettings';
import { retryStateSchema } from './retryStateSchema';
import { instantSchema } from '../dates/calendarDate';

/** A reminder that is queued on one channel and has yet to be sent. */
export const deliverySchema = retryStateSchema.extend({
  channel: channelSchema,
  queuedAt: instantSchema,
  sendAt: instantSchema.nullable().describe("Null while held by the debtor's refusedChannels"),
  isImmediate: z.boolean().describe('Started by the lender, and exempt from the send window'),
  isCooldownPending: z
    .boolean()
    .optional()
    .describe('Part of a "Send now" of which no message has been sent or refused yet'),
  deferral: dailyLimitSchema.nullable().describe('The daily limit that postponed sendAt'),
});
export type Delivery = z.infer<typeof deliverySchema>;
