import { access, constants, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ApiError } from '../http/ApiError';
import type { FileStorage } from '../services';

const OWNER_ONLY_MODE = 0o700;

export function createDiskFileStorage(rootDirectory: string): FileStorage {
  /** The key's first two characters spread the files over 256 directories. */
  function getFilePath(key: string): string {
    return path.resolve(rootDirectory, key.slice(0, 2), key);
  }

  return {
    async writeFile(key, content) {
      const filePath = getFilePath(key);
      await mkdir(path.dirname(filePath), { recursive: true, mode: OWNER_ONLY_MODE });
      // The row that refers to the file commits next, so the content must be durable first.
      await writeFile(filePath, content, { flush: true });
    },
    async getReadablePath(key) {
      const filePath = getFilePath(key);
      await access(filePath, constants.R_OK).catch((cause: unknown) => {
        throw new ApiError('service_unavailable', 'The file storage is not readable', { cause });
      });
      return filePath;
    },
    deleteFile: (key) => rm(getFilePath(key), { force: true }),
  };
}
