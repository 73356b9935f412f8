import {
  type Balance,
  type Channel,
  type CreateDebtorRequest,
  type Debtor,
  type DebtorFields,
  type DebtorWithBalances,
  idSchema,
  normalizeSearchText,
  OPEN_STATUSES,
  type Page,
  type PageQuery,
  singleLineTextSchema,
} from '@dueleaf/domain';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';

import type { BatchScope, Database, OwnerScope } from '../../database/connection';
import { matchAny } from '../../database/expressions';
import { fetchPage, type SortOrder } from '../../database/pagination';
import type { Tables } from '../../database/tables';
import { throwNotFound } from '../../http/ApiError';

type DebtorQuery<Row> = SelectQueryBuilder<Tables, 'debtors', Row>;

const NAME_ORDER: SortOrder<Debtor> = {
  columns: ['searchName', 'id'],
  direction: 'asc',
  keySchema: z.tuple([singleLineTextSchema, idSchema]),
  getKey: (debtor) => [normalizeSearchText(debtor.name), debtor.id],
};

const OPTED_OUT_CHANNELS = sql<Channel[]>`ARRAY(
  SELECT channel FROM recipients
  WHERE owner_id = debtors.owner_id
    AND address_hash = ANY (ARRAY[hash_address(debtors.email), hash_address(debtors.phone)])
    AND opted_out_at IS NOT NULL
  ORDER BY channel
)`;

const BALANCES = sql<Balance[]>`to_json(ARRAY(
  SELECT json_build_object('currency', currency, 'amountMinor', amount_minor) FROM debtor_balances
  WHERE owner_id = debtors.owner_id AND debtor_id = debtors.id AND amount_minor <> 0
  ORDER BY currency
))`;

function selectAllDebtors(database: Database): DebtorQuery<Debtor> {
  return database
    .selectFrom('debtors')
    .select(['id', 'ownerId', 'name', 'email', 'phone', 'contactRef', 'language', 'createdAt'])
    .select(OPTED_OUT_CHANNELS.as('optedOutChannels'))
    .where('deletedAt', 'is', null);
}

function selectDebtors({ database, ownerId }: OwnerScope): DebtorQuery<Debtor> {
  return selectAllDebtors(database).where('ownerId', '=', ownerId);
}

function selectDebtorsWithBalances(scope: OwnerScope): DebtorQuery<DebtorWithBalances> {
  return selectDebtors(scope).select(BALANCES.as('balances'));
}

/** Throws `not_found` unless the owner has the debtor. */
export async function getDebtor(scope: OwnerScope, id: string): Promise<Debtor> {
  const debtor = await selectDebtors(scope).where('id', '=', id).executeTakeFirst();
  return debtor ?? throwNotFound('debtor', id);
}

export function findDebtorWithBalances(
  scope: OwnerScope,
  id: string,
): Promise<DebtorWithBalances | undefined> {
  return selectDebtorsWithBalances(scope).where('id', '=', id).executeTakeFirst();
}

export function listDebtors(
  scope: OwnerScope,
  pageQuery: PageQuery,
): Promise<Page<DebtorWithBalances>> {
  return fetchPage(selectDebtorsWithBalances(scope), NAME_ORDER, pageQuery);
}

export function listDebtorsById(scope: OwnerScope, ids: string[]): Promise<Debtor[]> {
  return selectDebtors(scope).where('id', '=', matchAny(ids)).execute();
}

export function listDebtorsOfBatch({ database }: BatchScope, ids: string[]): Promise<Debtor[]> {
  return selectAllDebtors(database).where('id', '=', matchAny(ids)).execute();
}

/** Returns the debtor's id, or undefined when `values.id` is taken. */
export async function insertDebtor(
  { database, ownerId, now }: OwnerScope,
  values: CreateDebtorRequest,
): Promise<string | undefined> {
  const row = await database
    .insertInto('debtors')
    .values({ ...values, ownerId, searchName: normalizeSearchText(values.name), createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row?.id;
}

export async function updateDebtorRow(
  { database, ownerId }: OwnerScope,
  id: string,
  { name, email, phone, contactRef, language }: DebtorFields,
): Promise<void> {
  await database
    .updateTable('debtors')
    .set({ name, searchName: normalizeSearchText(name), email, phone, contactRef, language })
    .where('ownerId', '=', ownerId)
    .where('id', '=', id)
    .execute();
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

/** Returns the channels of the debtor's open debts and active series. */
export async function listChannelsInUse(
  { database, ownerId }: OwnerScope,
  debtorId: string,
): Promise<Channel[]> {
  const { rows } = await sql<{ channel: Channel }>`
    SELECT unnest(channels) AS channel FROM debts
    WHERE owner_id = ${ownerId} AND debtor_id = ${debtorId} AND status = ANY (${OPEN_STATUSES})
    UNION
    SELECT jsonb_array_elements_text(template -> 'channels') FROM series
    WHERE owner_id = ${ownerId} AND debtor_id = ${debtorId} AND active
  `.execute(database);
  return rows.map((row) => row.channel);
}
