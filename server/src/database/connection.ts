import { ApiError, type Instant } from '@dueleaf/domain';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type pg from 'pg';

import type { Tables } from './tables';

/** A connection pool, a single connection or a transaction. */
export type Database = Kysely<Tables>;

/** The first parameter of repository functions, which limit every query to `ownerId`. */
export interface OwnerScope {
  database: Database;
  ownerId: string;
  now: Instant;
}

export function throwDatabaseUnreachable(cause: unknown): never {
  throw new ApiError('service_unavailable', 'The database is unreachable', { cause });
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: {
        connect: () => pool.connect().catch(throwDatabaseUnreachable),
        end: () => pool.end(),
      },
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
