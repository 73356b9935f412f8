import { rename, rm, writeFile } from 'node:fs/promises';

import { expect, it, vi } from 'vitest';

import { lockAttachmentCommit } from './databaseLocks';
import { setUpProduction, WAIT_OPTIONS } from './processFixtures';
import { startStalledUpload } from './stalledUpload';
import { buildUpload, createPdf, createPng, listStoredKeys } from '../files';
import { fetchFieldValues } from '../queries';

/** Replaces `directory` with a file. Unlike a permission change, that also fails for root. */
async function runWithoutDirectory<Result>(directory: string, operation: () => Promise<Result>) {
  await rename(directory, `${directory}.original`);
  await writeFile(directory, '');
  try {
    return await operation();
  } finally {
    await rm(directory);
    await rename(`${directory}.original`, directory);
  }
}

async function setUpAttachmentUpload(settings = {}) {
  const { production, lender, createDebtFor } = await setUpProduction({ settings });
  const debt = await createDebtFor('sam@example.com', { remindersPaused: true });
  const url = `/debts/${debt.id}/attachments`;
  const uploadAttachment = () => production.sendRequest('POST', url, buildUpload(createPdf()));
  return { production, lender, url, uploadAttachment };
}

it('returns 503 only on the routes that need the storage', async () => {
  const { production, url, uploadAttachment } = await setUpAttachmentUpload();
  const attachment = (await uploadAttachment()).body;
  const receipt = buildUpload(await createPng(), { currency: 'EUR' });

  const statuses = await runWithoutDirectory(production.storageDirectory, async () => ({
    upload: (await uploadAttachment()).status,
    scan: (await production.sendRequest('POST', '/receipts', receipt)).status,
    download: (await production.sendRequest('GET', `/attachments/${attachment.id}`)).status,
    list: (await production.sendRequest('GET', url)).status,
  }));

  expect(statuses).toEqual({ upload: 503, scan: 503, download: 503, list: 200 });
});

it('stores one row and one file when a failed upload is retried after the outage', async () => {
  const { production, lender, url, uploadAttachment } = await setUpAttachmentUpload();
  await runWithoutDirectory(production.storageDirectory, uploadAttachment);

  const { storageKey } = (await uploadAttachment()).body;

  expect(await fetchFieldValues(lender, url, 'storageKey')).toEqual([storageKey]);
  expect(await listStoredKeys(production)).toEqual([storageKey]);
});

it('refuses an upload when the free space is below STORAGE_RESERVE_MB', async () => {
  const { uploadAttachment } = await setUpAttachmentUpload({
    STORAGE_RESERVE_MB: '1000000000000000',
  });

  expect(await uploadAttachment()).toMatchObject({
    status: 503,
    body: { message: 'The file storage has too little free space' },
  });
});

it('keeps the file of an upload whose commit succeeds without confirmation', async () => {
  const { production, lender, url, uploadAttachment } = await setUpAttachmentUpload();
  const lock = await lockAttachmentCommit();
  const upload = uploadAttachment();
  await lock.waitForBlockedQueries(1);

  production.database.disconnect();
  production.database.restore();
  const { status } = await upload;
  await lock.release();

  const storageKey = await vi.waitUntil(
    async () => (await fetchFieldValues(lender, url, 'storageKey'))[0],
    WAIT_OPTIONS,
  );
  expect([status, await listStoredKeys(production)]).toEqual([500, [storageKey]]);
});

it('accepts an upload after more stalled uploads than may run at once were aborted', async () => {
  const { production, lender, url, uploadAttachment } = await setUpAttachmentUpload();
  const uploads = Array.from({ length: 25 }, () =>
    startStalledUpload(production.url + url, lender.token),
  );
  await vi.waitUntil(async () => (await listStoredKeys(production)).length === 10, WAIT_OPTIONS);

  uploads.forEach((upload) => upload.destroy());

  expect((await uploadAttachment()).status).toBe(201);
});
