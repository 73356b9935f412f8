import type { AddressInfo } from 'node:net';

import { createServer, type Server } from '@dueleaf/server/src/createServer';
import { runCommand, throwDatabaseUnavailable } from '@dueleaf/server/src/startup/command';
import { closeOnSignal, startListening } from '@dueleaf/server/src/startup/serverLifecycle';
import { productionSettingsSchema, readSettings } from '@dueleaf/server/src/startup/settings';
import cors from '@fastify/cors';

import { registerDevRoutes } from './devRoutes';
import { createSettableClock } from './fakes/settableClock';
import { startFakes } from './fakes/startFakes';
import { createDatabaseIfMissing, getLocalDatabaseUrl } from './localDatabase';
import { getLocalUrl, getNetworkUrl } from './serverUrls';

const devSettingsSchema = productionSettingsSchema
  .pick({ DATABASE_URL: true, PUBLIC_URL: true, HOST: true, PORT: true })
  .partial({ DATABASE_URL: true, PUBLIC_URL: true });

await runCommand(async () => {
  const settings = readSettings(devSettingsSchema);
  const databaseUrl = getLocalDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl).catch(throwDatabaseUnavailable);

  const clock = createSettableClock();
  const fakes = await startFakes(clock);
  let publicUrl = '';
  const server: Server = await createServer({
    databaseUrl,
    services: { ...fakes.services, getPublicUrl: () => publicUrl },
    ipRateLimits: { authRequestsPerMinute: 1_000_000, pageRequestsPerMinute: 1_000_000 },
    jobConcurrency: 4,
    logging: { level: 'error' },
    configureApp: (app) => {
      // The browser preview runs on Metro's origin.
      app.register(cors, {
        methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
        exposedHeaders: ['ETag', 'Retry-After'],
      });
    },
  });
  registerDevRoutes(server.app, { server, clock, fakes });

  await startListening(server, settings.HOST, settings.PORT);
  const boundAddress = server.app.server.address() as AddressInfo;
  publicUrl = settings.PUBLIC_URL ?? getNetworkUrl(boundAddress);
  await server.jobRunner.start();
  closeOnSignal(async () => {
    await server.close();
    await fakes.close();
  });

  console.log(`Dueleaf API: ${getLocalUrl(boundAddress)}`);
});
