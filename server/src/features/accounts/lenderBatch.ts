import {
  createLenderTransaction,
  type LenderTransaction,
  runLenderTransaction,
} from './lenderTransaction';
import { lockAvailableUsers } from './userRepository';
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

/** Skips the lenders that are locked, because waiting for one would block the requests of the others. */
function runSharedTransaction<Item extends OwnedItem, Result>(
  context: JobContext,
  items: Item[],
  operation: BatchOperation<Item, Result>,
): Promise<{ results: Result[]; skippedItems: Item[] }> {
  const ownerIds = items.map((item) => item.ownerId);
  return context.database.transaction().execute(async (database) => {
    const lenders = await lockAvailableUsers(database, ownerIds);
    const scope = { database, now: context.clock.getTime() };
    const transactions = new Map(
      lenders.map((lender) => [lender.id, createLenderTransaction(context, scope, lender)]),
    );
    const getTransaction = ({ ownerId }: OwnedItem): LenderTransaction =>
      transactions.get(ownerId) ?? throwNotFound('lender', ownerId);

    const lockedItems = items.filter((item) => transactions.has(item.ownerId));
    const skippedItems = items.filter((item) => !transactions.has(item.ownerId));
    const batch = { ...scope, getTransaction };
    return { results: lenders.length > 0 ? await operation(batch, lockedItems) : [], skippedItems };
  });
}

/**
 * Like `runLenderTransaction`, for `items` of any lenders. They share one transaction where possible.
 * A lender who is locked gets their own, and so does every lender if the shared one fails. Errors are
 * reported instead of thrown: the items of a failing or deleted lender have no results.
 */
export async function runLenderBatch<Item extends OwnedItem, Result>(
  context: JobContext,
  items: Item[],
  operation: BatchOperation<Item, Result>,
): Promise<Result[]> {
  if (items.length === 0) {
    return [];
  }
  const { results, skippedItems } = await runSharedTransaction(context, items, operation).catch(
    (error: unknown) => {
      context.reportError(error);
      return { results: [] as Result[], skippedItems: items };
    },
  );

  for (const ownerId of new Set(skippedItems.map((item) => item.ownerId))) {
    const ownItems = skippedItems.filter((item) => item.ownerId === ownerId);
    try {
      const ownResults = await runLenderTransaction(context, ownerId, (transaction) =>
        operation({ ...transaction, getTransaction: () => transaction }, ownItems),
      );
      results.push(...(ownResults ?? []));
    } catch (error) {
      context.reportError(error);
    }
  }
  return results;
}
