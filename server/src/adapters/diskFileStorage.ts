import { access, constants, mkdir, rm, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ApiError, MAX_FILE_BYTES } from '@dueleaf/domain';

import type { FileStorage } from '../services';

const OWNER_ONLY_DIRECTORY_MODE = 0o700;
const OWNER_ONLY_FILE_MODE = 0o600;

/** Converts a file system `error`, which has a `syscall`, to an `ApiError`. Rethrows any other. */
function throwStorageError(error: unknown): never {
  throw error instanceof Error && 'syscall' in error
    ? new ApiError('service_unavailable', 'The file storage is unavailable', { cause: error })
    : error;
}

function getDefaultReserveBytes(volumeBytes: number): number {
  return Math.min(1024 ** 3, volumeBytes / 10);
}

/** Refuses a file that could leave the volume with less than `reserveBytes` of free space. */
export function createDiskFileStorage(rootDirectory: string, reserveBytes?: number): FileStorage {
  let activeWriteCount = 0;

  /** The key's first two characters spread the files over 256 directories. */
  function getFilePath(key: string): string {
    return path.resolve(rootDirectory, key.slice(0, 2), key);
  }

  /** A stream's size is unknown, so each active write counts as `MAX_FILE_BYTES`. */
  async function checkFreeSpace(): Promise<void> {
    const { bavail, blocks, bsize } = await statfs(rootDirectory);
    const remainingBytes = bavail * bsize - activeWriteCount * MAX_FILE_BYTES;
    if (remainingBytes < (reserveBytes ?? getDefaultReserveBytes(blocks * bsize))) {
      throw new ApiError('service_unavailable', 'The file storage has too little free space');
    }
  }

  return {
    async writeFile(key, content) {
      const filePath = getFilePath(key);
      activeWriteCount += 1;
      try {
        await mkdir(path.dirname(filePath), { recursive: true, mode: OWNER_ONLY_DIRECTORY_MODE });
        await checkFreeSpace();
        // The row that refers to the file commits next, so the content must be durable first.
        await writeFile(filePath, content, { flush: true, mode: OWNER_ONLY_FILE_MODE });
      } catch (error) {
        throwStorageError(error);
      } finally {
        activeWriteCount -= 1;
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
