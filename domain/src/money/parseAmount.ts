import { type Currency, getMaxAmountMinor, getMinorDigits } from './currencies';
import { matchCurrencyMarker } from './currencyMarkers';
import { getDecimalSeparator } from './formatAmount';
import { normalizeDigits } from '../text/normalizeDigits';

export type AmountErrorReason =
  | 'empty'
  | 'not_a_number'
  | 'not_positive'
  | 'ambiguous_separator'
  | 'too_many_decimals'
  | 'currency_mismatch'
  | 'too_large';

export type AmountError =
  | { ok: false; reason: Exclude<AmountErrorReason, 'currency_mismatch'> }
  | { ok: false; reason: 'currency_mismatch'; typedCurrency: string };

type ParsedAmount = { ok: true; amountMinor: number } | AmountError;

const MAX_TEXT_LENGTH = 64;

/** The text before and after the number: `US$`, `Rs.`, `S/`, `Euro`. */
const CURRENCY_MARKER_PATTERN = /^[^\d.,/=+−–-][^\d,−–-]*|[^\d\s.,/=−–-]\D*$/g;
/** The point in `$.50` is a decimal separator, unlike the one in `Rs.50`. */
const SYMBOL_BEFORE_FRACTION_PATTERN = /^(\D*[\p{Sc} ]|[A-Z]{3})(\.\d)/u;

/** Matches the suffix of `50,-`, `50.–`, `50/-` and `50/=`, which all mean 50.00. */
const ZERO_FRACTION_SUFFIX_PATTERN = /(?:[.,]| ?\/)[-–=]+$/;
const MINUS_SIGN_PATTERN = /^[-−–] ?/;
const UNGROUPED_INTEGER_PATTERN = /^\d*$/;
/** Groups of three digits, or the Indian groups of two before the last group. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,'’ ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;
const SINGLE_SEPARATOR_PATTERN = /^[1-9]\d*([.,])\d{3}$/;
const DECIMAL_PATTERN = /^(.*)([.,])(\d*)$/;

/** Converts full-width forms, no-break spaces and other scripts' numerals to ASCII. */
export function normalizeAmountText(text: string): string {
  return normalizeDigits(text.normalize('NFKC'))
    .replace(/\u066B/g, '.')
    .replace(/\u066C/g, ' ')
    .replace(/\p{Cf}/gu, '')
    .trim();
}

function isInteger(text: string): boolean {
  return UNGROUPED_INTEGER_PATTERN.test(text) || GROUPED_INTEGER_PATTERN.test(text);
}

/** Returns the digits on each side of the decimal separator, or null for a malformed number. */
function splitDigits(
  numberText: string,
  minorDigits: number,
): { integer: string; fraction: string } | null {
  if (!/\d/.test(numberText)) {
    return null;
  }
  const hasThreeDecimals = minorDigits === 3 && SINGLE_SEPARATOR_PATTERN.test(numberText);
  if (isInteger(numberText) && !hasThreeDecimals) {
    return { integer: numberText.replace(/\D/g, ''), fraction: '' };
  }
  const [, integerText = '', separator, fraction = ''] = DECIMAL_PATTERN.exec(numberText) ?? [];
  if (!separator || integerText.includes(separator) || !isInteger(integerText)) {
    return null;
  }
  return { integer: integerText.replace(/\D/g, ''), fraction };
}

function hasAmbiguousSeparator(numberText: string, minorDigits: number, locale: string): boolean {
  const separator = SINGLE_SEPARATOR_PATTERN.exec(numberText)?.[1];
  if (!separator) {
    return false;
  }
  const isGrouping = isInteger(numberText) && separator !== getDecimalSeparator(locale);
  return minorDigits === 3 ? isGrouping : !isGrouping;
}

function parseNumber(numberText: string, currency: Currency, locale: string): ParsedAmount {
  const minorDigits = getMinorDigits(currency);
  if (hasAmbiguousSeparator(numberText, minorDigits, locale)) {
    return { ok: false, reason: 'ambiguous_separator' };
  }
  const digits = splitDigits(numberText, minorDigits);
  if (!digits) {
    return { ok: false, reason: 'not_a_number' };
  }

  const fraction = digits.fraction.replace(/0+$/, '');
  if (fraction.length > minorDigits) {
    return { ok: false, reason: 'too_many_decimals' };
  }

  const amountMinor = Number(digits.integer + fraction.padEnd(minorDigits, '0'));
  if (amountMinor === 0) {
    return { ok: false, reason: 'not_positive' };
  }
  if (amountMinor > getMaxAmountMinor(currency)) {
    return { ok: false, reason: 'too_large' };
  }
  return { ok: true, amountMinor };
}

/**
 * Parses typed or pasted `text` into minor units of `currency`. A comma or a point may be the
 * decimal separator. A single separator before exactly three digits is grouping, unless it is the
 * decimal separator of `locale` or follows more than three digits: then the input is ambiguous.
 * In a three-decimal currency that input is a decimal, and the grouping is ambiguous instead.
 */
export function parseAmount(text: string, currency: Currency, locale: string): ParsedAmount {
  const normalizedText = normalizeAmountText(text);
  if (normalizedText === '') {
    return { ok: false, reason: 'empty' };
  }
  if (normalizedText.length > MAX_TEXT_LENGTH) {
    return { ok: false, reason: 'not_a_number' };
  }

  const unsignedText = normalizedText
    .replace(MINUS_SIGN_PATTERN, '')
    .replace(SYMBOL_BEFORE_FRACTION_PATTERN, '$1 0$2');
  for (const marker of unsignedText.match(CURRENCY_MARKER_PATTERN) ?? []) {
    const result = matchCurrencyMarker(marker, currency, locale);
    if (result === 'mismatch') {
      return { ok: false, reason: 'currency_mismatch', typedCurrency: marker.trim() };
    }
    if (result === 'unknown') {
      return { ok: false, reason: 'not_a_number' };
    }
  }

  const numberText = unsignedText.replace(CURRENCY_MARKER_PATTERN, '').trim();
  if (MINUS_SIGN_PATTERN.test(normalizedText) || MINUS_SIGN_PATTERN.test(numberText)) {
    return { ok: false, reason: 'not_positive' };
  }
  return parseNumber(numberText.replace(ZERO_FRACTION_SUFFIX_PATTERN, ''), currency, locale);
}
