import { type Currency, getMinorDigits } from '@dueleaf/domain';

import { UNAMBIGUOUS_CODES } from './currencyCodes';

export type AmountFormat = {
  minorDigits: number;
  /** Whether `1.250` has a fraction, and not a thousands separator. */
  allowsThreeDecimals: boolean;
  /** Whether `350` is an amount. */
  allowsIntegerAmounts: boolean;
  /** Whether `1 200` is one amount, and not a quantity and a price. */
  allowsSpaceGrouping: boolean;
};

export type AmountMatch = { amountMinor: number; startIndex: number; endIndex: number };

const SYMBOL_PATTERN = String.raw`(?:[$¥£]|\b(?:RM|${UNAMBIGUOUS_CODES.join('|')}))`;
/**
 * Matches a minus sign (not a hyphen after a word), an opening parenthesis or a currency symbol.
 */
const PREFIX_PATTERN = String.raw`(?<prefix>(?<![\w-])-(?: ?${SYMBOL_PATTERN} ?)?|\(${SYMBOL_PATTERN}?|${SYMBOL_PATTERN} ?-?)?`;
const SUFFIX_PATTERN = String.raw`(?<suffix>-(?!-)|\))?`;
/** Rejects the start of a longer number, a date, a time, a percentage or a measure. */
const END_LOOKAHEAD = String.raw`(?!\d|[.,/:-]\d| ?%| ?(?:kg|lb|oz|ltr)\b|l\b)`;

/**
 * Matches an amount with a missing or misread separator (`41 30`), with a tax code after the
 * fraction (`41.3019`), or without an integer part directly after a letter (`F.45`).
 */
const MALFORMED_AMOUNT_PATTERN =
  String.raw`${PREFIX_PATTERN}(?<![\d#]|\d[.,/:-])(?<integerPart>\d{1,4}|(?<=[a-z])(?=\.))[ .,:;'-]?(?<fraction>\d\d)` +
  String.raw`(?:(?<=[.,]\d\d)\d\d?)?(?: [a-z]{1,2})?$`;

/** Returns the formats in which `texts` may print amounts, the most likely first. */
export function getAmountFormats(texts: readonly string[], currency: Currency): AmountFormat[] {
  const minorDigits = getMinorDigits(currency);
  // IQD has three minor digits in ISO 4217, but prices are in whole dinars.
  const allowsThreeDecimals = minorDigits === 3 && currency !== 'IQD';
  const hasSpaceGrouping = texts.some((text) => /^\d{1,2} \d{3},\d\d/.test(text));
  const formats = [false, true].flatMap((allowsIntegerAmounts) =>
    [hasSpaceGrouping, !hasSpaceGrouping].map((allowsSpaceGrouping) => ({
      minorDigits,
      allowsThreeDecimals,
      allowsIntegerAmounts,
      allowsSpaceGrouping,
    })),
  );
  return formats.filter(
    (format) =>
      format.allowsIntegerAmounts || texts.some((text) => findAmounts(text, format).length > 0),
  );
}

/** Finds the amounts in a row's text, from left to right. */
export function findAmounts(text: string, format: AmountFormat): AmountMatch[] {
  const decimalAmounts =
    format.minorDigits > 0 ? matchAmounts(text, getDecimalAmountPattern(format), format) : [];
  return decimalAmounts.length === 0 && format.allowsIntegerAmounts
    ? matchAmounts(text, getIntegerAmountPattern(format), format)
    : decimalAmounts;
}

/** Returns at most one match: digits at the end of `text` such as `41 30` or `41-30`. */
export function findMalformedAmount(text: string, format: AmountFormat): AmountMatch[] {
  return format.allowsIntegerAmounts || format.allowsThreeDecimals
    ? []
    : matchAmounts(text, MALFORMED_AMOUNT_PATTERN, format);
}

/** The pattern also matches `.50`, unless a letter or another point precedes it. */
function getDecimalAmountPattern(format: AmountFormat): string {
  const integerPart = String.raw`(?<integerPart>${getGroupedDigitsPattern(format)}|(?<![a-z.]))`;
  const fraction = String.raw`(?<fraction>\d{2,${format.allowsThreeDecimals ? 3 : 2}})`;
  return String.raw`${PREFIX_PATTERN}(?<!\d[.,/]?)${integerPart}[.,]${fraction}${END_LOOKAHEAD}${SUFFIX_PATTERN}`;
}

/**
 * The pattern matches an integer only at the end of the text, or before a final unit or tax code.
 */
function getIntegerAmountPattern(format: AmountFormat): string {
  // In a zero-decimal currency, a single digit without `¥` is a quantity and not an amount.
  const quantityLookahead = format.minorDigits === 0 ? String.raw`(?!(?<!¥)\d(?![\d.,]| \d))` : '';
  const integerPart = String.raw`(?!0\d)${quantityLookahead}(?<integerPart>${getGroupedDigitsPattern(format)})(?:[.,]00)?`;
  return String.raw`${PREFIX_PATTERN}(?<!\d[.,/:-]?|# ?)${integerPart}${END_LOOKAHEAD}(?=\W*[a-z]{0,3}\W*$)`;
}

/** Matches `1234`, `1,234`, `1.234`, `1'234` and the Indian `1,23,456`. */
function getGroupedDigitsPattern({ allowsSpaceGrouping }: AmountFormat): string {
  const separator = allowsSpaceGrouping ? "[.,' ]" : "[.,']";
  return String.raw`\d{1,3}(?:,\d\d)*(?:${separator}\d{3})+|\d{1,8}`;
}

function matchAmounts(text: string, pattern: string, format: AmountFormat): AmountMatch[] {
  return [...text.matchAll(new RegExp(pattern, 'gi'))].map((match) => {
    const { prefix = '', integerPart = '', fraction = '', suffix = '' } = match.groups ?? {};
    const integerPartMinor = Number(integerPart.replace(/\D/g, '')) * 10 ** format.minorDigits;
    const sign = /-|\(.*\)/.test(prefix + suffix) ? -1 : 1;
    return {
      amountMinor: sign * (integerPartMinor + Number(fraction.padEnd(format.minorDigits, '0'))),
      startIndex: match.index,
      endIndex: match.index + match[0].length,
    };
  });
}
