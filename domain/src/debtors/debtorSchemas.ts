import { z } from 'zod';

import { E164_PATTERN, removePhoneFormatting } from './phoneNumber';
import { instantSchema } from '../dates/calendarDate';
import { balanceSchema } from '../money/balances';
import { channelSchema } from '../reminders/reminderSettings';
import { createExpectedSchema } from '../rules/expectedValues';
import { languageSchema } from '../text/languages';
import { allowBlank, emailSchema, idSchema, singleLineTextSchema } from '../text/textSchemas';

/** The rules remove a trunk prefix. Removing it here would change idempotency hashes. */
const phoneSchema = z
  .string()
  .overwrite(removePhoneFormatting)
  .regex(E164_PATTERN, 'must be an E.164 number, such as +442079460123');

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

export const addressAdditionSchema = debtorFieldsSchema
  .pick({ email: true, phone: true })
  .partial()
  .extend({ debtorId: idSchema });
export type AddressAddition = z.infer<typeof addressAdditionSchema>;

export const debtorSchema = debtorFieldsSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  optedOutChannels: z.array(channelSchema),
  refusedChannels: z
    .array(channelSchema)
    .describe('Channels whose address the provider refused. Their messages are held.'),
  statementToken: z.string(),
  statementSentChannels: z
    .array(channelSchema)
    .describe('Channels on which statementToken was sent'),
  createdAt: instantSchema,
});
export type Debtor = z.infer<typeof debtorSchema>;

export const debtorWithBalancesSchema = debtorSchema.extend({ balances: z.array(balanceSchema) });
export type DebtorWithBalances = z.infer<typeof debtorWithBalancesSchema>;

export const expectedDebtorSchema = createExpectedSchema(debtorSchema);

export const debtorActionSchema = z.object({ expected: expectedDebtorSchema });
export type DebtorActionRequest = z.infer<typeof debtorActionSchema>;

export const updateDebtorSchema = debtorFieldsSchema.partial().extend({
  wasAddressWrong: z
    .boolean()
    .optional()
    .describe("A replaced address was someone else's, so the replies from it are cleared"),
  expected: expectedDebtorSchema,
});
export type UpdateDebtorRequest = z.infer<typeof updateDebtorSchema>;

export const mergeDebtorsSchema = debtorActionSchema.extend({
  sourceDebtorId: idSchema,
  sourceExpected: expectedDebtorSchema,
});
export type MergeDebtorsRequest = z.infer<typeof mergeDebtorsSchema>;
