import { File } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import axios from 'axios';

/** A white image of 8 by 8 pixels. */
const JPEG_BYTES = Buffer.from(
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAACP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AVL//2Q==',
  'base64',
);
const PDF_BYTES = Buffer.from(
  '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF',
);

const bytesByUri = new Map();

function writeFile(bytes) {
  const uri = `file:///${randomUUID()}`;
  bytesByUri.set(uri, bytes);
  return uri;
}

export function readFile(uri) {
  if (!bytesByUri.has(uri)) {
    throw new Error(`No file exists at uri ${uri}`);
  }
  return bytesByUri.get(uri);
}

function createLocalFile({ bytes, ...fields }) {
  return { uri: writeFile(bytes), sizeBytes: bytes.length, ...fields };
}

/** `fields` may replace `bytes` or any field of the LocalFile. */
export function createJpegFile(fields = {}) {
  return createLocalFile({
    bytes: JPEG_BYTES,
    fileName: 'photo.jpg',
    mimeType: 'image/jpeg',
    ...fields,
  });
}

export function createPdfFile(fields = {}) {
  return createLocalFile({
    bytes: PDF_BYTES,
    fileName: 'contract.pdf',
    mimeType: 'application/pdf',
    ...fields,
  });
}

export function createCsvFile(text, fields = {}) {
  return createLocalFile({
    bytes: Buffer.from(text),
    fileName: 'list.csv',
    mimeType: 'text/csv',
    ...fields,
  });
}

export function createFakeFilePicker() {
  return {
    takePhoto: jest.fn(async () => createJpegFile()),
    pickPhoto: jest.fn(async () => createJpegFile()),
    pickPdf: jest.fn(async () => createPdfFile()),
    pickSpreadsheet: jest.fn(async () => null),
  };
}

/** `copies` and `downloads` map each key to its URI. */
export function createFakeFileStore() {
  const copies = new Map();
  const downloads = new Map();

  return {
    copies,
    downloads,
    saveCopy: async (key, { uri }) => void copies.set(key, writeFile(readFile(uri))),
    getCopyUri: async (key) => copies.get(key) ?? null,
    listCopyKeys: async () => [...copies.keys()],
    async deleteCopy(key) {
      bytesByUri.delete(copies.get(key));
      copies.delete(key);
    },
    createTextFile: async (text) => createCsvFile(text),
    createFormPart: async ({ uri, fileName, mimeType }) =>
      new File([readFile(uri)], fileName, { type: mimeType }),
    async downloadFile({ url, token, cacheKey }) {
      if (!downloads.has(cacheKey)) {
        const headers = { Authorization: `Bearer ${token}` };
        const { data } = await axios(url, { headers, responseType: 'arraybuffer', proxy: false });
        downloads.set(cacheKey, writeFile(data));
      }
      return downloads.get(cacheKey);
    },
    deletePickedFile: jest.fn().mockResolvedValue(),
    deleteTemporaryFiles: async () => downloads.clear(),
  };
}
