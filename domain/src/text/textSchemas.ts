import { z } from 'zod';

import { MAX_EMAIL_LENGTH, normalizeEmailAddress } from './emailAddress';

/** PostgreSQL cannot store NUL, and UTF-8 cannot encode an unpaired surrogate. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}]/u;

const storableTextSchema = z
  .string()
  .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), {
    error: 'must not contain a NUL character or an unpaired surrogate',
  })
  .normalize('NFC');

/** Trimmed text in which each run of whitespace or control characters becomes one space. */
export const singleLineTextSchema = storableTextSchema
  .overwrite((text) => text.replace(/[\s\p{Cc}]+/gu, ' '))
  .overwrite((text) => (VISIBLE_CHARACTER_PATTERN.test(text) ? text : ''))
  .trim();

/** Trimmed text with LF line endings. */
export const multilineTextSchema = storableTextSchema
  .overwrite((text) => text.replace(/\r\n?/g, '\n'))
  .trim();

/** Unlike zod's default, it accepts "&" and a Punycode top-level domain. */
const EMAIL_PATTERN = /^[\w'+&-]+(\.[\w'+&-]+)*@([a-z\d][a-z\d-]*\.)+([a-z]{2,}|xn--[a-z\d-]+)$/;

export const emailSchema = z
  .string()
  .overwrite(normalizeEmailAddress)
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email({ pattern: EMAIL_PATTERN }));

/** Lowercase, as PostgreSQL returns it, so that ids can be compared as strings. */
export const idSchema = z.uuid().toLowerCase();

/** Extends `schema` to accept null and blank text, both of which are parsed as null. */
export function allowBlank(
  schema: z.ZodType<string, string>,
): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((text) => (text?.trim() ? text : null))
    .pipe(schema.nullable());
}
