import { describe, expect, it } from 'vitest';

import {
  buildUpload,
  createPdf,
  createPng,
  listStoredKeys,
  uploadReceipt,
} from '../../../../test/files';
import { setUpLender } from '../../../../test/fixtures';
import { renderReceiptImage } from '../../../adapters/receiptOcr/__tests__/renderReceiptImage';
import { createLocalReceiptOcr } from '../../../adapters/receiptOcr/createLocalReceiptOcr';

const failingReceiptOcr = {
  recognize: () => Promise.reject(new Error('timeout')),
  close: async () => {},
};

it('reads a receipt with the real engine', async () => {
  const { lender } = await setUpLender({ services: { receiptOcr: createLocalReceiptOcr() } });
  const image = await renderReceiptImage([
    ['Harbour Street Kitchen'],
    ['Mushroom Pizza', '14.50'],
    ['Green Salad', '8.25'],
    ['Total', '22.75'],
  ]);

  const response = await lender.post('/receipts', buildUpload(image, { currency: 'USD' }));

  expect(response).toMatchObject({
    status: 201,
    body: {
      currency: 'USD',
      totalMinor: 2275,
      items: [
        { amountMinor: 1450, debtorIds: [] },
        { amountMinor: 825, debtorIds: [] },
      ],
    },
  });
});

it('returns no items when recognition fails', async () => {
  const { lender } = await setUpLender({ services: { receiptOcr: failingReceiptOcr } });

  const response = await uploadReceipt(lender);

  expect(response).toMatchObject({ status: 201, body: { items: [], totalMinor: null } });
});

it('keeps the image when recognition fails', async () => {
  const { server, lender } = await setUpLender({ services: { receiptOcr: failingReceiptOcr } });

  const response = await uploadReceipt(lender);

  expect(await listStoredKeys(server)).toEqual([response.body.imageKey]);
});

it('skips recognition on request', async () => {
  const { lender } = await setUpLender();

  const response = await uploadReceipt(lender, { recognize: 'false' });

  expect(response.body).toMatchObject({ items: [], totalMinor: null });
});

describe.each([
  ['a PDF', async () => createPdf(), 'unsupported_media_type'],
  [
    'a corrupt image',
    async () => Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0]),
    'unsupported_media_type',
  ],
  ['an image over 50 megapixels', () => createPng(10_000, 5001), 'image_too_large'],
])('%s', (_description, createContent, expectedCode) => {
  it('is refused', async () => {
    const { lender } = await setUpLender();

    const response = await lender.post(
      '/receipts',
      buildUpload(await createContent(), { currency: 'EUR' }),
    );

    expect(response.body.code).toBe(expectedCode);
  });

  it('is not stored', async () => {
    const { server, lender } = await setUpLender();

    await lender.post('/receipts', buildUpload(await createContent(), { currency: 'EUR' }));

    expect(await listStoredKeys(server)).toEqual([]);
  });
});

it('accepts 100 uploads an hour', async () => {
  const { lender } = await setUpLender();

  const responses = await Promise.all(Array.from({ length: 101 }, () => uploadReceipt(lender)));

  expect(responses.filter(({ status }) => status !== 201)).toMatchObject([{ status: 429 }]);
});

it.each([
  ['2027-03-31T09:59:00Z', 1],
  ['2027-03-31T10:00:00Z', 0],
])('keeps an unused receipt for 30 days: at %s, %i file remains', async (time, expectedCount) => {
  const { server, lender } = await setUpLender({ now: '2027-03-01T10:00:00Z' });
  await uploadReceipt(lender);

  await server.runJobsAt(time);

  expect(await listStoredKeys(server)).toHaveLength(expectedCount);
});

it('responds with the recognized charges', async () => {
  const receiptOcr = {
    recognize: async () => ({ items: [], totalMinor: 1080, chargesMinor: 80 }),
    close: async () => {},
  };
  const { lender } = await setUpLender({ services: { receiptOcr } });

  const response = await uploadReceipt(lender);

  expect(response.body.chargesMinor).toBe(80);
});
