// Only the `max` metadata has the digit patterns that `isValid` and `getType` need.
import {
  type CountryCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type ValidatePhoneNumberLengthResult,
} from 'libphonenumber-js/max';

import { normalizeDigits } from '../text/normalizeDigits';

export const E164_PATTERN = /^\+[1-9]\d{6,14}$/;

/** Grouping characters, and the optional trunk prefix in `+44 (0)20 7946 0123`. */
const PHONE_FORMATTING_PATTERN = /\(0\)|[\s().\p{Pd}\p{Cf}]/gu;

/** Mexico retired its mobile and long-distance prefixes in 2019, and the metadata omits them. */
const RETIRED_PREFIX_PATTERN = /^\+52(?:1|01|044|045)(?=\d{10}$)/;

/** The usual prefix before a national number, by calling code, where it is not 0. */
const NATIONAL_PREFIXES: Record<string, string> = { 1: '1', 7: '8', 36: '06', 52: '1', 375: '80' };

export function removePhoneFormatting(text: string): string {
  return text.replace(PHONE_FORMATTING_PATTERN, '');
}

function findCountry(regionCode: string | null): CountryCode | undefined {
  const region = regionCode?.toUpperCase() ?? '';
  return isSupportedCountry(region) ? region : undefined;
}

/**
 * Converts typed or pasted `text` to E.164. A number without a calling code is read as a national
 * number of `regionCode` (ISO 3166-1). Returns null when its length is impossible in its country.
 */
export function normalizePhoneNumber(text: string, regionCode: string | null): string | null {
  const phoneNumber = parsePhoneNumberFromString(
    normalizeDigits(text.normalize('NFKC')),
    findCountry(regionCode),
  );
  if (phoneNumber && RETIRED_PREFIX_PATTERN.test(phoneNumber.number)) {
    return phoneNumber.number.replace(RETIRED_PREFIX_PATTERN, '+52');
  }
  return phoneNumber?.isPossible() && E164_PATTERN.test(phoneNumber.number)
    ? phoneNumber.number
    : null;
}

/** Returns why `normalizePhoneNumber` refuses `text`, or null if it accepts it. */
export function findPhoneNumberError(
  text: string,
  regionCode: string | null,
): ValidatePhoneNumberLengthResult | null {
  return normalizePhoneNumber(text, regionCode)
    ? null
    : (validatePhoneNumberLength(normalizeDigits(text), findCountry(regionCode)) ?? 'TOO_SHORT');
}

/** Converts `+8109055550142` to `+819055550142`. Returns an impossible number unchanged. */
export function removeTrunkPrefix(e164Number: string): string {
  return normalizePhoneNumber(e164Number, null) ?? e164Number;
}

/** The inverse of `removeTrunkPrefix`. Returns null if the country has no such prefix. */
export function addTrunkPrefix(e164Number: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(e164Number);
  if (!phoneNumber) {
    return null;
  }
  const { countryCallingCode, nationalNumber } = phoneNumber;
  const prefixedNumber = `+${countryCallingCode}${NATIONAL_PREFIXES[countryCallingCode] ?? '0'}${nationalNumber}`;
  return removeTrunkPrefix(prefixedNumber) === e164Number ? prefixedNumber : null;
}

/** Groups the digits of an E.164 number for display: `+44 20 7946 0123`. */
export function formatPhoneNumber(e164Number: string): string {
  return parsePhoneNumberFromString(e164Number)?.formatInternational() ?? e164Number;
}

/** Checks `e164Number` against its country's numbering plan, which may lack recent ranges. */
export function isValidPhoneNumber(e164Number: string): boolean {
  return parsePhoneNumberFromString(e164Number)?.isValid() ?? false;
}

/** Returns false where mobile and fixed-line numbers share their ranges, as in the US. */
export function isMobilePhoneNumber(e164Number: string): boolean {
  return parsePhoneNumberFromString(e164Number)?.getType() === 'MOBILE';
}
