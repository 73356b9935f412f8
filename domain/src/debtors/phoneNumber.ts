// Only the `max` metadata has the digit patterns that `isValid` and `getType` need.
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';

/**
 * Converts typed or pasted `text` to E.164. A number without a calling code is read as a national
 * number of `regionCode` (ISO 3166-1). Returns null when its length is impossible in its country.
 */
export function normalizePhoneNumber(text: string, regionCode: string | null): string | null {
  const region = regionCode?.toUpperCase() ?? '';
  const phoneNumber = parsePhoneNumberFromString(
    text.normalize('NFKC'),
    isSupportedCountry(region) ? region : undefined,
  );
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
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
