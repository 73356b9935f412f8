import { CURRENCIES } from '@dueleaf/domain';

export type AmountFormat = {
  minorDigits: number;
  /** Whether `350` is an amount. */
  allowsWholeAmounts: boolean;
  /** Whether `1 200` is one amount, and not a quantity and a price. */
  allowsSpaceGrouping: boolean;
};

export type AmountMatch = { amountMinor: number; startIndex: number; endIndex: number };

const SYMBOL = String.raw`(?:[$¥£]|\b(?:RM|${CURRENCIES.join('|')}))`;
/** A minus sign that is no hyphen, an opening parenthesis, or only a currency symbol. */
const PREFIX = String.raw`(?<prefix>(?<![\w-])-(?: ?${SYMBOL} ?)?|\(${SYMBOL}?|${SYMBOL} ?-?)?`;
const SUFFIX = String.raw`(?<suffix>-(?!-)|\))?`;
/** Rejects the start of a longer number, a date, a time, a percentage or a measure. */
const END = String.raw`(?!\d|[.,/:-]\d| ?%| ?(?:kg|lb|oz|ltr)\b|l\b)`;

/** A separator that was lost or misread, or a numeric tax code joined to the fraction. */
const DAMAGED_PATTERN =
  String.raw`${PREFIX}(?<![\d#]|\d[.,/:-])(?<whole>\d{1,4})[ .,:;'-]?(?<fraction>\d\d)` +
  String.raw`(?:(?<=[.,]\d\d)\d\d?)?(?: [a-z]{1,2})?$`;

/** Returns the formats in which `texts` may print amounts, the most likely first. */
export function getAmountFormats(texts: readonly string[], minorDigits: number): AmountFormat[] {
  const hasSpaceGrouping = texts.some((text) => /^\d{1,2} \d{3},\d\d/.test(text));
  const formats = [false, true].flatMap((allowsWholeAmounts) =>
    [hasSpaceGrouping, !hasSpaceGrouping].map((allowsSpaceGrouping) => ({
      minorDigits,
      allowsWholeAmounts,
      allowsSpaceGrouping,
    })),
  );
  return formats.filter(
    (format) =>
      format.allowsWholeAmounts || texts.some((text) => findAmounts(text, format).length > 0),
  );
}

/** Finds the amounts in a row's text, from left to right. */
export function findAmounts(text: string, format: AmountFormat): AmountMatch[] {
  const decimalAmounts =
    format.minorDigits > 0 ? matchAmounts(text, getDecimalPattern(format), format) : [];
  return decimalAmounts.length === 0 && format.allowsWholeAmounts
    ? matchAmounts(text, getWholePattern(format), format)
    : decimalAmounts;
}

/** Finds at most one group of digits that ends a row and may be an amount: `41 30`, `41-30`. */
export function findDamagedAmount(text: string, format: AmountFormat): AmountMatch[] {
  return format.allowsWholeAmounts ? [] : matchAmounts(text, DAMAGED_PATTERN, format);
}

/** Also matches `.50`, unless the point belongs to the label. */
function getDecimalPattern(format: AmountFormat): string {
  const whole = String.raw`(?<whole>${getIntegerPattern(format)}|(?<![a-z.]))`;
  return String.raw`${PREFIX}(?<!\d[.,/]?)${whole}[.,](?<fraction>\d\d)${END}${SUFFIX}`;
}

/** Any number resembles a whole amount, so it must end its row, apart from a unit or tax code. */
function getWholePattern(format: AmountFormat): string {
  // A single digit without a symbol is a count, because nothing costs so few yen or won.
  const notCount = format.minorDigits === 0 ? String.raw`(?!(?<!¥)\d(?![\d.,]| \d))` : '';
  const whole = String.raw`(?!0\d)${notCount}(?<whole>${getIntegerPattern(format)})(?:[.,]00)?`;
  return String.raw`${PREFIX}(?<!\d[.,/:-]?|# ?)${whole}${END}(?=\W*[a-z]{0,3}\W*$)`;
}

/** Matches `1234`, `1,234`, `1.234`, `1'234` and the Indian `1,23,456`. */
function getIntegerPattern({ allowsSpaceGrouping }: AmountFormat): string {
  const separator = allowsSpaceGrouping ? "[.,' ]" : "[.,']";
  return String.raw`\d{1,3}(?:,\d\d)*(?:${separator}\d{3})+|\d{1,8}`;
}

function matchAmounts(text: string, pattern: string, format: AmountFormat): AmountMatch[] {
  return [...text.matchAll(new RegExp(pattern, 'gi'))].map((match) => {
    const { prefix = '', whole = '', fraction = '', suffix = '' } = match.groups ?? {};
    const wholeMinor = Number(whole.replace(/\D/g, '')) * 10 ** format.minorDigits;
    const sign = /-|\(.*\)/.test(prefix + suffix) ? -1 : 1;
    return {
      amountMinor: sign * (wholeMinor + Number(fraction)),
      startIndex: match.index,
      endIndex: match.index + match[0].length,
    };
  });
}
