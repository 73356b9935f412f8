import { readdir } from 'node:fs/promises';

import sharp from 'sharp';

import type { TestLender } from './factories';
import type { TestServer } from './startTestServer';

export function createPdf(sizeBytes = 100) {
  const content = Buffer.alloc(sizeBytes, ' ');
  content.write('%PDF-1.7\n');
  return content;
}

export function createPng(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } })
    .png()
    .toBuffer();
}

/** Builds a multipart body. `fileName` and the declared MIME type do not depend on `content`. */
export function buildUpload(
  content: Buffer | string,
  { fileName = 'photo.jpg', ...fields }: Record<string, string> = {},
) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new Blob([content], { type: 'image/jpeg' }), fileName);
  return form;
}

export async function listStoredKeys(server: TestServer) {
  const entries = await readdir(server.storageDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

export async function uploadReceipt(lender: TestLender, fields: Record<string, string> = {}) {
  return lender.post('/receipts', buildUpload(await createPng(), { currency: 'EUR', ...fields }));
}
