import { once } from 'node:events';
import { request } from 'node:http';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { buildUpload, createPdf, listStoredKeys } from '../../../../test/files';
import { type FixtureOptions, setUpDebt } from '../../../../test/fixtures';
import { fetchAllItems, fetchLatestEvent } from '../../../../test/queries';
import { createDiskFileStorage } from '../../../adapters/diskFileStorage';

const TEN_MEGABYTES = 10_485_760;
const KEY_HEADER = { 'idempotency-key': 'key-1' };
const UNFINISHED_BODY =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF-1.7';
const WAIT_OPTIONS = { timeout: 20_000 };

async function setUpUploadUrl(options?: FixtureOptions) {
  const fixture = await setUpDebt(options);
  return { ...fixture, url: `/debts/${fixture.debt.id}/attachments` };
}

it('detects the type from the content', async () => {
  const { lender, url } = await setUpUploadUrl();

  const response = await lender.post(url, buildUpload(createPdf()));

  expect(response.body.mimeType).toBe('application/pdf');
});

it('keeps the id that the client chose', async () => {
  const { lender, debt, url } = await setUpUploadUrl();
  const id = '7b0c1f0e-6a53-4c0b-9e57-0d2f5b7a1c11';

  const response = await lender.post(url, buildUpload(createPdf(), { id }));

  expect(response.body).toMatchObject({ id, debtId: debt.id });
});

it('accepts a file of exactly 10 MB', async () => {
  const { lender, url } = await setUpUploadUrl();

  const response = await lender.post(url, buildUpload(createPdf(TEN_MEGABYTES)));

  expect(response).toMatchObject({ status: 201, body: { sizeBytes: TEN_MEGABYTES } });
});

it.each([
  ['Loan%20agreement.pdf', 'Loan agreement.pdf'],
  ['100% für Zoë.pdf', '100% für Zoë.pdf'],
  ['..%2Fdirectory%5Cname%00.pdf', 'name .pdf'],
  [`${'a'.repeat(300)}.pdf`, `${'a'.repeat(116)}.pdf`],
])('normalizes the file name %s', async (fileName, expectedName) => {
  const { lender, url } = await setUpUploadUrl();

  const response = await lender.post(url, buildUpload(createPdf(), { fileName }));

  expect(response.body.fileName).toBe(expectedName);
});

it('audits the file name', async () => {
  const { lender, url } = await setUpUploadUrl();

  await lender.post(url, buildUpload(createPdf(), { fileName: 'loan.pdf' }));

  expect(await fetchLatestEvent(lender)).toMatchObject({
    type: 'attachment_added',
    detail: 'loan.pdf',
  });
});

it('reports the attachment in the change feed', async () => {
  const { lender, url } = await setUpUploadUrl();

  const { body: attachment } = await lender.post(url, buildUpload(createPdf()));

  expect((await lender.get('/changes')).body.attachments).toEqual([attachment]);
});

describe.each([
  ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg"/>', 415],
  ['an empty file', () => '', 415],
  ['a file over 10 MB', () => createPdf(TEN_MEGABYTES + 1), 413],
])('%s', (_description, createContent, expectedStatus) => {
  it('is refused', async () => {
    const { lender, url } = await setUpUploadUrl();

    const response = await lender.post(url, buildUpload(createContent()));

    expect(response.status).toBe(expectedStatus);
  });

  it('is not stored', async () => {
    const { server, lender, url } = await setUpUploadUrl();

    await lender.post(url, buildUpload(createContent()));

    expect(await listStoredKeys(server)).toEqual([]);
  });
});

it.each([
  ['application/json', '{}', 415],
  ['multipart/form-data', '', 400],
  ['multipart/form-data; boundary=b', '--b--', 400],
  ['multipart/form-data; boundary=b', UNFINISHED_BODY, 400],
])('refuses a malformed body of type %s: %j', async (contentType, body, expectedStatus) => {
  const { lender, url } = await setUpUploadUrl();

  const response = await lender.post(url, body, { 'content-type': contentType });

  expect(response.status).toBe(expectedStatus);
});

