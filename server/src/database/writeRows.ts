import { createFieldError } from '@dueleaf/domain';
import { type Insertable, sql } from 'kysely';

import type { OwnerScope } from './connection';
import type { Tables } from './tables';

/** The tables whose rows have a UUID `id` and an `ownerId`. */
type RecordTable = 'debtors' | 'debts' | 'series' | 'payments' | 'attachments';

/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const MAX_ROWS_PER_STATEMENT = 500;

export function splitIntoChunks<Row>(rows: Row[]): Row[][] {
  const chunkCount = Math.ceil(rows.length / MAX_ROWS_PER_STATEMENT);
  return Array.from({ length: chunkCount }, (_, index) =>
    rows.slice(index * MAX_ROWS_PER_STATEMENT, (index + 1) * MAX_ROWS_PER_STATEMENT),
  );
}

/** Throws `id_taken` if the `id` of one of `rows` is in use. */
export async function insertRows<Table extends RecordTable>(
  { database }: OwnerScope,
  table: Table,
  rows: (Insertable<Tables[Table]> & { id?: string })[],
): Promise<void> {
  for (const chunk of splitIntoChunks(rows)) {
    const { numInsertedOrUpdatedRows } = await database
      .insertInto(table)
      .values(chunk)
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();

    if (Number(numInsertedOrUpdatedRows) < chunk.length) {
      const ids = chunk.map((row) => row.id).join(' or ');
      throw createFieldError('id_taken', 'id', `id ${ids} is already in use in ${table}`);
    }
  }
}

/** Overwrites the stored rows that have the ids of `rows`. An upsert does that in one statement. */
export async function updateRows<Table extends RecordTable>(
  { database, ownerId }: OwnerScope,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const newValues: object = Object.fromEntries(
    columns.map((column) => [column, sql.ref(`excluded.${column}`)]),
  );

  for (const chunk of splitIntoChunks(rows)) {
    await database
      .insertInto(table)
      .values(chunk)
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(newValues)
          .where(sql.ref(`${table}.ownerId`), '=', ownerId),
      )
      .execute();
  }
}

export async function deleteRows(
  { database, ownerId }: OwnerScope,
  table: RecordTable,
  ids: string[],
): Promise<void> {
  for (const chunk of splitIntoChunks(ids)) {
    await database
      .deleteFrom(table)
      .where('ownerId', '=', ownerId)
      .where('id', 'in', chunk)
      .execute();
  }
}
