/** Returns the records of `table`, newest first. */
export function sortByNewest<Item extends { id: string; createdAt: string }>(
  table: Record<string, Item>,
): Item[] {
  return Object.values(table).sort((left, right) => {
    if (left.createdAt === right.createdAt) {
      return left.id < right.id ? 1 : -1;
    }
    return left.createdAt < right.createdAt ? 1 : -1;
  });
}
