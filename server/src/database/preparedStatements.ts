import type { PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** A statement with more parameters holds a list of varying length, and is rarely repeated. */
const MAX_PARAMETER_COUNT = 30;

/** Bounds the memory of each PostgreSQL connection. */
const MAX_STATEMENT_COUNT = 500;

const statementNames = new Map<string, string>();

function getStatementName(text: string, parameterCount: number): string | undefined {
  // A text without parameters can hold several statements, which cannot be prepared.
  const isReusable = parameterCount > 0 && parameterCount <= MAX_PARAMETER_COUNT;
  if (isReusable && !statementNames.has(text) && statementNames.size < MAX_STATEMENT_COUNT) {
    statementNames.set(text, `dueleaf_${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** Kysely sends unnamed statements, and planning one of ours takes longer than executing it. */
export function enablePreparedStatements(client: pg.PoolClient): PostgresPoolClient {
  const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
    client.query({ text, values, name: getStatementName(text, values.length) });
  // The cast omits Kysely's overload for cursors, which only `stream()` uses.
  return { query, release: () => client.release() } as unknown as PostgresPoolClient;
}
