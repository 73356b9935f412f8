import { setTimeout } from 'node:timers/promises';

import { Logger, runOnce } from 'graphile-worker';

import { enqueueDueWork } from '../../server/src/app/enqueueDueWork';
import { createTaskList } from '../../server/src/app/taskList';
import { createDatabase } from '../../server/src/database/connection';
import { createPool } from '../../server/src/database/pool';
import type { ServerContext } from '../../server/src/services';

interface ManualJobRunner {
  /** Runs jobs until nothing is due at the clock's time. Rejects if one of them fails. */
  runDueJobs: () => Promise<void>;
  close: () => Promise<void>;
}

const PASS_DELAY_STEP_MS = 10;
const MAX_PASS_DELAY_MS = 200;

/** Runs the server's jobs on request, for code that sets the clock. */
export function createManualJobRunner(
  serverContext: ServerContext,
  databaseUrl: string,
  concurrency: number,
): ManualJobRunner {
  const pgPool = createPool({
    databaseUrl,
    maxConnectionCount: concurrency + 4,
    statementTimeoutMs: 0,
    onError: (error) => serverContext.logger.error(error, 'Database connection failed'),
  });
  const context = {
    ...serverContext,
    database: createDatabase(pgPool),
    lenderLockQueue: undefined,
  };
  const logger = new Logger(() => () => {});

  async function runDueJobs(): Promise<void> {
    const errors: unknown[] = [];
    const taskList = createTaskList(context, (error) => errors.push(error));

    for (let passIndex = 0; (await enqueueDueWork(context)) > 0; passIndex += 1) {
      await runOnce({ pgPool, concurrency, taskList, logger, noHandleSignals: true });
      if (errors.length > 0) {
        throw errors[0];
      }
      // Work that is still due after a pass is being handled by another runner.
      await setTimeout(Math.min(passIndex * PASS_DELAY_STEP_MS, MAX_PASS_DELAY_MS));
    }
  }

  return { runDueJobs, close: () => pgPool.end() };
}
