/** Returns a new array in the code unit order of each item's key. */
export function sortByKey<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ item }) => item);
}
