const ARTICLE_NUMBER_PATTERN = /\b[A-Z]?\d{6,}/g;
/** Matches `(2 @`, the remainder of `(2 @ 3.50)` after its amount is removed. */
const UNIT_PRICE_PATTERN = /\( ?(\d+) ?@[ )]*$/;
const EDGE_PUNCTUATION_PATTERN = /^[^\p{L}\d([#]+|[^\p{L}\d)\]%]+$/gu;
const QUANTITY_PATTERN = /^(\d{1,2})(?: ?x )?[ .*]*(?=\p{L}{3})/u;

/** Converts `label` to an item name. Returns an empty string if it has no letters or digits. */
export function cleanLabel(label: string): string {
  return replaceMisreadDigits(label)
    .replace(ARTICLE_NUMBER_PATTERN, '')
    .replace(UNIT_PRICE_PATTERN, '($1)')
    .replace(/\s+/g, ' ')
    .replace(EDGE_PUNCTUATION_PATTERN, '')
    .replace(QUANTITY_PATTERN, '$1 ')
    .replace(/^1 (?!\d)/, '')
    .trim();
}

/** Replaces the digits 0 and 1 inside a word with the letters o and l. */
function replaceMisreadDigits(label: string): string {
  return label
    .replace(/(?<=[A-Z])0+(?=[A-Z])/g, (digits) => 'O'.repeat(digits.length))
    .replace(/(?<=[A-Za-z])[01]{1,2}(?=[a-z])|(?<=[A-Za-z][a-z])(?:0|11?)\b/g, (digits) =>
      digits.replaceAll('0', 'o').replaceAll('1', 'l'),
    );
}
