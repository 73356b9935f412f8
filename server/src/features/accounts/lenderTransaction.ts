import type { CalendarDate } from '@dueleaf/domain';

import { lockUser, type UserRow } from './userRepository';
import type { BatchScope, OwnerScope } from '../../database/connection';
import type { PushSender, ServerContext } from '../../services';
import { getLocalDate } from '../../time/timeZones';

export interface LenderScope extends OwnerScope {
  lender: UserRow;
}

/** The first parameter of use cases that write. It has no email or SMS sender: it holds a lock. */
export interface LenderTransaction extends LenderScope {
  /** The lender's local date at `now`. */
  today: CalendarDate;
  pushSender: PushSender;
  isSmsAvailable: boolean;
}

/** Runs `execute` as a request's write. A use case takes one if it has steps before the transaction. */
export type WriteRunner = (
  execute: (transaction: LenderTransaction) => Promise<string>,
) => Promise<void>;

export type TransactionContext = Pick<
  ServerContext,
  'database' | 'clock' | 'pushSender' | 'smsSender'
>;

/** `lender` must have been locked by the transaction `database`. */
export function createLenderTransaction(
  { pushSender, smsSender }: TransactionContext,
  { database, now }: BatchScope,
  lender: UserRow,
): LenderTransaction {
  const today = getLocalDate(now, lender.timeZone);
  const isSmsAvailable = smsSender !== null;
  return { database, ownerId: lender.id, lender, now, today, pushSender, isSmsAvailable };
}

/**
 * Runs `operation` in a transaction that first locks the lender's row. Every write of a lender's
 * data takes that lock, so what `operation` reads stays true until it commits, and writes cannot
 * deadlock. Returns undefined, without running `operation`, when the account does not exist.
 */
export function runLenderTransaction<Result>(
  context: TransactionContext,
  ownerId: string,
  operation: (transaction: LenderTransaction) => Promise<Result>,
): Promise<Result | undefined> {
  return context.database.transaction().execute(async (database) => {
    const lender = await lockUser(database, ownerId);
    const scope = { database, now: context.clock.getTime() };
    return lender && operation(createLenderTransaction(context, scope, lender));
  });
}
