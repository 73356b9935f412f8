import { normalizeSearchText } from '@dueleaf/domain';
import getEditDistance from 'leven';

import { UNAMBIGUOUS_CODES } from './currencyCodes';
import { type Keywords, UNIT_WORDS } from './keywords';

const MAX_PHRASE_WORD_COUNT = 3;
const MIN_LENGTH_FOR_ONE_ERROR = 5;
const MIN_LENGTH_FOR_TWO_ERRORS = 10;

/** Returns true if `label` matches a keyword, ignoring spaces and allowing for misread letters. */
export function matchesKeywords(label: string, { phrases, labels }: Keywords): boolean {
  const words = getWords(label);
  const joinedWords = words.join('');
  const wordSequences = [joinedWords, ...getWordSequences(words)];
  return (
    labels.some((keyword) => isSimilar(joinedWords, keyword)) ||
    phrases.some((keyword) => wordSequences.some((sequence) => isSimilar(sequence, keyword)))
  );
}

/** Returns false if `label` contains only numbers, units and a one-letter code. */
export function containsName(label: string): boolean {
  return /..|\p{Script=Han}/u.test(getWords(label).join(''));
}

/** Returns the lowercase words of `label`, without numbers, currencies and units. */
export function getWords(label: string): string[] {
  const text = normalizeSearchText(label)
    .replace(/(?<=[a-z])0(?!\d)/g, 'o')
    .replace(/(?<=[a-z])1(?=[a-z])/g, 'l')
    .replace(/tota[l1]|[合小总][計计]|税/g, ' $& ');
  const words = text.match(/\p{L}+/gu) ?? [];
  return words.filter(
    (word) => !UNIT_WORDS.includes(word) && !UNAMBIGUOUS_CODES.includes(word.toUpperCase()),
  );
}

function getWordSequences(words: readonly string[]): string[] {
  return words.flatMap((_, startIndex) =>
    Array.from({ length: MAX_PHRASE_WORD_COUNT }, (_, offset) =>
      words.slice(startIndex, startIndex + offset + 1).join(''),
    ),
  );
}

function isSimilar(text: string, keyword: string): boolean {
  if (keyword.length < MIN_LENGTH_FOR_ONE_ERROR) {
    return text === keyword;
  }
  const maxErrorCount = keyword.length < MIN_LENGTH_FOR_TWO_ERRORS ? 1 : 2;
  return (
    Math.abs(text.length - keyword.length) <= maxErrorCount &&
    getEditDistance(text, keyword) <= maxErrorCount
  );
}
