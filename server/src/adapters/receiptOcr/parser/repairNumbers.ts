const DIGIT_BY_LETTER: Record<string, string> = { O: '0', D: '0', I: '1', L: '1', S: '5', B: '8' };

const SPACED_SEPARATOR_PATTERN = /(?<=^|[\d$]) ?([.,]) ?(?=\d{2,3}(?![.,]?\d))/g;
const SPACED_FRACTION_PATTERN = /(?<=\d[.,]\d) (?=\d$)/;
/** A unit price and a line total without a space between them. */
const JOINED_AMOUNTS_PATTERN = /\d([.,])\d\d(?=\d{2,}\1\d\d\b)/g;
/** The last character is never `l` or `I`, because `0,5l` is a volume. */
const MISREAD_AMOUNT_PATTERN = /(?:\d|\b[OD])[\dOoDIlSB]*[.,][\dOoDIlSB][\dOoDSB]\b/g;

/** Corrects common OCR errors in the numbers of `text`: `7. 40` and `7.4O` become `7.40`. */
export function repairNumbers(text: string): string {
  return text
    .replace(SPACED_SEPARATOR_PATTERN, '$1')
    .replace(SPACED_FRACTION_PATTERN, '')
    .replace(JOINED_AMOUNTS_PATTERN, '$& ')
    .replace(MISREAD_AMOUNT_PATTERN, (token) =>
      /\d/.test(token) ? replaceMisreadLetters(token) : token,
    );
}

function replaceMisreadLetters(token: string): string {
  return token.toUpperCase().replace(/[A-Z]/g, (letter) => DIGIT_BY_LETTER[letter] ?? letter);
}

/** Removes the first digit of `amountMinor`, to correct a currency symbol misread as a digit. */
export function removeFirstDigit(amountMinor: number): number {
  return Math.sign(amountMinor) * Number(String(Math.abs(amountMinor)).slice(1));
}
