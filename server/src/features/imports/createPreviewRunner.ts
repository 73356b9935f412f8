import { ApiError, type ErrorResponse, type ImportPreview } from '@dueleaf/domain';

import { checkLineCount, checkUnpackedSize } from './files/fileLimits';
import { isZipArchive } from './files/readSheets';
import type { ImportContext } from './importContext';
import { previewImport } from './previewImport';
import { createChildProcessTask } from '../../processes/childProcessTask';

export interface PreviewInput {
  file: Buffer;
  context: ImportContext;
}

export type PreviewOutput = { preview: ImportPreview } | { error: ErrorResponse };

type PreviewRunner = (
  ownerId: string,
  file: Buffer,
  context: ImportContext,
) => Promise<ImportPreview>;

/** A text file up to this size is read in less time than a process needs to start. */
const MAX_IN_PROCESS_BYTES = 256 * 1024;

const PROCESS_LIMITS = { maxHeapMb: 256, timeoutMs: 30_000 };

/** Returns a variant of `previewImport` in which no file can block or crash the server process. */
export function createPreviewRunner(): PreviewRunner {
  const previewInChildProcess = createChildProcessTask<PreviewInput, PreviewOutput>(
    new URL('./previewProcessMain.ts', import.meta.url),
    PROCESS_LIMITS,
  );

  return async (ownerId, file, context) => {
    if (isZipArchive(file)) {
      await checkUnpackedSize(file);
    } else {
      checkLineCount(file);
      if (file.length <= MAX_IN_PROCESS_BYTES) {
        return previewImport(file, context);
      }
    }

    const output = await previewInChildProcess(ownerId, { file, context });
    if (!output) {
      const { maxHeapMb, timeoutMs } = PROCESS_LIMITS;
      const message = `file cannot be read within ${maxHeapMb} MB and ${timeoutMs} ms`;
      throw new ApiError('payload_too_large', message);
    }
    if ('error' in output) {
      throw new ApiError(output.error.code, output.error.message);
    }
    return output.preview;
  };
}
