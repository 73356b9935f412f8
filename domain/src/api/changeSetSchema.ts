import { z } from 'zod';

import { userSchema } from '../accounts/userSchemas';
import { attachmentSchema } from '../attachments/attachmentSchemas';
import { debtorSchema } from '../debtors/debtorSchemas';
import { debtSchema } from '../debts/debtSchemas';
import { paymentSchema } from '../payments/paymentSchemas';
import { seriesSchema } from '../recurrence/seriesSchemas';
import { dailyMessageCountsSchema } from '../reminders/dailyLimits';
import { idSchema } from '../text/textSchemas';

/** The response of `GET /changes`: the current state of the records changed after a cursor. */
export const changeSetSchema = z.object({
  user: userSchema,
  debtors: z.array(debtorSchema),
  debts: z.array(debtSchema),
  series: z.array(seriesSchema),
  attachments: z.array(attachmentSchema),
  payments: z.array(paymentSchema),
  deletedIds: z.array(idSchema),
  messageCounts: dailyMessageCountsSchema.optional().describe('Absent if no record has changed'),
  isReset: z
    .boolean()
    .describe('The request had no usable cursor: discard the local copy before applying this page'),
  hasMore: z.boolean().describe('Another page follows cursor'),
  cursor: z.string().describe('The cursor for the next request'),
});
export type ChangeSet = z.infer<typeof changeSetSchema>;
