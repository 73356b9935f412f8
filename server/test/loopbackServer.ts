import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

import { onTestFinished } from 'vitest';

/** Makes `server` listen on a free loopback port until the test ends. Returns its `host:port`. */
export async function listenOnLoopback(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
  });
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}
