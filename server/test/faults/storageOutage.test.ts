import { rename, rm, writeFile } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { setUpProduction } from './processFixtures';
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

async function setUpAttachmentUpload() {
  const { production, lender, createDebtFor } = await setUpProduction();
  const url = `/debts/${(await createDebtFor('sam@example.com')).id}/attachments`;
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
