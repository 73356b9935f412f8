import sharp from 'sharp';
import { expect, it } from 'vitest';

import { buildUpload, createPng } from '../../../test/files';
import { setUpDebt } from '../../../test/fixtures';

it.each([
  ['a panorama', 16_000, 400, 'srgb', 200],
  ['a long receipt', 600, 20_000, 'srgb', 200],
  ['a 16-bit scan', 5000, 200, 'rgb16', 200],
  ['a width of 100,000 pixels', 100_000, 4, 'rgb16', 413],
  ['a height above 30,000 pixels', 601, 30_001, 'srgb', 413],
  ['an aspect ratio above 50', 1, 51, 'srgb', 413],
  ['a row above 90,000 bytes', 15_001, 301, 'rgb16', 413],
])(
  'for %s (%i by %i, %s), answers a thumbnail request with %i',
  async (_description, width, height, colorSpace, expectedStatus) => {
    const { lender, debt } = await setUpDebt();
    const image = await sharp(await createPng(width, height))
      .toColourspace(colorSpace)
      .toBuffer();
    const { id } = (await lender.post(`/debts/${debt.id}/attachments`, buildUpload(image))).body;

    expect((await lender.get(`/attachments/${id}/thumbnail`)).status).toBe(expectedStatus);
  },
);

it('refuses a receipt with a width of 100,000 pixels', async () => {
  const { lender } = await setUpDebt();
  const upload = buildUpload(await createPng(100_000, 4), { currency: 'EUR' });

  expect((await lender.post('/receipts', upload)).body.code).toBe('image_too_large');
});
