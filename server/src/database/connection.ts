import type { Instant } from '@dueleaf/domain';
import { Kysely, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';

import { buildCamelCaseRows, SnakeCaseDialect } from './caseConversion';
import { getStatementName } from './preparedStatements';
import type { Tables } from './tables';
import { ApiError } from '../http/ApiError';

/** A connection pool, a single connection or a transaction. */
export type Database = Kysely<Tables>;

/**
 * The first parameter of repository functions that span lenders. They do not check ownership, so the
 * ids that they take must come from stored rows, never from a request.
 */
export interface BatchScope {
  database: Database;
  now: Instant;
}

/** The first parameter of all other repository functions, which limit every query to `ownerId`. */
export interface OwnerScope extends BatchScope {
  ownerId: string;
}

export function throwDatabaseUnreachable(cause: unknown): never {
  throw new ApiError('service_unavailable', 'The database is unreachable', { cause });
}

/** Gives Kysely a client that prepares its statements and returns rows in camel case. */
function adaptClient(client: pg.PoolClient): PostgresPoolClient {
  async function query(text: string, values: unknown[]): Promise<object> {
    const name = getStatementName(text, values.length);
    const result = await client.query<unknown[]>({ text, values, name, rowMode: 'array' });
    return { command: result.command, rowCount: result.rowCount, rows: buildCamelCaseRows(result) };
  }
  // The cast omits Kysely's overload for cursors, which only `stream()` uses.
  return { query, release: () => client.release() } as unknown as PostgresPoolClient;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new SnakeCaseDialect({
      pool: {
        connect: () => pool.connect().then(adaptClient, throwDatabaseUnreachable),
        end: () => pool.end(),
      },
    }),
  });
}
