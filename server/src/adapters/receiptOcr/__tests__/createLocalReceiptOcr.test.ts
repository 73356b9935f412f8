import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { afterAll, expect, it } from 'vitest';

import { createLocalReceiptOcr } from '../createLocalReceiptOcr';
import { renderReceiptImage } from './renderReceiptImage';

const LUNCH_LINES = [
  ['Harbour Street Kitchen'],
  ['Mushroom Pizza', '14.50'],
  ['Green Salad', '8.25'],
  ['Subtotal', '22.75'],
  ['Sales Tax', '1.82'],
  ['Total', '24.57'],
] as const;

const receiptOcr = createLocalReceiptOcr();
const imageDirectory = await mkdtemp(join(tmpdir(), 'dueleaf-receipts-'));

afterAll(async () => {
  await receiptOcr.close();
  await rm(imageDirectory, { recursive: true });
});

async function saveImage(content: Buffer) {
  const imagePath = join(imageDirectory, randomUUID());
  await writeFile(imagePath, content);
  return pathToFileURL(imagePath).href;
}

it.each([0, 90, 180, 270, 12, 250])('reads a receipt rotated by %i degrees', async (degrees) => {
  const imageUri = await saveImage(await renderReceiptImage(LUNCH_LINES, degrees));

  expect(await receiptOcr.recognize(imageUri, 'USD')).toEqual({
    items: [
      { label: 'Mushroom Pizza', amountMinor: 1450 },
      { label: 'Green Salad', amountMinor: 825 },
    ],
    chargesMinor: 182,
    totalMinor: 2457,
  });
});

it('reads a receipt in a zero-decimal currency', async () => {
  const image = await renderReceiptImage([
    ['Table', '12'],
    ['Miso Ramen', '¥1,200'],
    ['Green Tea', '¥350'],
    ['Total', '¥1,550'],
  ]);

  expect(await receiptOcr.recognize(await saveImage(image), 'JPY')).toEqual({
    items: [
      { label: 'Miso Ramen', amountMinor: 1200 },
      { label: 'Green Tea', amountMinor: 350 },
    ],
    totalMinor: 1550,
  });
});

it('reads every item of a long, narrow receipt', async () => {
  const itemLines = Array(60)
    .fill(['Oat Milk', '1.25'])
    .with(4, ['Colgate Total', '1.25'])
    .with(30, ['Total Yogurt', '1.25']);
  const image = await renderReceiptImage([...itemLines, ['Balance', '75.00']]);

  const { items } = await receiptOcr.recognize(await saveImage(image), 'USD');

  expect(items.map(({ amountMinor }) => amountMinor)).toEqual(Array(60).fill(125));
});

it('returns no items and a null total for a blank image', async () => {
  const imageUri = await saveImage(await renderReceiptImage([]));

  expect(await receiptOcr.recognize(imageUri, 'USD')).toEqual({ items: [], totalMinor: null });
});

it('rejects a file that is not an image', async () => {
  const imageUri = await saveImage(Buffer.from('plain text'));

  await expect(receiptOcr.recognize(imageUri, 'USD')).rejects.toThrow('unsupported image format');
});
