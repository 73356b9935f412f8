import { z } from 'zod';

import { instantSchema } from '../dates/calendarDate';

/** The state of a reminder or payment notice after its previous send attempts. */
export const retryStateSchema = z.object({
  isRetry: z.boolean(),
  deferredSince: instantSchema.optional().describe("The provider's first temporary rejection"),
  ignoresRefusal: z
    .boolean()
    .optional()
    .describe('Sent to a refused address too: "Send now", and the retry of a refusal'),
});
export type RetryState = z.infer<typeof retryStateSchema>;
