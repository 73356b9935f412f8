import { expect, it } from 'vitest';

import { parseItems, parseTotal } from './parseLines';

const FIRST_ITEMS = ['Milk|2.10', 'Bread|3.20'];
const LAST_ITEMS = ['Rice|4.40', 'Tea|6.50', 'Soap|1.70'];
const EXPECTED_LAST_ITEMS = ['Rice: 440', 'Tea: 650', 'Soap: 170'];

it.each([
  'Colgate Total|3.90',
  'Birthday Card|3.90',
  'Choc Bar|3.90',
  'Bag Tax|0.10',
  'Beef RND Steak|3.90',
  'Subtotal|5.30',
  'Cheese|5.30',
  'Loyalty card|4417',
])('returns the items below %s when another price is illegible', (line) => {
  const lines = [...FIRST_ITEMS, line, 'Jam|#?!', ...LAST_ITEMS, 'Total|24.99', 'Visa|24.99'];

  expect(parseItems(lines).slice(-3)).toEqual(EXPECTED_LAST_ITEMS);
});

it.each(['Birthday Card|3.90', 'Beef RND Steak|3.90', 'Colgate Total|3.90'])(
  'returns the items below %s when the summary is outside the image',
  (line) => {
    expect(parseItems([...FIRST_ITEMS, line, ...LAST_ITEMS]).slice(-3)).toEqual(
      EXPECTED_LAST_ITEMS,
    );
  },
);

it('returns no total for an item with the keyword in its name', () => {
  expect(parseTotal([...FIRST_ITEMS, 'Colgate Total|3.90', ...LAST_ITEMS])).toBeNull();
});

it('returns no total for a coincidental sum above ten more items', () => {
  const lines = [...FIRST_ITEMS, 'Cheese|5.30', ...Array(10).fill('Egg|0.40')];

  expect(parseTotal(lines)).toBeNull();
});

it('excludes a running subtotal from the items', () => {
  const lines = [...FIRST_ITEMS, 'Subtotal|5.30', ...LAST_ITEMS, 'Total|17.90'];

  expect(parseItems(lines)).toEqual(['Milk: 210', 'Bread: 320', ...EXPECTED_LAST_ITEMS]);
});

it('excludes three taxes without keywords from the items', () => {
  const taxLines = ['State|0.32', 'County|0.11', 'City|0.05'];

  expect(parseItems([...FIRST_ITEMS, 'Subtotal|5.30', ...taxLines, 'Total|5.78'])).toEqual([
    'Milk: 210',
    'Bread: 320',
  ]);
});

it.each([
  'Lime|.45',
  'Lime|$.45',
  'Lime|,45',
  'Lime|. 45',
  'Lime|.45 F',
  'Lime 4048|.45',
  'Lime|2 .45',
  'Lime|F.45',
])('reads the price without a leading zero in %s', (line) => {
  expect(parseItems(['Milk|3.10', line, 'Total|3.55']).at(-1)).toMatch(/^Lime.*: 45$/);
});
