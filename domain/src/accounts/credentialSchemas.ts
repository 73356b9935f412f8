import { z } from 'zod';

import { passwordSchema, profileSchema, signInSchema } from './userSchemas';
import { emailSchema } from '../text/textSchemas';

export const EMAIL_CODE_LENGTH = 6;

/** Accepts the spaces and dashes with which people type or paste a code. */
const emailCodeSchema = z
  .string()
  .overwrite((text) => text.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}]/gu, ''))
  .regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`), `must have ${EMAIL_CODE_LENGTH} digits`);

/** The body of `POST /auth/email/reset` and `POST /me/email`. */
export const emailRequestSchema = z.object({ email: emailSchema });

export const verifyEmailSchema = z.object({ code: emailCodeSchema });

export const confirmResetSchema = z.object({
  email: emailSchema,
  code: emailCodeSchema,
  password: passwordSchema,
});
export type ConfirmResetRequest = z.infer<typeof confirmResetSchema>;

export const changePasswordSchema = z.object({
  currentPassword: signInSchema.shape.password,
  newPassword: passwordSchema,
});
export type ChangePasswordRequest = z.infer<typeof changePasswordSchema>;

const providerTokenSchema = z.string().min(1).max(8192);

/** The profile fields apply only when the sign-in creates an account. */
export const googleSignInSchema = profileSchema.partial().extend({ idToken: providerTokenSchema });

/** A classic access token, or the OpenID Connect token of Limited Login. */
export const facebookSignInSchema = z.union([
  profileSchema.partial().extend({ accessToken: providerTokenSchema }),
  profileSchema
    .partial()
    .extend({ idToken: providerTokenSchema, nonce: z.string().min(1).max(255) }),
]);

/** The response of `GET /me/email`. */
export const pendingEmailSchema = z.object({
  pendingEmail: z.string().nullable().describe('Null if no verification code can be redeemed'),
});
export type PendingEmail = z.infer<typeof pendingEmailSchema>;

/** The response of `GET /auth/accounts/:id`. */
export const accountExistenceSchema = z.object({ exists: z.boolean() });
export type AccountExistence = z.infer<typeof accountExistenceSchema>;
