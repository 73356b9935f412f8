import { fileURLToPath } from 'node:url';

import type { WorkerRequest, WorkerResponse } from './messages';
import { loadModels } from '../engine/loadModels';
import { readTextBoxes } from '../engine/readTextBoxes';
import { parseReceipt } from '../parser/parseReceipt';

// The channel also closes when the parent is killed, so this process never outlives it.
process.on('disconnect', () => process.exit());

const models = await loadModels();

async function handleRequest({ imageUri, currency }: WorkerRequest): Promise<WorkerResponse> {
  try {
    const textBoxes = await readTextBoxes(models, fileURLToPath(imageUri));
    return { receipt: parseReceipt(textBoxes, currency) };
  } catch (error) {
    return { errorMessage: String(error) };
  }
}

// Node holds messages that arrive before the first listener is added.
process.on('message', (request: WorkerRequest) => {
  void handleRequest(request).then((response) => process.send?.(response));
});
