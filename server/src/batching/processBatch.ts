/**
 * Passes all `items` to `processItems`, which must be atomic. If it fails, each item is passed again
 * alone, so that one item cannot fail the others. `onError` receives the failures that remain.
 */
export async function processBatch<Item>(
  items: Item[],
  processItems: (items: Item[]) => Promise<void>,
  onError: (error: unknown, item: Item) => void,
): Promise<void> {
  if (items.length > 1) {
    try {
      return await processItems(items);
    } catch {
      // The item that caused the error causes it again below.
    }
  }
  for (const item of items) {
    await processItems([item]).catch((error: unknown) => onError(error, item));
  }
}
