import { expect, it } from 'vitest';

import { parseReceipt } from '../parseReceipt';
import { createTextBoxes } from './createTextBoxes';
import { parseItems } from './parseLines';

it.each([
  ['KWD', ['Tea|0.750', 'Rice|1.250', 'Total|KWD 2.000'], [750, 1250], 2000],
  ['TND', ['Tea|2,500', 'Rice|12,000', 'Total|14,500'], [2500, 12_000], 14_500],
  ['JOD', ['Tea|0.75', 'Rice|1.25', 'Total|2.00'], [750, 1250], 2000],
  ['IQD', ['Tea|1,000', 'Rice|5,500', 'Total|6,500'], [1_000_000, 5_500_000], 6_500_000],
  ['IDR', ['Tea|8.000', 'Rice|25.000', 'Total|33.000'], [800_000, 2_500_000], 3_300_000],
  ['MAD', ['Tea|12.00 MAD', 'Rice|30.00 MAD', 'Total MAD|42.00'], [1200, 3000], 4200],
] as const)('parses a receipt in %s', (currency, lines, itemAmountsMinor, totalMinor) => {
  expect(parseReceipt(createTextBoxes(lines), currency)).toMatchObject({
    items: itemAmountsMinor.map((amountMinor) => ({ amountMinor })),
    totalMinor,
  });
});

it('keeps items whose names are currency codes', () => {
  expect(parseItems(['PEN|2.00', 'CUP|3.00', 'Total|5.00'])).toEqual(['PEN: 200', 'CUP: 300']);
});
