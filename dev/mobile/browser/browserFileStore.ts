import type { FileStore } from '../../../mobile/src/shared/services/files';

const COPIES_CACHE = 'uploads';
const downloadUris = new Map<string, string>();

async function readBlob(url: string, options?: RequestInit): Promise<Blob> {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`GET ${url} answered with status ${response.status}`);
  }
  return response.blob();
}

/** Keeps the copies in the browser's Cache Storage, where they survive a reload. */
export const browserFileStore: FileStore = {
  async saveCopy(key, { uri }) {
    const cache = await caches.open(COPIES_CACHE);
    await cache.put(`/${key}`, new Response(await readBlob(uri)));
  },
  async getCopyUri(key) {
    const response = await caches.match(`/${key}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  async listCopyKeys() {
    const cache = await caches.open(COPIES_CACHE);
    return (await cache.keys()).map(({ url }) => new URL(url).pathname.slice(1));
  },
  async deleteCopy(key) {
    const cache = await caches.open(COPIES_CACHE);
    await cache.delete(`/${key}`);
  },
  createFormPart: async ({ uri, fileName, mimeType }) =>
    new File([await readBlob(uri)], fileName, { type: mimeType }),

  async downloadFile({ url, token, cacheKey }) {
    const headers = { Authorization: `Bearer ${token}` };
    const uri = downloadUris.get(cacheKey) ?? URL.createObjectURL(await readBlob(url, { headers }));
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
