import { ApiError } from '@dueleaf/domain';
import pLimit, { type LimitFunction } from 'p-limit';

export type KeyedQueue = <Result>(
  key: string,
  task: () => Result | Promise<Result>,
) => Promise<Result>;

interface KeyedQueueOptions {
  /** The number of tasks of one key that run at once. */
  concurrency: number;
  /** The number of running and waiting tasks of one key. Another throws `rate_limited`. */
  maxTaskCount?: number;
}

const DEFAULT_MAX_TASK_COUNT = 100;
const RETRY_AFTER_MS = 1000;

/** Creates an in-memory FIFO queue per key. Tasks with different keys do not wait for each other. */
export function createKeyedQueue({
  concurrency,
  maxTaskCount = DEFAULT_MAX_TASK_COUNT,
}: KeyedQueueOptions): KeyedQueue {
  const queues = new Map<string, { limit: LimitFunction; taskCount: number }>();

  return async (key, task) => {
    const queue = queues.get(key) ?? { limit: pLimit(concurrency), taskCount: 0 };
    if (queue.taskCount >= maxTaskCount) {
      const message = `Concurrent requests exceed the limit of ${maxTaskCount}`;
      throw new ApiError('rate_limited', message, { retryAfterMs: RETRY_AFTER_MS });
    }

    queues.set(key, queue);
    queue.taskCount += 1;
    try {
      return await queue.limit(task);
    } finally {
      queue.taskCount -= 1;
      if (queue.taskCount === 0) {
        queues.delete(key);
      }
    }
  };
}
