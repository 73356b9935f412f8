import { z } from 'zod';

import { instantSchema } from '../dates/calendarDate';
import { balanceSchema } from '../money/balances';
import { channelSchema } from '../reminders/reminderSettings';
import { languageSchema } from '../text/languages';
import { allowBlank, emailSchema, idSchema, singleLineTextSchema } from '../text/textSchemas';

/** Grouping characters, and the optional trunk prefix in `+44 (0)20 7946 0123`. */
const PHONE_FORMATTING_PATTERN = /\(0\)|[\s().\p{Pd}\p{Cf}]/gu;

const phoneSchema = z
  .string()
  .overwrite((text) => text.replace(PHONE_FORMATTING_PATTERN, ''))
  .regex(/^\+[1-9]\d{6,14}$/, 'must be an E.164 number, such as +442079460123');

/** The fields that the lender sets. */
export const debtorFieldsSchema = z.object({
  name: singleLineTextSchema.min(1).max(80),
  email: allowBlank(emailSchema),
  phone: allowBlank(phoneSchema),
  contactRef: allowBlank(singleLineTextSchema.max(255)),
  language: languageSchema.nullable().describe("Null means the lender's language"),
});
export type DebtorFields = z.infer<typeof debtorFieldsSchema>;

export const createDebtorSchema = debtorFieldsSchema
  .partial({ email: true, phone: true, contactRef: true, language: true })
  .extend({ id: idSchema.optional() });
export type CreateDebtorRequest = z.infer<typeof createDebtorSchema>;

export const updateDebtorSchema = debtorFieldsSchema.partial();
export type UpdateDebtorRequest = z.infer<typeof updateDebtorSchema>;

export const debtorSchema = debtorFieldsSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  optedOutChannels: z.array(channelSchema),
  createdAt: instantSchema,
});
export type Debtor = z.infer<typeof debtorSchema>;

export const debtorWithBalancesSchema = debtorSchema.extend({ balances: z.array(balanceSchema) });
export type DebtorWithBalances = z.infer<typeof debtorWithBalancesSchema>;
