import { normalizeCharacters } from '@dueleaf/domain';

const searchTextCache = new WeakMap<readonly object[], string[]>();

/** Normalizes all `texts` as one string, which is several times faster than a call for each. */
function normalizeTexts(texts: string[]): string[] {
  const lines = normalizeCharacters(texts.join('\n')).split('\n');
  // The lengths differ only if a text contains a line break itself.
  return lines.length === texts.length ? lines : texts.map(normalizeCharacters);
}

/**
 * Returns the items whose text contains every word of `query`. The texts are cached per `items`
 * array, so it must be immutable and always be searched with the same `getSearchText`.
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
  return items.filter((_item, index) => words.every((word) => texts[index]?.includes(word)));
}
