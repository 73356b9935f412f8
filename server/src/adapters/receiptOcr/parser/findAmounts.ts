export type AmountFormat = {
  minorDigits: number;
  /** False for yen, and for any receipt that prints whole units only. */
  hasDecimals: boolean;
};

export type AmountMatch = { amountMinor: number; startIndex: number; endIndex: number };

const SYMBOL = String.raw`(?:[$¥£]|RM|EUR)`;
/** A hyphen between a name and a price is no sign, unless it touches the price. */
const PREFIX = String.raw`(?<prefix>(?<![\w-])-(?: ?${SYMBOL} ?)?|\(${SYMBOL}?|${SYMBOL} ?)?`;
const SUFFIX = String.raw`(?<suffix>-(?!-)|\))?`;
/** Rejects the start of a date, a time, a percentage or a measure. */
const END = String.raw`(?!\d|[.,/:-]\d| ?%| ?(?:kg|lb|oz|[cm]?l|ltr)\b)`;

const DECIMAL_PATTERN = new RegExp(
  String.raw`${PREFIX}(?<!\d[.,/]?)(?<whole>\d{1,3}(?:,\d\d)*(?:[.,']\d{3})+|\d{1,7}|(?<![a-z.]))` +
    String.raw`[.,](?<fraction>\d\d)${END}${SUFFIX}`,
  'gi',
);
/** Any number resembles a whole amount, so it must end its row, apart from a unit or tax code. */
const WHOLE_PATTERN = new RegExp(
  String.raw`${PREFIX}(?<!\d[.,/:-]?|# ?)(?<whole>\d{1,3}(?:[.,']\d{3})+|[1-9]\d{0,6}|0)` +
    String.raw`(?:[.,](?:00|-+))?${END}(?=\W*\p{L}{0,3}\W*$)`,
  'giu',
);
/** A separator that was lost or misread, or a numeric tax code joined to the fraction. */
const DAMAGED_PATTERN = new RegExp(
  String.raw`${PREFIX}(?<![\d#]|\d[.,/:-])(?<whole>\d{1,4})(?:[ :;'-]?|[.,])(?<fraction>\d\d)` +
    String.raw`(?:(?<=[.,]\d\d)\d\d?)?(?: [A-Z]{1,2})?$`,
  'g',
);

const DIGIT_BY_LETTER: Record<string, string> = { O: '0', D: '0', I: '1', L: '1', S: '5', B: '8' };

/** Undoes the usual recognition errors in numbers: `4. 9O` becomes `4.90`. */
export function repairNumbers(text: string): string {
  return text
    .replace(/(?<=\d) ?([.,]) ?(?=\d{2,3}(?![.,]?\d))/g, '$1')
    .replace(/(?<=\d[.,]\d) (?=\d$)/, '')
    .replace(/(?<![a-z])[\dOD][\dOoDIlSB]*[.,][\dOoDIlSB]{2}(?![A-Za-z\d])/g, (token) =>
      /\d/.test(token) && !/[.,]\d[lI]$/.test(token) ? replaceLetters(token) : token,
    );
}

function replaceLetters(token: string): string {
  return token.toUpperCase().replace(/[A-Z]/g, (letter) => DIGIT_BY_LETTER[letter] ?? letter);
}

/** Finds the amounts in a row's text, from left to right. */
export function findAmounts(text: string, format: AmountFormat): AmountMatch[] {
  return matchAmounts(text, format.hasDecimals ? DECIMAL_PATTERN : WHOLE_PATTERN, format);
}

/** Finds digits at the end of a row that may be an amount, such as `56 58` or `132-25`. */
export function findDamagedAmount(text: string, format: AmountFormat): AmountMatch | undefined {
  return format.hasDecimals ? matchAmounts(text, DAMAGED_PATTERN, format)[0] : undefined;
}

function matchAmounts(text: string, pattern: RegExp, format: AmountFormat): AmountMatch[] {
  return [...text.matchAll(pattern)].map((match) => {
    const { prefix = '', whole = '', fraction = '', suffix = '' } = match.groups ?? {};
    const magnitude =
      Number(whole.replace(/\D/g, '')) * 10 ** format.minorDigits + Number(fraction);
    const isNegative = /-|\(.*\)/.test(prefix + suffix);
    return {
      amountMinor: isNegative ? -magnitude : magnitude,
      startIndex: match.index,
      endIndex: match.index + match[0].length,
    };
  });
}
