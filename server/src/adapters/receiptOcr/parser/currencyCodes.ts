import { CURRENCIES, type Currency } from '@dueleaf/domain';

/** Codes that are also words in item names, such as "CUP" and "PEN". */
// prettier-ignore
const AMBIGUOUS_CODES: readonly Currency[] = [
  'ALL', 'AMD', 'BAM', 'BOB', 'COP', 'CUP', 'DOP', 'GEL', 'KGS',
  'MAD', 'MOP', 'PEN', 'RUB', 'SOS', 'TOP',
];

export const UNAMBIGUOUS_CODES: readonly string[] = CURRENCIES.filter(
  (code) => !AMBIGUOUS_CODES.includes(code),
);

/** Removes an ambiguous code from `text` only if it is the receipt's own `currency`. */
export function removeAmbiguousCode(text: string, currency: Currency): string {
  return AMBIGUOUS_CODES.includes(currency)
    ? text.replace(new RegExp(`\\b${currency}(?![a-z])`, 'gi'), '').trim()
    : text;
}
