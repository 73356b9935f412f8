import { ApiError } from '@dueleaf/domain';

import type { PreviewInput, PreviewOutput } from './createPreviewRunner';
import { previewImport } from './previewImport';

async function computeOutput({ file, context }: PreviewInput): Promise<PreviewOutput> {
  try {
    return { preview: await previewImport(file, context) };
  } catch (error) {
    if (error instanceof ApiError) {
      return { error: { code: error.code, message: error.message } };
    }
    throw error;
  }
}

process.on('message', (input: PreviewInput) => {
  void computeOutput(input).then((output) => process.send?.(output));
});
