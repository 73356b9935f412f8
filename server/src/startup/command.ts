import { ApiError } from '@dueleaf/domain';
import pg from 'pg';

/** A failure that the operator can correct. It is printed without a stack trace. */
export class CommandError extends Error {}

/** Runs the body of an entry point, and exits with status 1 if it fails. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    const isExpected = error instanceof CommandError || error instanceof ApiError;
    console.error(isExpected ? error.message : error);
    process.exit(1);
  }
}

export function throwDatabaseSettingError(cause: NodeJS.ErrnoException): never {
  // A refused connection to a host with several addresses has a code but no message.
  throw new CommandError(
    `Cannot use the PostgreSQL database: ${cause.message || cause.code}.\n` +
      'Start PostgreSQL, or set DATABASE_URL, such as postgres://user:password@localhost/dueleaf.',
  );
}

export async function checkDatabaseConnection(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect().catch(throwDatabaseSettingError);
  await client.end();
}
