// Rows are sent as one JSON parameter. Unlike a VALUES list, that gives one prepared statement for
// every number of rows, and cannot exceed PostgreSQL's limit of 65,535 parameters.
import {
  type Insertable,
  type InsertQueryBuilder,
  type InsertResult,
  type RawBuilder,
  sql,
  type Updateable,
} from 'kysely';

import { convertToSnakeCase } from './caseConversion';
import type { Database } from './connection';
import { matchAny } from './expressions';
import type { Tables } from './tables';

/** Kysely converts identifiers, but not the keys of a JSON parameter. */
function convertKeysToSnakeCase(row: object): object {
  return Object.fromEntries(
    Object.entries(row).map(([key, value]) => [convertToSnakeCase(key), value]),
  );
}

/** A FROM item with the columns of `tableName`. Those that `rows` lack are null. */
export function createRowSet<Row extends object>(
  tableName: keyof Tables,
  rows: Row[],
): RawBuilder<Row> {
  const json = JSON.stringify(rows.map(convertKeysToSnakeCase));
  return sql<Row>`json_populate_recordset(NULL::${sql.table(tableName)}, ${json})`;
}

/** `rows` must not be empty. A column gets its default only if no row has the property. */
export function insertRows<TableName extends keyof Tables>(
  database: Database,
  tableName: TableName,
  rows: Insertable<Tables[TableName]>[],
): InsertQueryBuilder<Tables, TableName, InsertResult> {
  const columns = [...new Set(rows.flatMap(Object.keys))] as (keyof Tables[TableName] & string)[];
  const references = columns.map((column) => sql.id(column));
  return database
    .insertInto(tableName)
    .columns(columns)
    .expression(sql`SELECT ${sql.join(references)} FROM ${createRowSet(tableName, rows)}`);
}

/** Updates the row of each `id` in one statement. All `updates` must have the same properties. */
export async function updateRows<TableName extends 'debts' | 'series'>(
  database: Database,
  tableName: TableName,
  updates: (Updateable<Tables[TableName]> & { id: string })[],
): Promise<void> {
  if (!updates[0]) {
    return;
  }
  const assignments = Object.keys(updates[0])
    .filter((column) => column !== 'id')
    .map((column) => sql`${sql.id(column)} = ${sql.id('updates', column)}`);
  // Without the list of ids, PostgreSQL may read the whole table for the join.
  await sql`
    UPDATE ${sql.table(tableName)} AS target SET ${sql.join(assignments)}
    FROM ${createRowSet(tableName, updates)} AS updates
    WHERE target.id = updates.id AND target.id = ${matchAny(updates.map(({ id }) => id))}
  `.execute(database);
}
