import { convertToLocalFile } from './browserFilePicker';
import type { FileStore } from '../../../mobile/src/shared/services/files';

const COPIES_CACHE_NAME = 'uploads';
const downloadUris = new Map<string, string>();

async function fetchBlob(url: string, options?: RequestInit): Promise<Blob> {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return response.blob();
}

/** Stores file copies in the browser's Cache Storage, which persists across page reloads. */
export const browserFileStore: FileStore = {
  async saveCopy(key, { uri }) {
    const cache = await caches.open(COPIES_CACHE_NAME);
    await cache.put(`/${key}`, new Response(await fetchBlob(uri)));
  },
  async getCopyUri(key) {
    const response = await caches.match(`/${key}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  async listCopyKeys() {
    const cache = await caches.open(COPIES_CACHE_NAME);
    return (await cache.keys()).map(({ url }) => new URL(url).pathname.slice(1));
  },
  async deleteCopy(key) {
    const cache = await caches.open(COPIES_CACHE_NAME);
    await cache.delete(`/${key}`);
  },
  createTextFile: (text) =>
    Promise.resolve(convertToLocalFile(new File([text], 'text.txt', { type: 'text/plain' }))),

  createFormPart: async ({ uri, fileName, mimeType }) =>
    new File([await fetchBlob(uri)], fileName, { type: mimeType }),

  async downloadFile({ url, token, cacheKey }) {
    const headers = { Authorization: `Bearer ${token}` };
    const uri =
      downloadUris.get(cacheKey) ?? URL.createObjectURL(await fetchBlob(url, { headers }));
    downloadUris.set(cacheKey, uri);
    return uri;
  },
  deletePickedFile: ({ uri }) => Promise.resolve(URL.revokeObjectURL(uri)),
  deleteTemporaryFiles() {
    downloadUris.forEach((uri) => URL.revokeObjectURL(uri));
    downloadUris.clear();
    return Promise.resolve();
  },
};
