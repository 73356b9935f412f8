import pg from 'pg';

interface PoolOptions {
  databaseUrl: string;
  maxConnectionCount: number;
  onError: (error: Error) => void;
  /** 0 means no timeout. */
  statementTimeoutMs: number;
}

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEPALIVE_DELAY_MS = 10_000;
const MAX_IDLE_TRANSACTION_MS = 20_000;

/** `query_timeout` exceeds `statement_timeout`, so it expires only if the database does not respond. */
const CLIENT_TIMEOUT_FACTOR = 1.5;

/** Returns values in the domain's representation: number, CalendarDate and Instant. */
function createTypeParsers(): pg.CustomTypesConfig {
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(pg.types.builtins.INT8, Number);
  parsers.setTypeParser(pg.types.builtins.DATE, String);
  parsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
  return parsers;
}

function buildSessionSettingsSql(statementTimeoutMs: number): string {
  return `
    -- The type parsers expect this format.
    SET TimeZone = UTC;
    SET DateStyle = ISO;

    SET statement_timeout = ${statementTimeoutMs};

    -- These release the locks of a process that is suspended, or whose host is unreachable.
    SET idle_in_transaction_session_timeout = ${Math.min(statementTimeoutMs, MAX_IDLE_TRANSACTION_MS)};
    SET tcp_keepalives_idle = 20;
    SET tcp_keepalives_interval = 5;
    SET tcp_keepalives_count = 4;
    SET tcp_user_timeout = '40s';
  `;
}

export function createPool({
  databaseUrl,
  maxConnectionCount,
  onError,
  statementTimeoutMs,
}: PoolOptions): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
    query_timeout: CLIENT_TIMEOUT_FACTOR * statementTimeoutMs,
    // Only in this mode does pg close a connection after `query_timeout`, instead of reusing it.
    pipeline: true,
    types: createTypeParsers(),
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits it, despite its type.
    onConnect: (client) => client.query(buildSessionSettingsSql(statementTimeoutMs)),
  });
  // Without these listeners, a lost connection (idle or checked out) would end the process.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}

/** For migrations and commands. It has no statement timeout: building an index can take minutes. */
export function createMaintenancePool(databaseUrl: string): pg.Pool {
  return createPool({
    databaseUrl,
    maxConnectionCount: 2,
    onError: (error) => console.error(`Database connection failed: ${error.message}`),
    statementTimeoutMs: 0,
  });
}
