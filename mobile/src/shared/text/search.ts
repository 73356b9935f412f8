import { normalizeSearchText } from '@dueleaf/domain';

const searchTextCache = new WeakMap<object, string>();

/**
 * Returns the items whose text contains every word of `query`. Each item's text is cached, so the
 * items must be immutable and each must always be searched with the same `getSearchText`.
 */
export function filterBySearch<Item extends object>(
  items: readonly Item[],
  query: string,
  getSearchText: (item: Item) => string,
): readonly Item[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return items;
  }

  return items.filter((item) => {
    const text = searchTextCache.get(item) ?? normalizeSearchText(getSearchText(item));
    searchTextCache.set(item, text);
    return words.every((word) => text.includes(word));
  });
}
