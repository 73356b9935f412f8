import { MAX_RECEIPT_LABEL_LENGTH } from '@dueleaf/domain';

const ARTICLE_NUMBER_PATTERN = /\b[A-Z]?\d{6,}/g;
/** What remains of `(2 @ 3.50)` without its amount. */
const UNIT_PRICE_PATTERN = /\( ?(\d+) ?@[ )]*$/;
const EDGE_PUNCTUATION_PATTERN = /^[^\p{L}\d([#]+|[^\p{L}\d)\]%]+$/gu;
const QUANTITY_PATTERN = /^(\d{1,2})(?: ?x )?[ .*]*(?=\p{L}{3})/u;

/** Makes a row's text fit to name an item. The result is empty if nothing legible remains. */
export function cleanLabel(label: string): string {
  return restoreLetters(label)
    .replace(ARTICLE_NUMBER_PATTERN, '')
    .replace(UNIT_PRICE_PATTERN, '($1)')
    .replace(/\s+/g, ' ')
    .replace(EDGE_PUNCTUATION_PATTERN, '')
    .replace(QUANTITY_PATTERN, '$1 ')
    .replace(/^1 (?!\d)/, '')
    .slice(0, MAX_RECEIPT_LABEL_LENGTH)
    .trim();
}

/** Inside a word, 0 and 1 are misread letters. */
function restoreLetters(label: string): string {
  return label
    .replace(/(?<=[A-Z])0+(?=[A-Z])/g, (digits) => 'O'.repeat(digits.length))
    .replace(/(?<=[A-Za-z])[01]{1,2}(?=[a-z])|(?<=[A-Za-z][a-z])(?:0|11?)\b/g, (digits) =>
      digits.replaceAll('0', 'o').replaceAll('1', 'l'),
    );
}
