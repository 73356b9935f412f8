interface Batch<Item, Result> {
  items: Item[];
  hasStarted: boolean;
  results: Promise<Result[]>;
}

/**
 * Returns a function that adds an item to a batch and resolves with the item's result. The batches
 * of one key run one at a time, and the items that arrive meanwhile form the next one.
 * `processItems` must return one result per item, in the same order.
 */
export function createBatchQueue<Item, Result>(
  processItems: (key: string, items: Item[]) => Promise<Result[]>,
  maxBatchSize: number,
): (key: string, item: Item) => Promise<Result> {
  const lastBatches = new Map<string, Batch<Item, Result>>();

  async function runBatch(key: string, batch: Batch<Item, Result>): Promise<Result[]> {
    batch.hasStarted = true;
    try {
      return await processItems(key, batch.items);
    } finally {
      if (lastBatches.get(key) === batch) {
        lastBatches.delete(key);
      }
    }
  }

  function getOpenBatch(key: string): Batch<Item, Result> {
    const lastBatch = lastBatches.get(key);
    if (lastBatch && !lastBatch.hasStarted && lastBatch.items.length < maxBatchSize) {
      return lastBatch;
    }
    const batch: Batch<Item, Result> = {
      items: [],
      hasStarted: false,
      results: Promise.allSettled([lastBatch?.results]).then(() => runBatch(key, batch)),
    };
    lastBatches.set(key, batch);
    return batch;
  }

  return async (key, item) => {
    const { items, results } = getOpenBatch(key);
    const index = items.length;
    items.push(item);
    return (await results)[index] as Result;
  };
}
