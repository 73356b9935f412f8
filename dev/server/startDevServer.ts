import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';

import cors from '@fastify/cors';

import { createManualJobRunner } from './createManualJobRunner';
import { registerDevRoutes } from './devRoutes';
import { createSettableClock } from './fakes/settableClock';
import { startFakes } from './fakes/startFakes';
import { seedDatabase } from './seed/seedDatabase';
import { getLocalUrl, getNetworkUrl } from './serverUrls';
import { createServer } from '../../server/src/createServer';
import { createHttpApp } from '../../server/src/http/createHttpApp';
import type { ReceiptOcr } from '../../server/src/services';
import { startListening } from '../../server/src/startup/serverLifecycle';
import { DEFAULT_JOB_CONCURRENCY } from '../../server/src/startup/settings';

interface DevServerOptions {
  databaseUrl: string;
  storageDirectory: string;
  receiptOcr: ReceiptOcr;
  host: string;
  port: number;
  publicUrl?: string;
}

interface DevServer {
  localUrl: string;
  publicUrl: string;
  close: () => Promise<void>;
}

/** The browser preview runs on Metro's origin. */
const CORS_OPTIONS = {
  methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
  exposedHeaders: ['ETag', 'Retry-After'],
};

export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const clock = createSettableClock();
  const fakes = await startFakes(clock, options.storageDirectory);

  // Seeded messages need the real port for their links, so the server listens first. Requests wait
  // until seeding ends, because it sets the clock.
  const startupEvents = new EventEmitter();
  const seeded = once(startupEvents, 'seeded');
  let publicUrl = '';

  const app = await createHttpApp({ logging: { level: 'error' } });
  await app.register(cors, CORS_OPTIONS);
  app.addHook('onRequest', async () => {
    await seeded;
  });

  const server = await createServer({
    app,
    databaseUrl: options.databaseUrl,
    services: { ...fakes.services, receiptOcr: options.receiptOcr, getPublicUrl: () => publicUrl },
    ipRateLimits: {
      signUpsPerHour: 1_000_000,
      authRequestsPerMinute: 1_000_000,
      pageRequestsPerMinute: 1_000_000,
    },
    jobConcurrency: DEFAULT_JOB_CONCURRENCY,
  });

  const manualJobRunner = createManualJobRunner(
    server.context,
    options.databaseUrl,
    DEFAULT_JOB_CONCURRENCY,
  );
  const tools = { server, clock, fakes, runDueJobs: manualJobRunner.runDueJobs };
  registerDevRoutes(server.app, tools);

  await startListening(server, options.host, options.port);
  const boundAddress = server.app.server.address() as AddressInfo;
  publicUrl = options.publicUrl ?? getNetworkUrl(boundAddress);

  await seedDatabase(tools);
  server.jobRunner.start();
  startupEvents.emit('seeded');

  async function close(): Promise<void> {
    await server.close();
    await manualJobRunner.close();
    await fakes.close();
  }
  return { localUrl: getLocalUrl(boundAddress), publicUrl, close };
}