it('refuses three of eight concurrent uploads', async () => {
  const { lender, url } = await setUpUploadUrl();

  const responses = await Promise.all(
    Array.from({ length: 8 }, () => lender.post(url, buildUpload(createPdf()))),
  );

  expect(responses.filter(({ body }) => body.code === 'attachment_limit_reached')).toHaveLength(3);
});

it('stores five files for eight concurrent uploads', async () => {
  const { server, lender, url } = await setUpUploadUrl();

  await Promise.all(Array.from({ length: 8 }, () => lender.post(url, buildUpload(createPdf()))));

  expect(await listStoredKeys(server)).toHaveLength(5);
});

it('stores one row for a replayed upload', async () => {
  const { lender, url } = await setUpUploadUrl();
  const { body: attachment } = await lender.post(url, buildUpload(createPdf()), KEY_HEADER);

  await lender.post(url, buildUpload(createPdf()), KEY_HEADER);

  expect(await fetchAllItems(lender, url)).toEqual([attachment]);
});

it('stores one file for a replayed upload', async () => {
  const { server, lender, url } = await setUpUploadUrl();
  const { body: attachment } = await lender.post(url, buildUpload(createPdf()), KEY_HEADER);

  await lender.post(url, buildUpload(createPdf()), KEY_HEADER);

  expect(await listStoredKeys(server)).toEqual([attachment.storageKey]);
});

async function startUnfinishedUpload() {
  const { server, lender, url } = await setUpUploadUrl();
  const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const headers = {
    authorization: `Bearer ${lender.token}`,
    'content-type': 'multipart/form-data; boundary=b',
  };
  const upload = request(origin + url, { method: 'POST', headers }).on('error', () => {});
  onTestFinished(() => void upload.destroy());
  upload.write(UNFINISHED_BODY);
  return { server, upload };
}

it('refuses an oversized file before its upload has ended', async () => {
  const { upload } = await startUnfinishedUpload();

  upload.write(Buffer.alloc(TEN_MEGABYTES + 1000));

  const [response] = await once(upload, 'response');
  expect(response.statusCode).toBe(413);
});

it('deletes the partial file of an upload whose connection is lost', async () => {
  const { server, upload } = await startUnfinishedUpload();
  await vi.waitUntil(async () => (await listStoredKeys(server)).length > 0, WAIT_OPTIONS);

  upload.destroy();

  await expect.poll(() => listStoredKeys(server), WAIT_OPTIONS).toEqual([]);
});

it('refuses an idempotency key that was used for other content', async () => {
  const { lender, url } = await setUpUploadUrl();
  await lender.post(url, buildUpload(createPdf(100)), KEY_HEADER);

  const response = await lender.post(url, buildUpload(createPdf(101)), KEY_HEADER);

  expect(response.status).toBe(422);
});

it('returns 503 when the storage is not writable', async () => {
  // No directory can be created below a regular file.
  const fileStorage = createDiskFileStorage(import.meta.filename);
  const { lender, url } = await setUpUploadUrl({ services: { fileStorage } });

  const response = await lender.post(url, buildUpload(createPdf()));

  expect(response.status).toBe(503);
});

it('stores no row when the storage is not writable', async () => {
  const fileStorage = createDiskFileStorage(import.meta.filename);
  const { lender, url } = await setUpUploadUrl({ services: { fileStorage } });

  await lender.post(url, buildUpload(createPdf()));

  expect(await fetchAllItems(lender, url)).toEqual([]);
});

it.each(['\r\n', '\uFEFF', 'abcd\u0001\u0002\u0003\u0004'])(
  'accepts a PDF with %j before its header',
  async (prefix) => {
    const { lender, url } = await setUpUploadUrl();

    const response = await lender.post(url, buildUpload(`${prefix}%PDF-1.4\n`));

    expect(response.body.mimeType).toBe('application/pdf');
  },
);
