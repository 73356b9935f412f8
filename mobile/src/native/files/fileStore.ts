/* eslint-disable @typescript-eslint/require-await -- The library is synchronous, and `async` turns its exceptions into rejections. */
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../../shared/services/files';

const COPIES_DIRECTORY = 'uploads';
const DOWNLOADS_DIRECTORY = 'downloads';
const TEXTS_DIRECTORY = 'texts';
/** The cache subdirectories to which the Expo modules write their output files. */
const OUTPUT_DIRECTORIES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];
/** At 4 bytes per character, this stays under the file systems' limit of 255 bytes. */
const MAX_FILE_NAME_LENGTH = 60;

/** Keeps the end of a long `fileName`, because viewers select the format by its extension. */
function sanitizeFileName(fileName: string): string {
  const characters = [...fileName.replace(/[\\/:*?"<>|#%^`[\]{}]|^\./g, '_')];
  return characters.slice(-MAX_FILE_NAME_LENGTH).join('');
}

function listEntries(directory: Directory): (Directory | File)[] {
  return directory.exists ? directory.list() : [];
}

function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) {
    entry.delete();
  }
}

/**
 * Derives the directory from `key` on every call, because iOS changes the app container's path at
 * each app update.
 */
function getCopyDirectory(key: string): Directory {
  return new Directory(Paths.document, COPIES_DIRECTORY, key);
}

/**
 * Stores each file in a separate directory, so that the share sheet shows its original `fileName`.
 */
export const fileStore: FileStore = {
  async saveCopy(key, { uri, fileName }) {
    const directory = getCopyDirectory(key);
    directory.create({ intermediates: true, idempotent: true });
    await new File(uri).copy(new File(directory, sanitizeFileName(fileName)), { overwrite: true });
  },
  getCopyUri: async (key) => listEntries(getCopyDirectory(key))[0]?.uri ?? null,
  listCopyKeys: async () =>
    listEntries(new Directory(Paths.document, COPIES_DIRECTORY)).map((entry) => entry.name),
  deleteCopy: async (key) => deleteIfExists(getCopyDirectory(key)),

  async createTextFile(text) {
    const fileName = `${randomUUID()}.txt`;
    const file = new File(Paths.cache, TEXTS_DIRECTORY, fileName);
    file.create({ intermediates: true });
    file.write(text);
    return { uri: file.uri, fileName, mimeType: 'text/plain', sizeBytes: file.size };
  },

  // React Native's XMLHttpRequest streams a part of this shape from disk.
  createFormPart: async ({ uri, fileName, mimeType }) =>
    ({ uri, name: fileName, type: mimeType }) as unknown as Blob,

  async downloadFile({ url, token, fileName, cacheKey }) {
    const directory = new Directory(Paths.cache, DOWNLOADS_DIRECTORY, cacheKey);
    const file = new File(directory, sanitizeFileName(fileName));
    if (file.exists) {
      return file.uri;
    }

    directory.create({ intermediates: true, idempotent: true });
    // Android streams into the destination file, so download to `partialFile` and rename it when
    // complete.
    const partialFile = new File(directory, `${randomUUID()}.partial`);
    try {
      await File.downloadFileAsync(url, partialFile, {
        headers: { Authorization: `Bearer ${token}` },
      });
    } catch (error) {
      deleteIfExists(partialFile);
      throw error;
    }
    await partialFile.move(file, { overwrite: true });
    return file.uri;
  },
  deleteTemporaryFiles: async () =>
    [DOWNLOADS_DIRECTORY, TEXTS_DIRECTORY, ...OUTPUT_DIRECTORIES].forEach((name) =>
      deleteIfExists(new Directory(Paths.cache, name)),
    ),
  deletePickedFile: async ({ uri }) => deleteIfExists(new File(uri)),
};
