import { Logger, parseCrontab, run, type RunnerOptions } from 'graphile-worker';

import { enqueueDueWork } from './enqueueDueWork';
import { createTaskList } from './taskList';
import { createDatabase } from '../database/connection';
import { createPool } from '../database/pool';
import { JOB_PRIORITIES } from '../jobs/jobQueue';
import { runWithRestarts } from '../jobs/runWithRestarts';
import type { ServerContext } from '../services';

export interface JobRunner {
  /** Runs jobs as they are enqueued, and `enqueueDueWork` every minute. */
  start: () => void;
  /** Starts no further message, waits for the running jobs, and closes their connections. */
  stop: () => Promise<void>;
}

interface JobRunnerOptions {
  databaseUrl: string;
  serverContext: ServerContext;
  concurrency: number;
}

const CRON_ITEMS = parseCrontab(`
* * * * * enqueueDueWork ?priority=${JOB_PRIORITIES.high}
20 * * * * deleteExpiredRecords
`);

/** Longer than the request timeout, because a timeout in `recordSendResult` repeats the message. */
const JOB_STATEMENT_TIMEOUT_MS = 120_000;

/** Each of the four runners listens on a connection, and the cron schedule uses another. */
const RUNNER_CONNECTION_COUNT = 5;

/** graphile-worker reports every finished job at its info level. */
const LOG_METHODS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export function createJobRunner({
  databaseUrl,
  serverContext,
  concurrency,
}: JobRunnerOptions): JobRunner {
  const { emailSender, logger } = serverContext;
  const emailConcurrency = emailSender.connectionCount;
  const pool = createPool({
    databaseUrl,
    maxConnectionCount: 3 * concurrency + emailConcurrency + RUNNER_CONNECTION_COUNT,
    statementTimeoutMs: JOB_STATEMENT_TIMEOUT_MS,
    onError: (error) => logger.error(error, 'Database connection failed'),
  });
  const context = { ...serverContext, database: createDatabase(pool), lenderLockQueue: undefined };
  const stopController = new AbortController();
  const { sendEmailReminders, sendAlertEmail, sendSmsReminders, sendEmailCode, ...otherTasks } =
    createTaskList(context, (error) => logger.error(error, 'A job failed'), stopController.signal);

  const sharedOptions: RunnerOptions = {
    pgPool: pool,
    concurrency,
    parsedCronItems: [],
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => logger[LOG_METHODS[level]](message)),
    // Without a batch delay, a failure to mark a job as done is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0 } },
  };

  // Email, SMS and codes have their own runners, so that a slow provider delays no other job.
  const startFunctions = [
    () =>
      run({
        ...sharedOptions,
        taskList: { sendEmailReminders, sendAlertEmail },
        concurrency: emailConcurrency,
      }),
    () => run({ ...sharedOptions, taskList: { sendSmsReminders } }),
    () => run({ ...sharedOptions, taskList: { sendEmailCode } }),
    () =>
      enqueueDueWork(context).then(() =>
        run({ ...sharedOptions, taskList: otherTasks, parsedCronItems: CRON_ITEMS }),
      ),
  ];

  let runnersStopped: Promise<unknown> | undefined;

  return {
    start() {
      const onError = (error: unknown): void => logger.error(error, 'A job runner failed');
      runnersStopped = Promise.all(
        startFunctions.map((startRunner) =>
          runWithRestarts(startRunner, stopController.signal, onError),
        ),
      );
    },

    async stop() {
      stopController.abort();
      await runnersStopped;
      // Also waits for the sends of a runner that was restarted, because each holds a connection.
      await pool.end();
    },
  };
}
