import { createLenderTransaction, type LenderTransaction } from './lenderTransaction';
import { lockUsers } from './userRepository';
import { processBatch } from '../../batching/processBatch';
import type { BatchScope } from '../../database/connection';
import { throwNotFound } from '../../http/ApiError';
import type { JobContext } from '../../services';

interface OwnedItem {
  ownerId: string;
}

/** One transaction that holds the locks of several lenders. */
export interface LenderBatch extends BatchScope {
  /** Returns the same transaction, scoped to the owner of `item`. */
  getTransaction: (item: OwnedItem) => LenderTransaction;
}

type BatchOperation<Item, Result> = (batch: LenderBatch, items: Item[]) => Promise<Result[]>;

function runBatchTransaction<Item extends OwnedItem, Result>(
  context: JobContext,
  items: Item[],
  operation: BatchOperation<Item, Result>,
): Promise<Result[]> {
  const ownerIds = items.map((item) => item.ownerId);
  return context.database.transaction().execute(async (database) => {
    const lenders = await lockUsers(database, ownerIds);
    const scope = { database, now: context.clock.getTime() };
    const transactions = new Map(
      lenders.map((lender) => [lender.id, createLenderTransaction(context, scope, lender)]),
    );
    const getTransaction = ({ ownerId }: OwnedItem): LenderTransaction =>
      transactions.get(ownerId) ?? throwNotFound('lender', ownerId);

    const existingItems = items.filter((item) => transactions.has(item.ownerId));
    return operation({ ...scope, getTransaction }, existingItems);
  });
}

/**
 * Like `runLenderTransaction`, for `items` of any lenders. The items of deleted accounts are left
 * out. An item that fails `operation` is reported and has no results; the others are unaffected.
 */
export async function runLenderBatch<Item extends OwnedItem, Result>(
  context: JobContext,
  items: Item[],
  operation: BatchOperation<Item, Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  await processBatch(
    items,
    async (batchItems) => {
      results.push(...(await runBatchTransaction(context, batchItems, operation)));
    },
    context.reportError,
  );
  return results;
}
