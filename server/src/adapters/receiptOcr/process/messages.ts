import type { Currency } from '@dueleaf/domain';

import type { RecognizedReceipt } from '../../../services';

/** `imageUri` is a `file:` URL. */
export type WorkerRequest = { imageUri: string; currency: Currency };

export type WorkerResponse = { receipt: RecognizedReceipt } | { errorMessage: string };

export const TIMEOUT_MESSAGE = 'the request timed out';
