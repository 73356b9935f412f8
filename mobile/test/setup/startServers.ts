import path from 'node:path';

import { spawnDevServer } from '../../../dev/server/spawnDevServer';

export default async function startServers({ maxWorkers, rootDir }) {
  const servers = await Promise.all(
    Array.from({ length: maxWorkers }, () => spawnDevServer(path.dirname(rootDir))),
  );
  globalThis.devServers = servers;
  process.env.TEST_SERVER_URLS = servers.map((server) => server.url).join(' ');
}
