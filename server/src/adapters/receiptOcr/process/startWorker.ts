import { fork } from 'node:child_process';

import { TIMEOUT_MESSAGE, type WorkerRequest, type WorkerResponse } from './messages';

export type Worker = {
  isRunning(): boolean;
  /** Must not be called concurrently. Kills the process when `timeoutMs` elapses. */
  sendRequest(request: WorkerRequest, timeoutMs: number): Promise<WorkerResponse>;
  stop(): Promise<void>;
};

export function startWorker(workerUrl: URL): Worker {
  // Node resolves `--import tsx` from the working directory.
  const child = fork(workerUrl, {
    execArgv: ['--import', 'tsx'],
    cwd: new URL('.', import.meta.url),
  });
  const closePromise = new Promise((resolve) => child.once('close', resolve));
  let isRunning = true;
  let resolveResponse: ((response: WorkerResponse) => void) | undefined;

  function terminateProcess(errorMessage: string): void {
    isRunning = false;
    child.kill('SIGKILL');
    resolveResponse?.({ errorMessage });
  }

  child.on('message', (response: WorkerResponse) => resolveResponse?.(response));
  child.on('error', (error) => terminateProcess(`the worker failed with ${String(error)}`));
  child.on('exit', (code, signal) =>
    terminateProcess(`the worker exited with code ${code} and signal ${signal}`),
  );

  return {
    isRunning: () => isRunning,

    sendRequest(request, timeoutMs) {
      const timer = setTimeout(() => terminateProcess(TIMEOUT_MESSAGE), timeoutMs);
      return new Promise<WorkerResponse>((resolve) => {
        resolveResponse = resolve;
        child.send(request);
      }).finally(() => clearTimeout(timer));
    },

    async stop() {
      terminateProcess('the worker was stopped');
      await closePromise;
    },
  };
}
