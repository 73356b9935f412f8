import { expect, it, onTestFinished } from 'vitest';

import type { ReceiptOcr } from '../../../../services';
import { createRecognitionQueue } from '../createRecognitionQueue';

function createQueue(options = {}) {
  const queue = createRecognitionQueue({
    workerUrl: new URL('fakeWorker.ts', import.meta.url),
    timeoutMs: 30_000,
    maxPendingCount: 3,
    idleTimeoutMs: 30_000,
    ...options,
  });
  onTestFinished(() => queue.close());
  return queue;
}

async function getWorkerProcessId(queue: ReceiptOcr) {
  return (await queue.recognize('image', 'USD')).totalMinor!;
}

/** Sends all requests at once, and returns the label or the error message of each. */
function recognizeAll(queue: ReceiptOcr, imageUris: string[]) {
  return Promise.all(
    imageUris.map((imageUri) =>
      queue.recognize(imageUri, 'USD').then(
        ({ items }) => items[0].label,
        (error) => error.message,
      ),
    ),
  );
}

function isProcessRunning(processId: number) {
  try {
    return process.kill(processId, 0);
  } catch {
    return false;
  }
}

it('resolves each concurrent request with its own result', async () => {
  expect(await recognizeAll(createQueue(), ['a', 'b', 'c'])).toEqual(['a', 'b', 'c']);
});

it('rejects a request beyond maxPendingCount', async () => {
  const queue = createQueue({ maxPendingCount: 2 });

  expect(await recognizeAll(queue, ['a', 'b', 'c'])).toEqual([
    'a',
    'b',
    'The recognition queue is full: maxPendingCount is 2',
  ]);
});

it('fails only the request that crashes the worker', async () => {
  expect(await recognizeAll(createQueue(), ['crash', 'b'])).toEqual([
    'Recognition of crash failed: the worker exited with code 3 and signal null',
    'b',
  ]);
});

it('counts the time in the queue towards the timeout', async () => {
  const queue = createQueue({ timeoutMs: 500 });

  expect(await recognizeAll(queue, ['hang', 'b'])).toEqual([
    'Recognition of hang failed: the request timed out',
    'Recognition of b failed: the request timed out',
  ]);
});

it('replaces the worker after a timeout', async () => {
  const queue = createQueue({ timeoutMs: 4000 });
  await recognizeAll(queue, ['hang']);

  expect(await recognizeAll(queue, ['b'])).toEqual(['b']);
});

it('reuses the worker after an unreadable image', async () => {
  const queue = createQueue();
  const processId = await getWorkerProcessId(queue);

  await recognizeAll(queue, ['unreadable']);

  expect(await getWorkerProcessId(queue)).toBe(processId);
});

it('terminates the worker after idleTimeoutMs', async () => {
  const processId = await getWorkerProcessId(createQueue({ idleTimeoutMs: 10 }));

  await expect.poll(() => isProcessRunning(processId), { timeout: 10_000 }).toBe(false);
});

it('terminates the worker on close', async () => {
  const queue = createQueue();
  const processId = await getWorkerProcessId(queue);

  await queue.close();

  expect(isProcessRunning(processId)).toBe(false);
});

it('rejects a request after close', async () => {
  const queue = createQueue();
  await queue.close();

  await expect(queue.recognize('a', 'USD')).rejects.toThrow('the queue is closed');
});
