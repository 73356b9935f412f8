import type { Currency } from '@dueleaf/domain';

import type { ParsedReceipt } from '../parsedReceipt';

/** `imageUri` is a `file:` URL. */
export type WorkerRequest = { imageUri: string; currency: Currency };

export type WorkerResponse = { receipt: ParsedReceipt } | { errorMessage: string };
