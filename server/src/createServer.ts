import { createDatabase } from './database/connection';
import { migrateDatabase } from './database/migrateDatabase';
import { createPool } from './database/pool';
import { createHttpApp, type HttpApp, type HttpOptions } from './http/createHttpApp';
import { type IpRateLimits, registerRoutes } from './http/registerRoutes';
import { countJobConnections, createJobRunner, type JobRunner } from './jobs/jobRunner';
import type { ServerContext, Services } from './services';

export interface ServerDependencies extends HttpOptions {
  databaseUrl: string;
  services: Services;
  ipRateLimits: IpRateLimits;
  jobConcurrency: number;
  /** Adds plugins or hooks that must run before those of every route. */
  configureApp?: (app: HttpApp) => void;
}

export interface Server {
  app: HttpApp;
  context: ServerContext;
  jobRunner: JobRunner;
  /** Finishes the requests and jobs in flight, then closes every connection. */
  close: () => Promise<void>;
}

const REQUEST_CONNECTION_COUNT = 10;
const REQUEST_STATEMENT_TIMEOUT_MS = 20_000;

/** It outlasts a long lock, because a message whose result is not recorded is sent again. */
const JOB_STATEMENT_TIMEOUT_MS = 120_000;

/** Migrates the database and builds the server. The caller starts `app` and `jobRunner`. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const { databaseUrl, services, ipRateLimits, jobConcurrency } = dependencies;
  await migrateDatabase(databaseUrl);

  const app = await createHttpApp(dependencies);
  const onError = (error: Error): void => app.log.error(error, 'Database connection failed');

  // Jobs have their own pool, so that hanging sends cannot take the connections of requests.
  const requestPool = createPool({
    databaseUrl,
    maxConnectionCount: REQUEST_CONNECTION_COUNT,
    statementTimeoutMs: REQUEST_STATEMENT_TIMEOUT_MS,
    onError,
  });
  const jobPool = createPool({
    databaseUrl,
    maxConnectionCount: countJobConnections(jobConcurrency),
    statementTimeoutMs: JOB_STATEMENT_TIMEOUT_MS,
    onError,
  });

  const context = { ...services, database: createDatabase(requestPool), logger: app.log };
  dependencies.configureApp?.(app);
  registerRoutes(app, context, ipRateLimits);
  const jobRunner = createJobRunner({
    services,
    pool: jobPool,
    concurrency: jobConcurrency,
    logger: app.log,
  });

  async function close(): Promise<void> {
    await Promise.all([app.close(), jobRunner.stop()]);
    // A send holds a connection, so this also waits for those of a runner that has been replaced.
    await Promise.all([services.receiptOcr.close(), requestPool.end(), jobPool.end()]);
    services.emailSender.close();
  }

  return { app, context, jobRunner, close };
}
