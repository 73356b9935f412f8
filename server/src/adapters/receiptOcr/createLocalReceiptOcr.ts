import type { ReceiptOcr } from '../../services';
import { createRecognitionQueue } from './process/createRecognitionQueue';

/** Reads receipts with PP-OCRv4 in a child process, because inference blocks the event loop. */
export function createLocalReceiptOcr(): ReceiptOcr {
  return createRecognitionQueue({
    workerUrl: new URL('process/workerMain.ts', import.meta.url),
    // The app abandons a request after 15 s.
    timeoutMs: 12_000,
    // At about 2 s an image, a longer queue could not finish within timeoutMs.
    maxPendingCount: 6,
    idleTimeoutMs: 60_000,
  });
}
