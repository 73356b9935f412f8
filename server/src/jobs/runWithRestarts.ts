import { setTimeout } from 'node:timers/promises';

import type { Runner } from 'graphile-worker';

const RESTART_DELAY_MS = 1000;

/**
 * Calls `startRunner` again whenever its runner stops or has a fatal error, as during a database
 * outage. Resolves when `signal` has aborted and the last runner has stopped.
 */
export async function runWithRestarts(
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
