import { type Instant, instantSchema, type Page, type PageQuery } from '@dueleaf/domain';
import { z } from 'zod';

import type { BatchScope, OwnerScope } from '../../database/connection';
import { matchAny } from '../../database/expressions';
import { fetchPage, type SortOrder } from '../../database/pagination';
import { type DebtRow, selectDebtRows } from '../debts/debtRepository';

export interface DueDebtor {
  dueAt: Instant | null;
  ownerId: string;
  debtorId: string;
}

const LONGEST_DUE_FIRST: SortOrder<DueDebtor> = {
  columns: ['dueAt', 'ownerId', 'debtorId'],
  direction: 'asc',
  keySchema: z.tuple([instantSchema, z.guid(), z.guid()]),
  getKey: (debtor) => [debtor.dueAt, debtor.ownerId, debtor.debtorId],
};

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

/** Lists the debtors with a due reminder or delivery, once per due time. It reads only indexes. */
export function listDueDebtors(
  { database, now }: BatchScope,
  pageQuery: PageQuery,
): Promise<Page<DueDebtor>> {
  const times = database
    .selectFrom('debts')
    .select(['nextReminderAt as dueAt', 'ownerId', 'debtorId'])
    .unionAll(database.selectFrom('deliveries').select(['sendAt as dueAt', 'ownerId', 'debtorId']));
  const query = database
    .selectFrom(times.as('times'))
    .selectAll()
    .distinct()
    .where('dueAt', '<=', now);
  return fetchPage(query, LONGEST_DUE_FIRST, pageQuery);
}

export function listDueDebts(
  scope: OwnerScope,
  timeColumn: 'activatesAt' | 'claimAlertAt',
  limit: number,
): Promise<DebtRow[]> {
  return selectDebtRows(scope).where(timeColumn, '<=', scope.now).limit(limit).execute();
}
