import type { Instant } from '@dueleaf/domain';

import type { Database, OwnerScope } from '../../database/connection';
import { type DebtRow, selectDebtRows } from '../debts/debtRepository';

/** Each branch has a covering index, so a minute with nothing due reads no table. */
export function listOwnersWithDueWork(
  database: Database,
  now: Instant,
): Promise<{ ownerId: string }[]> {
  return database
    .selectFrom('debts')
    .select('ownerId')
    .where('activatesAt', '<=', now)
    .union(database.selectFrom('debts').select('ownerId').where('nextReminderAt', '<=', now))
    .union(database.selectFrom('debts').select('ownerId').where('claimAlertAt', '<=', now))
    .union(database.selectFrom('series').select('ownerId').where('nextCycleAt', '<=', now))
    .union(database.selectFrom('deliveries').select('ownerId').where('sendAt', '<=', now))
    .union(database.selectFrom('receipts').select('ownerId').where('expiresAt', '<=', now))
    .execute();
}

export function listDueDebts(
  scope: OwnerScope,
  timeColumn: 'activatesAt' | 'nextReminderAt' | 'claimAlertAt',
  limit: number,
): Promise<DebtRow[]> {
  return selectDebtRows(scope).where(timeColumn, '<=', scope.now).limit(limit).execute();
}

/**
 * Lists the debts with a due reminder, and the same debtors' debts whose interval ends before
 * `endOfDay`. The latter come first, so that a due debt remains to select the next batch.
 */
export function listDebtsForDigests(
  scope: OwnerScope,
  endOfDay: Instant,
  limit: number,
): Promise<DebtRow[]> {
  const dueDebtorIds = selectDebtRows(scope)
    .clearSelect()
    .select('debtorId')
    .where('nextReminderAt', '<=', scope.now);
  return (
    selectDebtRows(scope)
      .where('debtorId', 'in', dueDebtorIds)
      .where('nextReminderAt', '<', endOfDay)
      // A debt that was queued offline has no interval yet, and must finish its wait.
      .where((builder) =>
        builder('nextReminderAt', '<=', scope.now).or('intervalStartAt', 'is not', null),
      )
      .orderBy('nextReminderAt', 'desc')
      .limit(limit)
      .execute()
  );
}
