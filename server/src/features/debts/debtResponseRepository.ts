import {
  type Debt,
  type DebtStatus,
  normalizeSearchText,
  type Page,
  type PageQuery,
} from '@dueleaf/domain';
import {
  type Expression,
  expressionBuilder,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';

import type { Database, OwnerScope } from '../../database/connection';
import { matchAny } from '../../database/expressions';
import { createNewestFirstOrder, fetchPage, selectPageRows } from '../../database/pagination';
import type { Tables } from '../../database/tables';

interface DebtListQuery extends PageQuery {
  status?: DebtStatus[];
  debtorId?: string;
  search?: string;
}

type DebtQuery = SelectQueryBuilder<Tables, 'debtResponses', Debt>;

const NEWEST_FIRST = createNewestFirstOrder('debtResponses');

/** The estimated number of matches, of 1,000 debtors, at which both search branches cost the same. */
export const MAX_SORTED_DEBTOR_COUNT = 50;

function selectAllDebts(database: Database): DebtQuery {
  return database.selectFrom('debtResponses').selectAll();
}

function selectDebts({ database, ownerId }: OwnerScope): DebtQuery {
  return selectAllDebts(database).where('ownerId', '=', ownerId);
}

export function findDebt(scope: OwnerScope, id: string): Promise<Debt | undefined> {
  return selectDebts(scope).where('id', '=', id).executeTakeFirst();
}

export function listDebtsById(scope: OwnerScope, ids: string[]): Promise<Debt[]> {
  return selectDebts(scope).where('id', '=', matchAny(ids)).execute();
}

export function listDebtsOfReceipt(scope: OwnerScope, receiptId: string): Promise<Debt[]> {
  const searchName = sql`(SELECT search_name FROM debtors WHERE id = debtor_id)`;
  return selectDebts(scope).where('receiptId', '=', receiptId).orderBy(searchName).execute();
}

/**
 * Selects the ids of one page of the owner's debts whose debtor's name contains `search`. Only one
 * branch runs: it sorts the debts of a few debtors, or reads the newest debts until enough match.
 */
function selectSearchPageIds(
  { database, ownerId }: OwnerScope,
  search: string,
  filter: Expression<SqlBool>,
  pageQuery: PageQuery,
): Expression<string> {
  const ids = database.selectFrom('debts').select('id').where(filter);
  const pageIds = selectPageRows(ids, createNewestFirstOrder('debts'), pageQuery);
  const hasFewMatches = sql<SqlBool>`((SELECT count(*) FROM matches) <= ${MAX_SORTED_DEBTOR_COUNT})`;
  const ofFewDebtors = pageIds.where(
    sql<SqlBool>`${hasFewMatches} AND debtor_id = ANY (ARRAY(SELECT id FROM matches))`,
  );
  // IS TRUE keeps the condition a hash lookup. As a join, it would lose the order of the index.
  const ofManyDebtors = pageIds.where(
    sql<SqlBool>`NOT ${hasFewMatches} AND owner_id = ${ownerId}
      AND (debtor_id IN (SELECT id FROM matches)) IS TRUE`,
  );
  return sql<string>`ANY (ARRAY(
    WITH matches AS (
      SELECT id FROM debtors
      WHERE owner_id = ${ownerId} AND strpos(search_name, ${normalizeSearchText(search)}) > 0
    )
    ${ofFewDebtors} UNION ALL ${ofManyDebtors}
  ))`;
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

  // The ids are the owner's. Checking that again would read the index entries of all their debts.
  const pageIds = selectSearchPageIds(scope, search, filter, pageQuery);
  const query = selectAllDebts(scope.database).where('id', '=', pageIds);
  return fetchPage(query, NEWEST_FIRST, pageQuery);
}
