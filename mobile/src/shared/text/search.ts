import { normalizeCharacters, normalizeDigits, removePhoneFormatting } from '@dueleaf/domain';

/** Returns the digits of a phone number `query` without its leading `+` or zeros. */
function findPhoneDigits(query: string): string | undefined {
  return /^(?=.{3})\+?0*(\d+)$/.exec(removePhoneFormatting(normalizeDigits(query)))?.[1];
}

const searchTextCache = new WeakMap<readonly object[], string[]>();

/** Normalizes all `texts` as one string, which is several times faster than a call for each. */
function normalizeTexts(texts: string[]): string[] {
  const lines = normalizeCharacters(texts.join('\n')).split('\n');
  // The lengths differ only if a text contains a line break itself.
  return lines.length === texts.length ? lines : texts.map(normalizeCharacters);
}

/**
 * Returns the items whose text contains every word of `query`, or its phone number in any notation.
 * The texts are cached per `items` array, so it must be immutable and always be searched with the
 * same `getSearchText`.
 */
export function filterBySearch<Item extends object>(
  items: readonly Item[],
  query: string,
  getSearchText: (item: Item) => string,
): readonly Item[] {
  const words = normalizeCharacters(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return items;
  }

  const texts = searchTextCache.get(items) ?? normalizeTexts(items.map(getSearchText));
  searchTextCache.set(items, texts);
  const phoneDigits = findPhoneDigits(query);
  return items.filter((_item, index) => {
    const text = texts[index] ?? '';
    const hasPhoneNumber =
      phoneDigits !== undefined && removePhoneFormatting(text).includes(phoneDigits);
    return hasPhoneNumber || words.every((word) => text.includes(word));
  });
}
