import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

import { listenOnLoopback } from '../loopbackServer';

/** Forwards a loopback port to `target` until the test ends, and injects network faults. */
export async function startTcpProxy(target: NetConnectOpts) {
  const clients = new Set<Socket>();
  let state: 'forwarding' | 'buffering' | 'disconnected' = 'forwarding';

  function forwardConnection(client: Socket) {
    if (state === 'disconnected') {
      client.resetAndDestroy();
      return;
    }
    if (state === 'buffering') {
      client.cork();
    }
    const upstream = connect({ ...target, noDelay: true });
    clients.add(client);
    client.on('close', () => {
      clients.delete(client);
      upstream.destroy();
    });
    client.on('error', () => upstream.destroy());
    upstream.on('error', () => client.destroy());
    client.pipe(upstream).pipe(client);
  }

  onTestFinished(() => clients.forEach((client) => client.destroy()));
  return {
    host: await listenOnLoopback(createServer({ noDelay: true }, forwardConnection)),

    countConnections: () => clients.size,
    /** Resets the open connections, and each new one until `restore` is called. */
    disconnect() {
      state = 'disconnected';
      clients.forEach((client) => client.resetAndDestroy());
    },

    /** Keeps connections open, but delivers nothing from `target` until `restore` is called. */
    bufferResponses() {
      state = 'buffering';
      clients.forEach((client) => client.cork());
    },

    restore() {
      state = 'forwarding';
      clients.forEach((client) => client.uncork());
    },
  };
}
