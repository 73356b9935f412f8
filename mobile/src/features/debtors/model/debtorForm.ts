import {
  type DebtorFields,
  debtorFieldsSchema,
  formatEmailAddress,
  formatPhoneNumber,
  normalizePhoneNumber,
} from '@dueleaf/domain';
import { formatIncompletePhoneNumber, isSupportedCountry } from 'libphonenumber-js/max';
import type { MaskArray } from 'react-native-mask-input';
import { z } from 'zod';

export type DebtorFormFields = Omit<DebtorFields, 'contactRef'>;

export interface DebtorFormValues extends DebtorFormFields {
  phone: string;
}

/** The server's schema, except that the phone number may be a national number of `regionCode`. */
export function createDebtorFormSchema(
  regionCode: string | null,
): z.ZodType<DebtorFormFields, DebtorFormValues> {
  const { name, email, language } = debtorFieldsSchema.shape;
  const phone = z
    .string()
    .trim()
    .refine((text) => text === '' || normalizePhoneNumber(text, regionCode) !== null)
    .transform((text) => normalizePhoneNumber(text, regionCode));

  return z.object({ name, email, phone, language });
}

export function createDebtorFormValues(fields: Partial<DebtorFormFields>): DebtorFormValues {
  return {
    name: fields.name ?? '',
    email: formatEmailAddress(fields.email ?? ''),
    phone: fields.phone ? formatPhoneNumber(fields.phone) : '',
    language: fields.language ?? null,
  };
}

/**
 * Returns a mask that groups the digits of `text`. It leaves `text` unchanged if it has other
 * characters or does not extend `previousText`, because regrouping moves the caret to the end.
 */
export function createPhoneMask(
  text: string,
  previousText: string,
  regionCode: string | null,
): MaskArray {
  if (!text.startsWith(previousText) || !/^\+?[\d ]*$/.test(text)) {
    return text.split('').map(() => /./);
  }
  const region = regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
  // Replace punctuation with spaces, because the mask would reinsert a deleted `)`.
  return formatIncompletePhoneNumber(text, region)
    .replace(/[^+\d]+/g, ' ')
    .trim()
    .split('')
    .map((character) => (character === ' ' ? character : /[+\d]/));
}
