import type { Instant } from '@dueleaf/domain';
import { Kysely } from 'kysely';
import pg from 'pg';

import { camelCaseResultPlugin, SnakeCaseDialect } from './caseConversion';
import { enablePreparedStatements } from './preparedStatements';
import type { Tables } from './tables';
import { ApiError } from '../http/ApiError';

/** A connection pool, a single connection or a transaction. */
export type Database = Kysely<Tables>;

/** The first parameter of repository functions, which limit every query to `ownerId`. */
export interface OwnerScope {
  database: Database;
  ownerId: string;
  now: Instant;
}

interface PoolOptions {
  databaseUrl: string;
  maxConnectionCount: number;
  onError: (error: Error) => void;
}

const CONNECTION_TIMEOUT_MS = 10_000;

/** A new connection drops the prepared statements that another process's migration has outdated. */
const CONNECTION_LIFETIME_SECONDS = 300;

/** Returns values in the domain's representation: number, CalendarDate and Instant. */
function createTypeParsers(): pg.CustomTypesConfig {
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(pg.types.builtins.INT8, Number);
  parsers.setTypeParser(pg.types.builtins.DATE, String);
  parsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
  return parsers;
}

export function createPool({ databaseUrl, maxConnectionCount, onError }: PoolOptions): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    maxLifetimeSeconds: CONNECTION_LIFETIME_SECONDS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });
  // Without these listeners, a lost connection (idle or checked out) would end the process.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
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
