import {
  type Debt,
  type DebtStatus,
  normalizeSearchText,
  type Page,
  type PageQuery,
} from '@dueleaf/domain';
import { expressionBuilder, type SelectQueryBuilder, sql } from 'kysely';

import type { OwnerScope } from '../../database/connection';
import { matchAny } from '../../database/expressions';
import { createNewestFirstOrder, fetchPage, selectPageRows } from '../../database/pagination';
import type { Tables } from '../../database/tables';

interface DebtListQuery extends PageQuery {
  status?: DebtStatus[];
  debtorId?: string;
  search?: string;
}

const NEWEST_FIRST = createNewestFirstOrder('debts');

/** A field from another table needs a trigger that marks the debt in `record_changes`. */
function selectDebts({
  database,
  ownerId,
}: OwnerScope): SelectQueryBuilder<Tables, 'debts' | 'debtors', Debt> {
  return database
    .selectFrom('debts')
    .innerJoin('debtors', 'debtors.id', 'debts.debtorId')
    .select((builder) => [
      'debts.id',
      'debts.ownerId',
      'debtorId',
      'debtors.name as debtorName',
      'title',
      'amountMinor',
      'outstandingMinor',
      'currency',
      'loanDate',
      'startDate',
      'dueDate',
      'recurrence',
      'parentSeriesId',
      'receiptId',
      'notes',
      'status',
      'reminderIntervalDays',
      'channels',
      'remindersPaused',
      'failedChannels',
      'nextReminderAt',
      'lastManualReminderAt',
      builder
        .selectFrom('deliveries')
        .select('deferral')
        .whereRef('deliveries.debtId', '=', 'debts.id')
        .where('deferral', 'is not', null)
        .limit(1)
        .as('reminderDeferral'),
      'viewToken',
      'lastViewedAt',
      'claimedAt',
      'claimedAmountMinor',
      'claimMessage',
      'promisedDate',
      'disputedAt',
      'disputeMessage',
      'debts.createdAt',
      'updatedAt',
    ])
    .where('debts.ownerId', '=', ownerId);
}

export function findDebt(scope: OwnerScope, id: string): Promise<Debt | undefined> {
  return selectDebts(scope).where('debts.id', '=', id).executeTakeFirst();
}

export function listDebtsById(scope: OwnerScope, ids: string[]): Promise<Debt[]> {
  return selectDebts(scope).where('debts.id', '=', matchAny(ids)).execute();
}

export function listDebtsOfReceipt(scope: OwnerScope, receiptId: string): Promise<Debt[]> {
  return selectDebts(scope).where('receiptId', '=', receiptId).orderBy('searchName').execute();
}

export function listDebts(
  scope: OwnerScope,
  { status, debtorId, search, ...pageQuery }: DebtListQuery,
): Promise<Page<Debt>> {
  const builder = expressionBuilder<Tables, 'debts'>();
  const filter = builder.and([
    ...(status ? [builder('status', 'in', status)] : []),
    ...(debtorId ? [builder('debtorId', '=', debtorId)] : []),
  ]);
  if (!search) {
    return fetchPage(selectDebts(scope).where(filter), NEWEST_FIRST, pageQuery);
  }

  // As a join, PostgreSQL may evaluate the name condition again for each debt.
  const debtorIds = sql<string>`ANY (ARRAY(
    SELECT id FROM debtors
    WHERE owner_id = ${scope.ownerId} AND strpos(search_name, ${normalizeSearchText(search)}) > 0
  ))`;
  // The matches are sorted as index entries, so that only the page's rows are read and joined.
  const matchingIds = scope.database
    .selectFrom('debts')
    .select('id')
    .where('debtorId', '=', debtorIds)
    .where(filter);
  const pageIds = sql<string>`ANY (ARRAY ${selectPageRows(matchingIds, NEWEST_FIRST, pageQuery)})`;
  return fetchPage(selectDebts(scope).where('debts.id', '=', pageIds), NEWEST_FIRST, pageQuery);
}
