import { randomUUID } from 'node:crypto';

import { getLocalDate, type RuleContext } from '@dueleaf/domain';

import type { Database, OwnerScope } from './connection';
import type { Requester } from './lenderLockQueue';
import type { UserRow } from './tables';
import { createLinkToken } from '../security/tokens';
import type { PushSender, ServerContext } from '../services';
import { getTimeZone } from '../time/timeZones';

export interface LenderScope extends OwnerScope {
  lender: UserRow;
}

/** The first parameter of use cases that write. They also pass it to rules as their context. */
export interface LenderTransaction extends LenderScope, RuleContext {
  pushSender: PushSender;
}

export type TransactionContext = Pick<
  ServerContext,
  'database' | 'clock' | 'lenderLockQueue' | 'pushSender' | 'smsSender'
> & { requester?: Requester };

function lockUser(database: Database, id: string): Promise<UserRow | undefined> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

function createRuleContext({ clock, smsSender }: TransactionContext, lender: UserRow): RuleContext {
  const now = clock.getTime();
  const timeZone = getTimeZone(lender.timeZone);

  return {
    ownerId: lender.id,
    plan: lender.plan,
    isEmailVerified: lender.emailVerifiedAt !== null,
    isSmsAvailable: smsSender !== null,
    now,
    today: getLocalDate(now, timeZone),
    timeZone,
    writeKey: randomUUID(),
    createLinkToken,
  };
}

/**
 * Runs `operation` in a transaction that first locks the lender's row. Every write of a lender's
 * data takes that lock, so no row that `operation` reads changes before the commit, and writes
 * cannot deadlock. Returns undefined, without running `operation`, if no user has `ownerId`.
 */
export function runLenderTransaction<Result>(
  context: TransactionContext,
  ownerId: string,
  operation: (transaction: LenderTransaction) => Promise<Result>,
): Promise<Result | undefined> {
  const { pushSender, lenderLockQueue, requester = 'anonymous' } = context;

  function runTransaction(): Promise<Result | undefined> {
    return context.database.transaction().execute(async (database) => {
      const lender = await lockUser(database, ownerId);
      return (
        lender && operation({ ...createRuleContext(context, lender), database, lender, pushSender })
      );
    });
  }

  return lenderLockQueue ? lenderLockQueue(ownerId, requester, runTransaction) : runTransaction();
}
