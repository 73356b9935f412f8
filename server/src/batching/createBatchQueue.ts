interface Batch<Item, Result> {
  items: Item[];
  hasStarted: boolean;
  result: Promise<Result>;
}

/**
 * Returns a function that adds an item to a batch and resolves with that batch's result. The batches
 * of one key run one at a time, and the items that arrive meanwhile form the next one.
 */
export function createBatchQueue<Item, Result>(
  processItems: (key: string, items: Item[]) => Promise<Result>,
  maxBatchSize: number,
): (key: string, item: Item) => Promise<Result> {
  const lastBatches = new Map<string, Batch<Item, Result>>();

  async function runBatch(key: string, batch: Batch<Item, Result>): Promise<Result> {
    batch.hasStarted = true;
    try {
      return await processItems(key, batch.items);
    } finally {
      if (lastBatches.get(key) === batch) {
        lastBatches.delete(key);
      }
    }
  }

  return (key, item) => {
    const lastBatch = lastBatches.get(key);
    if (lastBatch && !lastBatch.hasStarted && lastBatch.items.length < maxBatchSize) {
      lastBatch.items.push(item);
      return lastBatch.result;
    }

    const batch: Batch<Item, Result> = {
      items: [item],
      hasStarted: false,
      result: Promise.allSettled([lastBatch?.result]).then(() => runBatch(key, batch)),
    };
    lastBatches.set(key, batch);
    return batch.result;
  };
}
