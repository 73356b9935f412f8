import { access, constants, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ApiError } from '@dueleaf/domain';

import type { FileStorage } from '../services';

const OWNER_ONLY_MODE = 0o700;

/** Converts a file system `error`, which has a `syscall`, to an `ApiError`. Rethrows any other. */
function throwStorageError(error: unknown): never {
  throw error instanceof Error && 'syscall' in error
    ? new ApiError('service_unavailable', 'The file storage is unavailable', { cause: error })
    : error;
}

export function createDiskFileStorage(rootDirectory: string): FileStorage {
  /** The key's first two characters spread the files over 256 directories. */
  function getFilePath(key: string): string {
    return path.resolve(rootDirectory, key.slice(0, 2), key);
  }

  return {
    async writeFile(key, content) {
      const filePath = getFilePath(key);
      try {
        await mkdir(path.dirname(filePath), { recursive: true, mode: OWNER_ONLY_MODE });
        // The row that refers to the file commits next, so the content must be durable first.
        await writeFile(filePath, content, { flush: true });
      } catch (error) {
        throwStorageError(error);
      }
    },
    async getReadablePath(key) {
      const filePath = getFilePath(key);
      await access(filePath, constants.R_OK).catch(throwStorageError);
      return filePath;
    },
    deleteFile: (key) => rm(getFilePath(key), { force: true }),
  };
}
