import type { BatchScope, OwnerScope } from '../../database/connection';
import { matchAny } from '../../database/expressions';
import { type DebtRow, selectDebtRows } from '../debts/debtRepository';

/**
 * Lists the lenders for whom `advanceSchedule` has work, among `ownerIds` if given. Each branch has a
 * covering index, so a minute with nothing due reads no table.
 */
export function listOwnersToAdvance(
  { database, now }: BatchScope,
  ownerIds?: string[],
): Promise<{ ownerId: string }[]> {
  const times = database
    .selectFrom('debts')
    .select(['activatesAt as dueAt', 'ownerId'])
    .unionAll(database.selectFrom('debts').select(['claimAlertAt as dueAt', 'ownerId']))
    .unionAll(database.selectFrom('series').select(['nextCycleAt as dueAt', 'ownerId']))
    .unionAll(database.selectFrom('receipts').select(['expiresAt as dueAt', 'ownerId']));
  const query = database
    .selectFrom(times.as('times'))
    .select('ownerId')
    .distinct()
    .where('dueAt', '<=', now);
  return (ownerIds ? query.where('ownerId', '=', matchAny(ownerIds)) : query).execute();
}

export function listDueDebts(
  scope: OwnerScope,
  timeColumn: 'activatesAt' | 'claimAlertAt',
  limit: number,
): Promise<DebtRow[]> {
  return selectDebtRows(scope).where(timeColumn, '<=', scope.now).limit(limit).execute();
}
