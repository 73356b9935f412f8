import { fork } from 'node:child_process';
import { once } from 'node:events';

import pLimit from 'p-limit';

import { createKeyedQueue } from '../security/keyedQueue';

interface ProcessLimits {
  maxHeapMb: number;
  timeoutMs: number;
}

/** Resolves to undefined if the process exceeded one of its `ProcessLimits`. */
export type ChildProcessTask<Input, Output> = (
  ownerId: string,
  input: Input,
) => Promise<Output | undefined>;

const MAX_PROCESS_COUNT = 2;

async function runProcess<Output>(
  moduleUrl: URL,
  input: object,
  { maxHeapMb, timeoutMs }: ProcessLimits,
): Promise<Output | undefined> {
  const child = fork(moduleUrl, {
    execArgv: ['--import', 'tsx', `--max-old-space-size=${maxHeapMb}`],
    // Node resolves `--import tsx` from the working directory.
    cwd: new URL('.', import.meta.url),
    serialization: 'advanced',
    timeout: timeoutMs,
    killSignal: 'SIGKILL',
  });
  let output: Output | undefined;
  child.once('message', (message) => {
    output = message as Output;
    child.kill();
  });
  // Sending fails only if the process has ended, which the `exit` event reports.
  child.send(input, () => {});

  await once(child, 'exit');
  if (output === undefined && !child.signalCode) {
    throw new Error(`${moduleUrl.pathname} exited with code ${child.exitCode} and no output`);
  }
  return output;
}

/**
 * Runs each call in a new process, which does not block the server's event loop and frees its
 * memory at exit. The module at `moduleUrl` must reply to one IPC message with one message.
 */
export function createChildProcessTask<Input extends object, Output>(
  moduleUrl: URL,
  limits: ProcessLimits,
): ChildProcessTask<Input, Output> {
  const limitConcurrency = pLimit(MAX_PROCESS_COUNT);
  const enqueueTask = createKeyedQueue({ concurrency: 1 });

  return (ownerId, input) =>
    enqueueTask(ownerId, () =>
      limitConcurrency(() => runProcess<Output>(moduleUrl, input, limits)),
    );
}
