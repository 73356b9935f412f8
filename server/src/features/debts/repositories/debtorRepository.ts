import {
  type Balance,
  type Channel,
  type Debtor,
  type DebtorWithBalances,
  idSchema,
  normalizeSearchText,
  type Page,
  type PageQuery,
  singleLineTextSchema,
  throwNotFound,
} from '@dueleaf/domain';
import { type Insertable, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';

import type { OwnerScope } from '../../../database/connection';
import { fetchPage, type SortOrder } from '../../../database/pagination';
import type { Tables } from '../../../database/tables';

type DebtorQuery<Row> = SelectQueryBuilder<Tables, 'debtors', Row>;

const NAME_ORDER: SortOrder<Debtor> = {
  columns: ['searchName', 'id'],
  direction: 'asc',
  keySchema: z.tuple([singleLineTextSchema, idSchema]),
  getKey: (debtor) => [normalizeSearchText(debtor.name), debtor.id],
};

/** The channels of the debtor's addresses whose recipient has a value in `column`. */
function selectChannels(column: 'optedOutAt' | 'refusedAt'): RawBuilder<Channel[]> {
  return sql`ARRAY(
    SELECT channel FROM recipients
    WHERE owner_id = debtors.owner_id
      AND address_hash = ANY (ARRAY[hash_address(debtors.email), hash_address(debtors.phone)])
      AND ${sql.ref(column)} IS NOT NULL
    ORDER BY channel
  )`;
}

const BALANCES = sql<Balance[]>`to_json(ARRAY(
  SELECT json_build_object('currency', currency, 'amountMinor', amount_minor) FROM debtor_balances
  WHERE owner_id = debtors.owner_id AND debtor_id = debtors.id AND amount_minor <> 0
  ORDER BY currency
))`;

export function buildDebtorRow({
  optedOutChannels,
  refusedChannels,
  ...columns
}: Debtor): Insertable<Tables['debtors']> {
  return { ...columns, searchName: normalizeSearchText(columns.name) };
}

function selectDebtors({ database, ownerId }: OwnerScope): DebtorQuery<Debtor> {
  return database
    .selectFrom('debtors')
    .select(['id', 'ownerId', 'name', 'email', 'phone', 'contactRef', 'language', 'createdAt'])
    .select(['statementToken', 'statementSentChannels'])
    .select(selectChannels('optedOutAt').as('optedOutChannels'))
    .select(selectChannels('refusedAt').as('refusedChannels'))
    .where('ownerId', '=', ownerId)
    .where('deletedAt', 'is', null);
}

function selectDebtorsWithBalances(scope: OwnerScope): DebtorQuery<DebtorWithBalances> {
  return selectDebtors(scope).select(BALANCES.as('balances'));
}

export function findDebtor(scope: OwnerScope, id: string): Promise<Debtor | undefined> {
  return selectDebtors(scope).where('id', '=', id).executeTakeFirst();
}

/** Throws `not_found` unless the owner has the debtor. */
export async function getDebtor(scope: OwnerScope, id: string): Promise<Debtor> {
  return (await findDebtor(scope, id)) ?? throwNotFound('debtor', id);
}

export function findDebtorWithBalances(
  scope: OwnerScope,
  id: string,
): Promise<DebtorWithBalances | undefined> {
  return selectDebtorsWithBalances(scope).where('id', '=', id).executeTakeFirst();
}

export async function getDebtorWithBalances(
  scope: OwnerScope,
  id: string,
): Promise<DebtorWithBalances> {
  return (await findDebtorWithBalances(scope, id)) ?? throwNotFound('debtor', id);
}

/** Includes deleted debtors, whose closed debts keep their name. */
export async function searchDebtorIds(
  { database, ownerId }: OwnerScope,
  search: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('debtors')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where(sql`strpos(search_name, ${normalizeSearchText(search)})`, '>', 0)
    .execute();
  return rows.map((row) => row.id);
}

export function listDebtors(
  scope: OwnerScope,
  pageQuery: PageQuery,
): Promise<Page<DebtorWithBalances>> {
  return fetchPage(selectDebtorsWithBalances(scope), NAME_ORDER, pageQuery);
}

export function listDebtorsById(scope: OwnerScope, ids: string[]): Promise<Debtor[]> {
  return selectDebtors(scope).where('id', 'in', ids).execute();
}

export async function markDebtorDeleted(
  { database, ownerId, now }: OwnerScope,
  id: string,
): Promise<void> {
  await database
    .updateTable('debtors')
    .set({ email: null, phone: null, contactRef: null, deletedAt: now })
    .where('ownerId', '=', ownerId)
    .where('id', '=', id)
    .execute();
}
