import { OPEN_STATUSES } from '@dueleaf/domain';
import { type Insertable, type Selectable, type SelectQueryBuilder, type Updateable } from 'kysely';

import type { BatchScope, OwnerScope } from '../../database/connection';
import { insertRows, updateRows } from '../../database/rowSets';
import type { Tables } from '../../database/tables';
import { throwNotFound } from '../../http/ApiError';
import type { AuditedDebt } from '../activity/activityRepository';

export type DebtRow = Selectable<Tables['debts']>;
export type NewDebt = Omit<Insertable<Tables['debts']>, 'ownerId' | 'createdAt' | 'updatedAt'>;
export type DebtUpdate = Updateable<Tables['debts']>;

export function selectDebtRows({
  database,
  ownerId,
}: OwnerScope): SelectQueryBuilder<Tables, 'debts', DebtRow> {
  return database.selectFrom('debts').selectAll().where('ownerId', '=', ownerId);
}

/** Throws `not_found` unless the owner has the debt. */
export async function getDebtRow(scope: OwnerScope, id: string): Promise<DebtRow> {
  const debt = await selectDebtRows(scope).where('id', '=', id).executeTakeFirst();
  return debt ?? throwNotFound('debt', id);
}

export function listOpenDebtRows(scope: OwnerScope, debtorId?: string): Promise<DebtRow[]> {
  const query = selectDebtRows(scope).where('status', 'in', OPEN_STATUSES);
  return (debtorId ? query.where('debtorId', '=', debtorId) : query).execute();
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

/** Returns the stored debts, which excludes those whose id is taken. */
export function insertDebts(
  { database, ownerId, now }: OwnerScope,
  debts: NewDebt[],
): Promise<AuditedDebt[]> {
  const rows = debts.map((debt) => ({ ...debt, ownerId, createdAt: now, updatedAt: now }));
  return insertRows(database, 'debts', rows)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning(['id', 'ownerId', 'debtorId', 'outstandingMinor', 'currency'])
    .execute();
}

export async function updateDebtRow(
  { database, ownerId, now }: OwnerScope,
  id: string,
  values: DebtUpdate,
): Promise<void> {
  await database
    .updateTable('debts')
    .set({ ...values, updatedAt: now })
    .where('ownerId', '=', ownerId)
    .where('id', '=', id)
    .execute();
}

/** Updates many debts in one statement. All `updates` must have the same properties. */
export async function updateDebtRows(
  { database, now }: BatchScope,
  updates: (DebtUpdate & { id: string })[],
): Promise<void> {
  const rows = updates.map((update) => ({ ...update, updatedAt: now }));
  await updateRows(database, 'debts', rows);
}

export async function deleteDebtRow({ database, ownerId }: OwnerScope, id: string): Promise<void> {
  await database.deleteFrom('debts').where('ownerId', '=', ownerId).where('id', '=', id).execute();
}
