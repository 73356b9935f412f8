import type { CalendarDate } from '@dueleaf/domain';

import { lockUser, type UserRow } from './userRepository';
import type { OwnerScope } from '../../database/connection';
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

/**
 * Runs `operation` in a transaction that first locks the lender's row. Every write of a lender's
 * data goes through here, so what `operation` reads stays true until it commits, and writes cannot
 * deadlock. Returns undefined, without running `operation`, when the account does not exist.
 */
export function runLenderTransaction<Result>(
  context: TransactionContext,
  ownerId: string,
  operation: (transaction: LenderTransaction) => Promise<Result>,
): Promise<Result | undefined> {
  return context.database.transaction().execute(async (database) => {
    const lender = await lockUser(database, ownerId);
    if (!lender) {
      return undefined;
    }
    const now = context.clock.getTime();
    return operation({
      database,
      ownerId,
      lender,
      now,
      today: getLocalDate(now, lender.timeZone),
      pushSender: context.pushSender,
      isSmsAvailable: context.smsSender !== null,
    });
  });
}
