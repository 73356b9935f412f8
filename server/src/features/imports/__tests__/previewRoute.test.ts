import { MAX_IMPORT_FILE_BYTES } from '@dueleaf/domain';
import { expect, it } from 'vitest';

import { buildUpload, listStoredKeys } from '../../../../test/files';
import { setUpLender } from '../../../../test/fixtures';
import { createWorkbook } from '../../../../test/importPreviews';

const CENTRAL_DIRECTORY_SIGNATURE = 'PK\x01\x02';
const UNCOMPRESSED_SIZE_OFFSET = 24;
const OVERSIZED_WORKBOOK = await createWorkbook({
  List: Array.from({ length: 900 }, (_, index) => [`${index}`.padEnd(30_000, 'a')]),
});

async function uploadFile(content: string | Buffer, answers?: Record<string, string>) {
  const { lender } = await setUpLender();
  return lender.post('/imports/preview', buildUpload(content, answers));
}

function falsifyDeclaredSizes(workbook: Buffer) {
  const copy = Buffer.from(workbook);
  for (const { index } of copy
    .toString('latin1')
    .matchAll(new RegExp(CENTRAL_DIRECTORY_SIGNATURE, 'g'))) {
    copy.writeUInt32LE(100, index + UNCOMPRESSED_SIZE_OFFSET);
  }
  return copy;
}

it("uses the lender's currency and region", async () => {
  const { lender } = await setUpLender({ lender: { homeCurrency: 'GBP', locale: 'en-GB' } });

  const { body } = await lender.post('/imports/preview', buildUpload('Ana\t5\t020 7946 0123'));

  expect(body.rows).toMatchObject([{ currency: 'GBP', phone: '+442079460123' }]);
});

it('stores nothing', async () => {
  const { server, lender } = await setUpLender();

  await lender.post('/imports/preview', buildUpload('Ana,5'));

  expect((await lender.get('/changes')).body).toMatchObject({ debtors: [], debts: [] });
  expect(await listStoredKeys(server)).toEqual([]);
});

it('reads the answers from the multipart fields', async () => {
  const answers = { columns: 'debtorName,,amount,dueDate', dateOrder: 'mdy' };

  const { body } = await uploadFile('Ana,3,75,04/05/2027', answers);

  expect(body.rows).toMatchObject([{ amountMinor: 7500, dueDate: '2027-04-05' }]);
});

it('refuses a field that is assigned twice', async () => {
  const { body } = await uploadFile('Ana,3,75', { columns: 'debtorName,amount,amount' });

  expect(body.fieldErrors).toEqual({ columns: 'must not assign a field to two columns' });
});

it('accepts 2,000 rows with long notes', async () => {
  const { body } = await uploadFile(
    `Name,Amount,Notes\n${`Ana,5,${'a'.repeat(200)}\n`.repeat(2000)}`,
  );

  expect(body.rows).toHaveLength(2000);
});

it.each([
  ['2,001 rows', 'Ana,5\n'.repeat(2001), 'import_too_many_rows'],
  ['500,000 rows', 'Ana,5\n'.repeat(500_000), 'import_too_many_rows'],
  [
    'a workbook of 2,001 rows',
    await createWorkbook({ List: Array(2001).fill(['Ana', 5]) }),
    'import_too_many_rows',
  ],
  ['more than 5 MB', Buffer.alloc(MAX_IMPORT_FILE_BYTES + 1, 'a'), 'payload_too_large'],
  ['a workbook that unpacks to more than 25 MB', OVERSIZED_WORKBOOK, 'payload_too_large'],
  [
    'such a workbook with false sizes',
    falsifyDeclaredSizes(OVERSIZED_WORKBOOK),
    'payload_too_large',
  ],
  ['a truncated workbook', OVERSIZED_WORKBOOK.subarray(0, 500), 'unsupported_media_type'],
])('refuses %s', async (_description, content, code) => {
  expect((await uploadFile(content)).body.code).toBe(code);
});

it('previews 16 concurrent files of one lender', async () => {
  const { lender } = await setUpLender();

  const responses = await Promise.all(
    Array.from({ length: 16 }, () =>
      lender.post('/imports/preview', buildUpload('Name,Amount\nSam,5')),
    ),
  );

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(16);
});
