import { expect, it } from 'vitest';

import { parseTotal } from './parseLines';

const ITEMS = ['Pie|15.00', 'Ale|5.00'];
const TAXED_ITEMS = [...ITEMS, 'Subtotal|20.00', 'Tax|1.60'];
const BILL = [...TAXED_ITEMS, 'Total|21.60'];

it.each([
  'Amount due',
  'Summe EUR',
  'Zu zahlen',
  'Totaal',
  'Total TTC',
  'Importe',
  'Totale',
  'T0TALDUE',
  'Tolal',
  'Total including GST',
])('reads the total labelled %s', (label) => {
  expect(parseTotal([`${label}|21.60`])).toBe(2160);
});

it.each([
  ['cash and change', ['Cash|50.00', 'Change|28.40']],
  ['a balance after a gift card', ['Gift card|-10.00', 'Balance due|11.60']],
  ['a suggested tip with a heading', ['Suggested tip', 'Tip|4.00', 'Total|25.60']],
  ['a choice of tips', ['18% tip|3.60', 'Total|25.20', '20% tip|4.00', 'Total|25.60']],
  ['a suggested tip on one line', ['20%: Tip $4.00 Total $25.60']],
  ['a tax table', ['Tax summary', 'A 8% 20.00|1.60', 'Total 20.00|1.60']],
  ['savings', ['Total savings|30.00']],
  ['a share per person', ['Total per person|10.80']],
])('ignores %s below the total', (_, footerLines) => {
  expect(parseTotal([...BILL, ...footerLines])).toBe(2160);
});

it('ignores the subtotals of food and bar', () => {
  const lines = ['Pie|15.00', 'Food total|15.00', 'Ale|5.00', 'Bar subtotal|5.00'];

  expect(parseTotal([...lines, 'Tax|1.60', 'Total|21.60'])).toBe(2160);
});

it('includes a gratuity between two totals', () => {
  expect(parseTotal([...BILL, 'Gratuity 20%|4.00', 'Total|25.60'])).toBe(2560);
});

it('includes a tip that was added to the payment', () => {
  expect(parseTotal([...BILL, 'Visa|21.60', 'Tip|4.00', 'Total|25.60'])).toBe(2560);
});

it('applies a rounding that is printed without its sign', () => {
  expect(parseTotal(['Rice|12.52', 'Total|12.52', 'Rounding|0.02', '|12.50'])).toBe(1250);
});

it('finds a total without a keyword by arithmetic', () => {
  expect(parseTotal([...TAXED_ITEMS, 'Takeaway|21.60'])).toBe(2160);
});

it('corrects a misread total from the cash and change', () => {
  expect(parseTotal([...TAXED_ITEMS, 'Total|21.80', 'Cash|30.00', 'Change|8.40'])).toBe(2160);
});

it('corrects a total whose currency symbol was read as a digit', () => {
  expect(parseTotal([...TAXED_ITEMS, 'Total|521.60'])).toBe(2160);
});

it('keeps the first digit of the total when an item is illegible', () => {
  expect(parseTotal(['Pie|#?!', 'Ale|4.50', 'Total|34.50'])).toBe(3450);
});

it('keeps the total when the subtotal is misread', () => {
  expect(parseTotal([...ITEMS, 'Subtotal|28.00', 'Tax|1.60', 'Total|21.60'])).toBe(2160);
});

it('returns no total when either the tax or the total is misread', () => {
  expect(parseTotal([...TAXED_ITEMS, 'Total|21.80'])).toBeNull();
});

it('returns no total for items without a summary', () => {
  expect(parseTotal(ITEMS)).toBeNull();
});

it('returns no total above the maximum of the currency', () => {
  expect(parseTotal(['Total|10,000,000.01'])).toBeNull();
});
