import { TIMEOUT_MESSAGE, type WorkerRequest, type WorkerResponse } from './messages';
import { startWorker, type Worker } from './startWorker';
import type { ReceiptOcr } from '../../../services';

type QueueOptions = {
  workerUrl: URL;
  /** The timeout of one request, including its time in the queue. */
  timeoutMs: number;
  /** The maximum number of queued requests, including the running one. */
  maxPendingCount: number;
  idleTimeoutMs: number;
};

/**
 * Runs requests in order on one worker process, which is started on demand. A request rejects on
 * an unreadable image, a timeout, a crash, a full queue or `close`.
 */
export function createRecognitionQueue(options: QueueOptions): ReceiptOcr {
  const { workerUrl, timeoutMs, maxPendingCount, idleTimeoutMs } = options;
  let worker: Worker | undefined;
  let idleTimer: NodeJS.Timeout | undefined;
  let queueTail: Promise<unknown> = Promise.resolve();
  let pendingCount = 0;
  let isClosed = false;

  // A queued request needs no timer: every request before it has an earlier `deadlineMs`.
  async function runRequest(request: WorkerRequest, deadlineMs: number): Promise<WorkerResponse> {
    if (isClosed) {
      return { errorMessage: 'the queue is closed' };
    }
    const remainingMs = deadlineMs - performance.now();
    if (remainingMs <= 0) {
      return { errorMessage: TIMEOUT_MESSAGE };
    }
    if (!worker?.isRunning()) {
      worker = startWorker(workerUrl);
    }
    return worker.sendRequest(request, remainingMs);
  }

  function finishRequest(): void {
    pendingCount -= 1;
    if (pendingCount === 0) {
      idleTimer = setTimeout(() => void worker?.stop(), idleTimeoutMs).unref();
    }
  }

  return {
    async recognize(imageUri, currency) {
      if (pendingCount >= maxPendingCount) {
        throw new Error(`The recognition queue is full: maxPendingCount is ${maxPendingCount}`);
      }
      pendingCount += 1;
      clearTimeout(idleTimer);

      const deadlineMs = performance.now() + timeoutMs;
      const pendingResponse = queueTail
        .then(() => runRequest({ imageUri, currency }, deadlineMs))
        .finally(finishRequest);
      queueTail = Promise.allSettled([pendingResponse]);

      const response = await pendingResponse;
      if ('errorMessage' in response) {
        throw new Error(`Recognition of ${imageUri} failed: ${response.errorMessage}`);
      }
      return response.receipt;
    },

    async close() {
      isClosed = true;
      await worker?.stop();
    },
  };
}
