import type { ReceiptOcr } from '../../services';
import { createRecognitionQueue } from './process/createRecognitionQueue';

/** Reads receipts with PP-OCRv4 in a child process, because inference blocks the event loop. */
export function createLocalReceiptOcr(): ReceiptOcr {
  return createRecognitionQueue({
    workerUrl: new URL('process/workerMain.ts', import.meta.url),
    // Shorter than the app's request timeout of 15 s.
    timeoutMs: 12_000,
    // A scan takes up to about 2 s, so a seventh pending request would exceed `timeoutMs`.
    maxPendingCount: 6,
    idleTimeoutMs: 60_000,
  });
}
