import { z } from 'zod';

import { instantSchema } from '../dates/calendarDate';
import { currencySchema } from '../money/currencies';
import { notificationTypeSchema } from '../notifications/notificationSchemas';
import { paymentMethodsSchema } from '../payments/paymentMethodSchemas';
import { planSchema } from '../plans/planLimits';
import { createExpectedSchema } from '../rules/expectedValues';
import { allowBlank, emailSchema, idSchema, singleLineTextSchema } from '../text/textSchemas';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

/** The fields that the lender sets. */
export const profileSchema = z.object({
  displayName: singleLineTextSchema.min(1).max(80),
  homeCurrency: currencySchema,
  timeZone: singleLineTextSchema.min(1).max(64).describe('An IANA time zone name'),
  locale: z
    .string()
    .regex(
      /^[a-z]{2,3}(-[A-Z][a-z]{3})?(-([A-Z]{2}|\d{3}))?$/,
      'must be a BCP 47 tag without extensions, such as en-US',
    ),
});
export type Profile = z.infer<typeof profileSchema>;

export const signUpSchema = profileSchema
  .partial({ homeCurrency: true, timeZone: true, locale: true })
  .extend({ email: emailSchema, password: passwordSchema });
export type SignUpRequest = z.infer<typeof signUpSchema>;

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});
export type SignInRequest = z.infer<typeof signInSchema>;

const userFieldsSchema = profileSchema
  .extend({
    paymentMethods: paymentMethodsSchema,
    pushToken: allowBlank(singleLineTextSchema.max(1024)),
    notificationSettings: z.partialRecord(notificationTypeSchema, z.boolean()),
    alertEmailsEnabled: z.boolean(),
  })
  .partial();
export type UserFields = z.infer<typeof userFieldsSchema>;

export const updateUserSchema = userFieldsSchema.extend({
  expected: createExpectedSchema(profileSchema),
});
export type UpdateUserRequest = z.infer<typeof updateUserSchema>;

export const userSchema = profileSchema.extend({
  id: idSchema,
  authUid: z.string(),
  email: z.string().nullable(),
  emailVerified: z.boolean(),
  hasPassword: z.boolean(),
  plan: planSchema,
  paymentMethods: paymentMethodsSchema,
  pushToken: z.string().nullable(),
  notificationSettings: z.record(notificationTypeSchema, z.boolean()),
  alertEmailsEnabled: z
    .boolean()
    .optional()
    .describe('Whether alerts that no device fetches are emailed. The default is true.'),
  utcOffsetMinutes: z.int().describe('The current offset of timeZone, positive east of UTC'),
  utcOffsetPeriods: z
    .array(z.object({ endsAt: instantSchema, utcOffsetMinutes: z.int() }))
    .optional()
    .describe('The offsets of timeZone from createdAt until over a year from now, oldest first'),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
