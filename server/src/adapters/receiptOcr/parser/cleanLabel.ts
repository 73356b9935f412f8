const MAX_LABEL_LENGTH = 100;

const ARTICLE_NUMBER_PATTERN = /\d{6,}/g;
/** What remains of `(2 @ 3.50)` without its amount. */
const UNIT_PRICE_PATTERN = /\(\s*\d*\s*@\s*\)|@\s*$/g;
const EDGE_PUNCTUATION_PATTERN = /^[^\p{L}\d([#]+|[^\p{L}\d)\]%]+$/gu;
const SINGLE_QUANTITY_PATTERN = /^1(?: ?x)?[ .*]+(?=\p{L})/iu;

/** Makes a row's text fit to name an item. The result is empty if nothing legible remains. */
export function cleanLabel(label: string): string {
  return restoreLetters(label)
    .replace(ARTICLE_NUMBER_PATTERN, '')
    .replace(UNIT_PRICE_PATTERN, '')
    .replace(/\s+/g, ' ')
    .replace(EDGE_PUNCTUATION_PATTERN, '')
    .replace(SINGLE_QUANTITY_PATTERN, '')
    .slice(0, MAX_LABEL_LENGTH)
    .trim();
}

/** Inside a word, 0 and 1 are misread letters. */
function restoreLetters(label: string): string {
  return label
    .replace(/(?<=[A-Z])0(?=[A-Z])/g, 'O')
    .replace(/(?<=[A-Za-z])0(?=[a-z])/g, 'o')
    .replace(/(?<=[A-Za-z])1(?=[a-z])/g, 'l');
}
