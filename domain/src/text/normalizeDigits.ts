const DIGIT_PATTERN = /\p{Nd}/u;

/** Unicode encodes each script's digits consecutively from zero, and some ranges are adjacent. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return offset % 10;
}

/** Converts the decimal digits of every script to ASCII: `१२५` becomes `125`. */
export function normalizeDigits(text: string): string {
  return Array.from(text, (character) =>
    DIGIT_PATTERN.test(character) ? getDigitValue(character) : character,
  ).join('');
}
