import { setTimeout } from 'node:timers/promises';

import type { Runner } from 'graphile-worker';

const RESTART_DELAY_MS = 1000;

/**
 * Keeps one runner going until `signal` aborts, and resolves when the last one has stopped. A runner
 * is replaced when it cannot mark a job as done, as during a database outage.
 */
export async function superviseRunner(
  startRunner: () => Promise<Runner>,
  signal: AbortSignal,
  onError: (error: unknown) => void,
): Promise<void> {
  async function runUntilStopped(): Promise<void> {
    const runner = await startRunner();
    if (signal.aborted) {
      return runner.stop();
    }
    const stopRunner = (): void => void runner.stop().catch(onError);
    signal.addEventListener('abort', stopRunner);

    // In graphile-worker 0.17, `runner.promise` never settles after a second fatal error.
    const fatalError = new Promise((resolve) => runner.events.once('pool:fatalError', resolve));
    try {
      await Promise.race([runner.promise, fatalError.then(stopRunner)]);
    } finally {
      signal.removeEventListener('abort', stopRunner);
    }
  }

  while (!signal.aborted) {
    await runUntilStopped().catch(async (error: unknown) => {
      onError(error);
      await setTimeout(RESTART_DELAY_MS);
    });
  }
}
