// The app's Jest tests load this module too, so it uses no ESM-only package and no import.meta.
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import pg from 'pg';

const DEFAULT_DATABASE_NAME = 'dueleaf_dev';
const SOCKET_DIRECTORY = '/var/run/postgresql';
const CONNECTION_TIMEOUT_MS = 10_000;
const UNDEFINED_DATABASE_CODE = '3D000';

/** `URL` cannot parse a PostgreSQL URL that has a user but no host. */
const DATABASE_PATH_PATTERN = /^(\w+:\/\/[^/?]*)\/?([^?]*)/;

/** Uses the defaults of psql: the Unix socket if it exists, and the OS user. */
function getDefaultDatabaseUrl(): string {
  const hasSocket = existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.${process.env.PGPORT ?? 5432}`);
  const host = process.env.PGHOST ?? (hasSocket ? SOCKET_DIRECTORY : 'localhost');
  const user = process.env.PGUSER ?? userInfo().username;
  return `postgres://${encodeURIComponent(user)}@${encodeURIComponent(host)}/${DEFAULT_DATABASE_NAME}`;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return databaseUrl.replace(DATABASE_PATH_PATTERN, `$1/${databaseName}`);
}

function getQuotedDatabaseName(databaseUrl: string): string {
  const encodedName = DATABASE_PATH_PATTERN.exec(databaseUrl)?.[2] ?? '';
  return pg.escapeIdentifier(decodeURIComponent(encodedName));
}

export async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Returns DATABASE_URL or its default. `databaseName` selects another database on that server. */
export function getLocalDatabaseUrl(databaseName?: string): string {
  const databaseUrl = process.env.DATABASE_URL || getDefaultDatabaseUrl();
  return databaseName ? replaceDatabaseName(databaseUrl, databaseName) : databaseUrl;
}

/** Creates an empty UTF-8 database, or a copy of the database at `templateUrl`. */
export async function createLocalDatabase(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const template = templateUrl ? getQuotedDatabaseName(templateUrl) : 'template0';
  await executeStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} TEMPLATE ${template} ENCODING 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE_CODE)) {
      throw error;
    }
    await createLocalDatabase(databaseUrl);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}
