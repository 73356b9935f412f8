import { fileURLToPath } from 'node:url';

import type { WorkerRequest, WorkerResponse } from './messages';
import { loadModels } from '../engine/loadModels';
import { recognizeReceipt } from '../recognizeReceipt';

// The channel also closes when the parent is killed, so this process never outlives it.
process.on('disconnect', () => process.exit());

const models = await loadModels();

async function handleRequest({ imageUri, currency }: WorkerRequest): Promise<WorkerResponse> {
  try {
    return { receipt: await recognizeReceipt(models, fileURLToPath(imageUri), currency) };
  } catch (error) {
    return { errorMessage: String(error) };
  }
}

// Node holds messages that arrive before the first listener is added.
process.on('message', (request: WorkerRequest) => {
  void handleRequest(request).then((response) => process.send?.(response));
});
