import pg from 'pg';

import { startTcpProxy } from './tcpProxy';
import { testDatabaseUrl } from '../createTestServer';

/** The returned `url` reaches the test database through a proxy that injects faults. */
export async function startDatabaseProxy() {
  const { host, port, user, password, database } = new pg.Client(testDatabaseUrl);
  const proxy = await startTcpProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const credentials = [user, password].map((value) => encodeURIComponent(value ?? '')).join(':');
  return { ...proxy, url: `postgres://${credentials}@${proxy.host}/${database}` };
}
