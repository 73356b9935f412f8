import { addMilliseconds, isWithinDuration } from '@dueleaf/domain';
import PQueue from 'p-queue';

import type { SendResult } from './attemptSend';
import type { Clock } from '../services';

/** Prepares, sends and records one email. Resolves with null if there was nothing to send. */
type SendOperation = () => Promise<SendResult | null>;

/** Starts an operation once an SMTP connection is free for it, so no prepared email waits. */
export interface EmailThrottle {
  /** Runs operations in order. One that has not started when `stopSignal` aborts is skipped. */
  runInOrder: (operation: SendOperation, stopSignal?: AbortSignal) => Promise<void>;
  /** Runs `operation` on the next free connection. */
  runWithPriority: (operation: SendOperation) => Promise<void>;
}

const INITIAL_INTERVAL_MS = 100;
const MAX_INTERVAL_MS = 5000;
const INTERVAL_DECAY_FACTOR = 0.9;
const SUCCESSES_PER_ADDED_CONNECTION = 50;

/**
 * A throttled send halves the connections in use and doubles the interval between sends. Successful
 * sends restore both gradually.
 */
export function createEmailThrottle(connectionCount: number, clock: Clock): EmailThrottle {
  const queue = new PQueue({ concurrency: connectionCount });
  let intervalMs = 0;
  let intervalStartAt = clock.getTime();
  let successCount = 0;

  function adjustRate(sendResult: SendResult | null): void {
    if (sendResult?.isThrottled) {
      intervalMs = Math.min(Math.max(2 * intervalMs, INITIAL_INTERVAL_MS), MAX_INTERVAL_MS);
      successCount = 0;
      queue.concurrency = Math.ceil(queue.concurrency / 2);
    } else if (sendResult?.result === 'sent') {
      intervalMs = Math.floor(intervalMs * INTERVAL_DECAY_FACTOR);
      successCount += 1;
      if (successCount % SUCCESSES_PER_ADDED_CONNECTION === 0) {
        queue.concurrency = Math.min(queue.concurrency + 1, connectionCount);
      }
    }
  }

  async function runAfterInterval(
    operation: SendOperation,
    stopSignal?: AbortSignal,
  ): Promise<void> {
    while (!stopSignal?.aborted && isWithinDuration(intervalStartAt, intervalMs, clock.getTime())) {
      await clock.waitUntil(addMilliseconds(intervalStartAt, intervalMs));
    }

    if (!stopSignal?.aborted) {
      intervalStartAt = clock.getTime();
      adjustRate(await operation());
    }
  }

  return {
    runInOrder: (operation, stopSignal) => queue.add(() => runAfterInterval(operation, stopSignal)),
    runWithPriority: (operation) => queue.add(() => operation().then(adjustRate), { priority: 1 }),
  };
}
