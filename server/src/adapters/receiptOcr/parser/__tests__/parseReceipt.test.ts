import { CURRENCIES } from '@dueleaf/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseReceipt } from '../parseReceipt';
import { createTextBoxes } from './createTextBoxes';

const BILL_BOXES = createTextBoxes(['Pie|15.00', 'Ale|5.00', 'Tax|1.60', 'Total|21.60']);
const EXPECTED_BILL = {
  items: [
    { label: 'Pie', amountMinor: 1500 },
    { label: 'Ale', amountMinor: 500 },
  ],
  totalMinor: 2160,
  chargesMinor: 160,
};

it.each([0.07, -0.07])('groups rows with a slope of %d', (slope) => {
  const boxes = BILL_BOXES.map((box) => ({
    ...box,
    slope,
    centerY: box.centerY + slope * box.centerX,
  }));

  expect(parseReceipt(boxes, 'USD')).toEqual(EXPECTED_BILL);
});

it.each([0.7, -0.7])('aligns prices that are displaced by %d rows', (rowOffset) => {
  const boxes = BILL_BOXES.map((box) =>
    /\d/.test(box.text) ? { ...box, centerY: box.centerY + rowOffset * box.height } : box,
  );

  expect(parseReceipt(boxes, 'USD')).toEqual(EXPECTED_BILL);
});

it.each([
  ['JPY', ['Staff|15', 'Udon|¥1,200', 'Tea|¥350', '合計|¥1,550'], [1200, 350], 1550],
  ['KRW', ['Rice 9,000 2|18,000', 'Tea|4,500', 'Total|W22,500'], [18000, 4500], 22500],
  ['HUF', ['Leves|3 490 Ft', 'Tea|890 Ft', 'Total|4 380 Ft'], [349000, 89000], 438000],
  ['SEK', ['Meny|1 200,00', 'Kaffe|90,00', 'Totalt|1 290,00'], [120000, 9000], 129000],
  ['INR', ['Dosa|300', 'Lassi|200', 'GST 5%|25.00', 'Total|525'], [30000, 20000], 52500],
  ['USD', ['Steak|2 240.00', 'Wine|1 190.00', 'Total|430.00'], [24000, 19000], 43000],
] as const)(
  'infers the number format of a receipt in %s',
  (currency, lines, amounts, totalMinor) => {
    expect(parseReceipt(createTextBoxes(lines), currency)).toMatchObject({
      items: amounts.map((amountMinor) => ({ amountMinor })),
      totalMinor,
    });
  },
);

const labelArbitrary = fc.oneof(
  fc.string(),
  fc.constantFrom('Total', 'Subtotal', 'Tax', 'Coupon', 'Cash'),
);
const priceArbitrary = fc.stringMatching(/^-?\d{0,9}[., ]?\d{0,3}$/);
const lineArbitrary = fc.tuple(labelArbitrary, priceArbitrary).map((columns) => columns.join('|'));

it.each([
  ['label', ''],
  ['amountMinor', 0],
] as const)('never returns an item whose %s is %j', (fieldName, invalidValue) => {
  fc.assert(
    fc.property(fc.array(lineArbitrary), fc.constantFrom(...CURRENCIES), (lines, currency) => {
      const { items } = parseReceipt(createTextBoxes(lines), currency);
      expect(items.map((item) => item[fieldName])).not.toContain(invalidValue);
    }),
    { seed: 1, numRuns: 300 },
  );
});
