import { type RawBuilder, sql } from 'kysely';

/** The right side of `=`. Unlike an IN list, it gives one prepared statement for every length. */
export function matchAny<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`ANY (${values})`;
}
