import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type Runner, runOnce } from 'graphile-worker';
import type pg from 'pg';

import { JOB_PRIORITIES } from './jobQueue';
import { superviseRunner } from './superviseRunner';
import { createTaskList } from './taskList';
import { createDatabase } from '../database/connection';
import { enqueueDueWork } from '../features/schedule/enqueueDueWork';
import type { Services } from '../services';

export interface JobRunner {
  /** Runs jobs as they are enqueued, and looks for due work every minute. */
  start: () => void;
  /** Waits for the jobs in flight. */
  stop: () => Promise<void>;
  /** Runs jobs until nothing is due at the clock's time. Rejects if one of them fails. */
  runDueJobs: () => Promise<void>;
}

interface JobRunnerOptions {
  services: Services;
  pool: pg.Pool;
  concurrency: number;
  logger: FastifyBaseLogger;
}

const CRONTAB = [
  `* * * * * enqueueDueWork ?priority=${JOB_PRIORITIES.high}`,
  '20 * * * * deleteExpiredRecords',
].join('\n');

/** The queue reports every finished job at its info level. */
const LOG_METHODS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export function createJobRunner({
  services,
  pool,
  concurrency,
  logger,
}: JobRunnerOptions): JobRunner {
  const context = { ...services, database: createDatabase(pool), logger };
  const queueOptions = {
    pgPool: pool,
    concurrency,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => logger[LOG_METHODS[level]](message)),
  };
  const stopController = new AbortController();
  let supervision: Promise<void> | undefined;

  async function startRunner(): Promise<Runner> {
    await enqueueDueWork(context);
    const taskList = createTaskList({
      ...context,
      reportError: (error) => logger.error(error, 'A job failed'),
    });
    // Without a batch delay, a failure to mark a job as done is an unhandled rejection.
    const preset = { worker: { completeJobBatchDelay: 0 } };
    return run({ ...queueOptions, taskList, crontab: CRONTAB, preset });
  }

  return {
    start() {
      supervision = superviseRunner(startRunner, stopController.signal, (error) =>
        logger.error(error, 'The job runner failed'),
      );
    },

    async stop() {
      stopController.abort();
      await supervision;
    },

    async runDueJobs() {
      const errors: unknown[] = [];
      const taskList = createTaskList({ ...context, reportError: (error) => errors.push(error) });
      while ((await enqueueDueWork(context)) > 0) {
        await runOnce({ ...queueOptions, taskList });
        if (errors.length > 0) {
          throw errors[0];
        }
      }
    },
  };
}
