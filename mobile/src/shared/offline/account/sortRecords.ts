/** Returns a new array of `records`, newest first. */
export function sortByNewest<Item extends { id: string; createdAt: string }>(
  records: Record<string, Item> | Item[],
): Item[] {
  return Object.values(records).sort((left, right) => {
    if (left.createdAt === right.createdAt) {
      return left.id < right.id ? 1 : -1;
    }
    return left.createdAt < right.createdAt ? 1 : -1;
  });
}
