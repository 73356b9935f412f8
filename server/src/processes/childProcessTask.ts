import { fork } from 'node:child_process';
import { once } from 'node:events';

import { ApiError } from '@dueleaf/domain';
import pLimit from 'p-limit';

interface ProcessLimits {
  maxHeapMb: number;
  timeoutMs: number;
}

/** Resolves to undefined if the process exceeded one of its `ProcessLimits`. */
export type ChildProcessTask<Input, Output> = (input: Input) => Promise<Output | undefined>;

const MAX_PROCESS_COUNT = 2;
const MAX_PENDING_COUNT = 20;
const RETRY_AFTER_MS = 10_000;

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

  const [exitCode, signal] = await once(child, 'exit');
  if (output === undefined && !signal) {
    throw new Error(`${moduleUrl.pathname} exited with code ${exitCode} and no output`);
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

  return async (input) => {
    if (limitConcurrency.pendingCount >= MAX_PENDING_COUNT) {
      const message = `${MAX_PENDING_COUNT} requests are already waiting for a process`;
      throw new ApiError('rate_limited', message, { retryAfterMs: RETRY_AFTER_MS });
    }
    return limitConcurrency(() => runProcess<Output>(moduleUrl, input, limits));
  };
}
