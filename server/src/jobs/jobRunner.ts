import { setTimeout } from 'node:timers/promises';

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

/** Without a batch delay, a failure to mark a job as done is an unhandled rejection. */
const RUNNER_PRESET = { worker: { completeJobBatchDelay: 0 } };

const PASS_DELAY_STEP_MS = 10;
const MAX_PASS_DELAY_MS = 200;

/** The queue reports every finished job at its info level. */
const LOG_METHODS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/** Each of the two runners needs one per job and one to listen. Another runs the cron schedule. */
export function countJobConnections(concurrency: number): number {
  return 2 * (concurrency + 1) + 1;
}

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
  let supervision: Promise<unknown> | undefined;

  const { remindDueDebtors, ...otherTasks } = createTaskList({
    ...context,
    reportError: (error) => logger.error(error, 'A job failed'),
  });

  async function startMainRunner(): Promise<Runner> {
    await enqueueDueWork(context);
    return run({ ...queueOptions, taskList: otherTasks, crontab: CRONTAB, preset: RUNNER_PRESET });
  }

  /** It is separate, so that a backlog cannot occupy the workers for which a lender waits. */
  function startReminderRunner(): Promise<Runner> {
    const taskList = { remindDueDebtors };
    return run({ ...queueOptions, taskList, parsedCronItems: [], preset: RUNNER_PRESET });
  }

  return {
    start() {
      const onError = (error: unknown): void => logger.error(error, 'A job runner failed');
      supervision = Promise.all([
        superviseRunner(startMainRunner, stopController.signal, onError),
        superviseRunner(startReminderRunner, stopController.signal, onError),
      ]);
    },

    async stop() {
      stopController.abort();
      await supervision;
    },

    async runDueJobs() {
      const errors: unknown[] = [];
      const taskList = createTaskList({ ...context, reportError: (error) => errors.push(error) });
      for (let passIndex = 0; await enqueueDueWork(context); passIndex += 1) {
        await runOnce({ ...queueOptions, taskList });
        if (errors.length > 0) {
          throw errors[0];
        }
        // What is still due after a pass is being handled by another runner.
        await setTimeout(Math.min(passIndex * PASS_DELAY_STEP_MS, MAX_PASS_DELAY_MS));
      }
    },
  };
}
