import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createApiClient } from './apiClient';
import { fakeReceiptOcr } from './fakeReceiptOcr';
import { createManualJobRunner } from '../../dev/server/createManualJobRunner';
import { startFakes } from '../../dev/server/fakes/startFakes';
import { createServer, type ServerDependencies } from '../src/createServer';
import { createHttpApp } from '../src/http/createHttpApp';
import type { Services } from '../src/services';

export interface TestServerOptions extends Partial<Omit<ServerDependencies, 'services'>> {
  now?: string;
  trustedProxies?: string;
  services?: Partial<Services>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Builds the production server on the dev fakes. The test sets its clock and runs its jobs. */
export async function startTestServer(
  databaseUrl: string,
  {
    now = '2027-03-01T10:00:00Z',
    services,
    jobConcurrency = 1,
    trustedProxies,
    ...dependencies
  }: TestServerOptions = {},
) {
  let currentTime = now;
  const clock = {
    getTime: () => new Date(currentTime).toISOString(),
    waitUntil: async (instant: string) => setTime(instant),
  };
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'dueleaf-storage-'));
  const fakes = await startFakes(clock, storageDirectory);
  const logLines: string[] = [];
  const server = await createServer({
    app: await createHttpApp({
      logging: { level: 'info', stream: { write: (line) => logLines.push(line) } },
      trustedProxies,
    }),
    databaseUrl,
    services: {
      ...fakes.services,
      receiptOcr: fakeReceiptOcr,
      getPublicUrl: () => 'https://dueleaf.example',
      ...services,
    },
    ipRateLimits: {
      signUpsPerHour: 10_000,
      authRequestsPerMinute: 10_000,
      pageRequestsPerMinute: 10_000,
    },
    jobConcurrency,
    ...dependencies,
  });

  const manualJobRunner = createManualJobRunner(
    server.context,
    dependencies.databaseUrl ?? databaseUrl,
    jobConcurrency,
  );

  function setTime(instant: string) {
    currentTime = instant;
  }

  return {
    ...server,
    ...createApiClient(server.app),
    ...fakes.messages,
    database: server.context.database,
    outages: fakes.controls.outages,
    storageDirectory,
    logLines,
    setTime,
    runDueJobs: manualJobRunner.runDueJobs,
    async runJobsAt(instant: string) {
      setTime(instant);
      await manualJobRunner.runDueJobs();
    },
    async close() {
      await server.close();
      await manualJobRunner.close();
      await fakes.close();
      await rm(storageDirectory, { recursive: true });
    },
  };
}
