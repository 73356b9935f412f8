import {
  type Debt,
  type DebtStatus,
  getAdvanceTime,
  getNextDeliveryTime,
  OPEN_STATUSES,
  type Page,
  type PageQuery,
  throwNotFound,
  type TimeZone,
} from '@dueleaf/domain';
import { type Insertable, type SelectQueryBuilder, sql } from 'kysely';

import { searchDebtorIds } from './debtorRepository';
import type { OwnerScope } from '../../../database/connection';
import { createNewestFirstOrder, fetchPage } from '../../../database/pagination';
import type { Tables } from '../../../database/tables';

interface DebtListQuery extends PageQuery {
  status?: DebtStatus[];
  debtorId?: string;
  search?: string;
}

const NEWEST_FIRST = createNewestFirstOrder('debts');

export function buildDebtRows(debts: Debt[], timeZone: TimeZone): Insertable<Tables['debts']>[] {
  return debts.map((debt) => {
    const { debtorName, deliveries, unsentAnswers, ...columns } = debt;
    return {
      ...columns,
      deliveries: JSON.stringify(deliveries),
      unsentAnswers: JSON.stringify(unsentAnswers),
      advanceAt: getAdvanceTime(debt, timeZone),
      nextDeliveryAt: getNextDeliveryTime(debt),
    };
  });
}

export function selectDebts({
  database,
  ownerId,
}: OwnerScope): SelectQueryBuilder<Tables, 'debts', Debt> {
  return database
    .selectFrom('debts')
    .selectAll()
    .select(sql<string>`(SELECT name FROM debtors WHERE id = debtor_id)`.as('debtorName'))
    .where('ownerId', '=', ownerId);
}

export function findDebt(scope: OwnerScope, id: string): Promise<Debt | undefined> {
  return selectDebts(scope).where('id', '=', id).executeTakeFirst();
}

/** Throws `not_found` unless the owner has the debt. */
export async function getDebt(scope: OwnerScope, id: string): Promise<Debt> {
  return (await findDebt(scope, id)) ?? throwNotFound('debt', id);
}

export function listDebtsById(scope: OwnerScope, ids: string[]): Promise<Debt[]> {
  return selectDebts(scope).where('id', 'in', ids).execute();
}

export function listDebtsOfDebtor(scope: OwnerScope, debtorId: string): Promise<Debt[]> {
  return selectDebts(scope).where('debtorId', '=', debtorId).execute();
}

export function listDebtsOfReceipt(scope: OwnerScope, receiptId: string): Promise<Debt[]> {
  const searchName = sql`(SELECT search_name FROM debtors WHERE id = debtor_id)`;
  return selectDebts(scope).where('receiptId', '=', receiptId).orderBy(searchName).execute();
}

export function listOpenDebts(scope: OwnerScope, debtorId?: string): Promise<Debt[]> {
  const query = selectDebts(scope).where('status', 'in', OPEN_STATUSES);
  return (debtorId ? query.where('debtorId', '=', debtorId) : query).execute();
}

export function listClaimedDebts(scope: OwnerScope, debtorId: string): Promise<Debt[]> {
  return selectDebts(scope)
    .where('debtorId', '=', debtorId)
    .where('status', '=', 'claimed')
    .execute();
}

export function listDebtsOfBatch(scope: OwnerScope, batchId: string): Promise<Debt[]> {
  return selectDebts(scope).where('batchId', '=', batchId).execute();
}

export function listLatestDebtsOfActiveSeries(scope: OwnerScope): Promise<Debt[]> {
  const { database, ownerId } = scope;
  const seriesIds = database
    .selectFrom('series')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('active', '=', true);

  return selectDebts(scope)
    .distinctOn('parentSeriesId')
    .where('parentSeriesId', 'in', seriesIds)
    .orderBy('parentSeriesId')
    .orderBy('startDate', 'desc')
    .execute();
}

export function listDebtsWithDeliveries(scope: OwnerScope): Promise<Debt[]> {
  return selectDebts(scope).where('nextDeliveryAt', 'is not', null).execute();
}

export async function listDebts(
  scope: OwnerScope,
  { status, debtorId, search, ...pageQuery }: DebtListQuery,
): Promise<Page<Debt>> {
  let query = selectDebts(scope);
  if (status) {
    query = query.where('status', 'in', status);
  }
  if (debtorId) {
    query = query.where('debtorId', '=', debtorId);
  }
  if (search) {
    const debtorIds = await searchDebtorIds(scope, search);
    query = query.where('debtorId', '=', sql<string>`ANY (${debtorIds})`);
  }
  return fetchPage(query, NEWEST_FIRST, pageQuery);
}

/** Stops counting at `maxCount`, so that the cost does not grow with the account. */
export async function countOpenDebts(
  { database, ownerId }: OwnerScope,
  maxCount: number,
): Promise<number> {
  const rows = await database
    .selectFrom('debts')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('status', 'in', OPEN_STATUSES)
    .limit(maxCount)
    .execute();
  return rows.length;
}
