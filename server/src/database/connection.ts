import type { Instant } from '@dueleaf/domain';
import { Kysely } from 'kysely';
import type pg from 'pg';

import { camelCaseResultPlugin, SnakeCaseDialect } from './caseConversion';
import { enablePreparedStatements } from './preparedStatements';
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

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new SnakeCaseDialect({
      pool: {
        connect: () => pool.connect().then(enablePreparedStatements, throwDatabaseUnreachable),
        end: () => pool.end(),
      },
    }),
    plugins: [camelCaseResultPlugin],
  });
}
