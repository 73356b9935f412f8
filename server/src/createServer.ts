import { createJobRunner, type JobRunner } from './app/jobRunner';
import { type IpRateLimits, registerRoutes } from './app/registerRoutes';
import { createDatabase } from './database/connection';
import { createLenderLockQueue } from './database/lenderLockQueue';
import { migrateDatabase } from './database/migrateDatabase';
import { createPool } from './database/pool';
import type { HttpApp } from './http/createHttpApp';
import { createEmailThrottle } from './sending/emailThrottle';
import type { ServerContext, Services } from './services';

export interface ServerDependencies {
  app: HttpApp;
  databaseUrl: string;
  services: Services;
  ipRateLimits: IpRateLimits;
  jobConcurrency: number;
}

export interface Server {
  app: HttpApp;
  context: ServerContext;
  jobRunner: JobRunner;
  /** Finishes the running requests and jobs, then closes every connection. */
  close: () => Promise<void>;
}

const REQUEST_CONNECTION_COUNT = 10;
const REQUEST_STATEMENT_TIMEOUT_MS = 20_000;

/** Migrates the database and adds the routes to `app`. The caller starts `app` and `jobRunner`. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const { app, databaseUrl, services, ipRateLimits, jobConcurrency } = dependencies;
  await migrateDatabase(databaseUrl);

  const logger = app.log;
  const requestPool = createPool({
    databaseUrl,
    maxConnectionCount: REQUEST_CONNECTION_COUNT,
    statementTimeoutMs: REQUEST_STATEMENT_TIMEOUT_MS,
    onError: (error) => logger.error(error, 'Database connection failed'),
  });
  const context = {
    ...services,
    database: createDatabase(requestPool),
    lenderLockQueue: createLenderLockQueue(),
    emailThrottle: createEmailThrottle(services.emailSender.connectionCount, services.clock),
    logger,
  };
  registerRoutes(app, context, ipRateLimits);

  // Jobs have their own pool, so that hanging sends cannot exhaust `requestPool`.
  const jobRunner = createJobRunner({
    databaseUrl,
    serverContext: context,
    concurrency: jobConcurrency,
  });

  async function close(): Promise<void> {
    await Promise.all([app.close(), jobRunner.stop()]);
    await Promise.all([services.receiptOcr.close(), requestPool.end()]);
    services.emailSender.close();
  }

  return { app, context, jobRunner, close };
}
