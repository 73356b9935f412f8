import { z } from 'zod';

import { instantSchema } from '../dates/calendarDate';

/** What the earlier attempts to send a reminder or payment notice have led to. */
export const retryStateSchema = z.object({
  isRetry: z.boolean(),
  deferredSince: instantSchema.optional().describe("The provider's first temporary rejection"),
  ignoresRefusal: z
    .boolean()
    .optional()
    .describe('Sent to a refused address too: "Send now", and the retry of a refusal'),
});
export type RetryState = z.infer<typeof retryStateSchema>;
