import { fileURLToPath } from 'node:url';

import type { WorkerRequest, WorkerResponse } from './messages';
import { loadModels } from '../engine/loadModels';
import { recognizeReceipt } from '../recognizeReceipt';

// `disconnect` also fires when the parent is killed, so this process is never orphaned.
process.on('disconnect', () => process.exit());

const models = await loadModels();

async function handleRequest({ imageUri, currency }: WorkerRequest): Promise<WorkerResponse> {
  try {
    return { receipt: await recognizeReceipt(models, fileURLToPath(imageUri), currency) };
  } catch (error) {
    return { errorMessage: String(error) };
  }
}

// Node buffers IPC messages until the first `message` listener is added.
process.on('message', (request: WorkerRequest) => {
  void handleRequest(request).then((response) => process.send?.(response));
});
