import { expect, it } from 'vitest';

import { parseItems } from './parseLines';

const ITEMS = ['Pie|15.00', 'Ale|5.00'];

it.each([
  ['a tax', [...ITEMS, 'Tax|1.60', 'Total|21.60']],
  ['a service charge', [...ITEMS, 'Service charge|2.00', 'Total|22.00']],
  ['a subtotal without a keyword', [...ITEMS, 'Kitchen|20.00', 'Tax|1.60', 'Total|21.60']],
  ['a tax without a keyword', [...ITEMS, 'Subtotal|20.00', 'County|1.60', 'Total|21.60']],
  ['a free extra', [...ITEMS, 'Water|0.00', 'Total|20.00']],
  ['a unit price in its own row', ['Pie|15.00', '2 x|7.50', 'Ale|5.00', 'Total|20.00']],
  ['unit prices', ['Pie 7,50|15,00', 'Ale 5,00|5,00', 'Summe|20,00']],
  ['tax codes', ['Pie|15,00 A', 'Ale|5,00 19', 'Summe|20,00']],
  [
    'the subtotals of seats',
    ['Pie|15.00', 'Subtotal|15.00', 'Ale|5.00', 'Subtotal|5.00', 'Total|20.00'],
  ],
])('excludes %s', (_, lines) => {
  expect(parseItems(lines)).toEqual(['Pie: 1500', 'Ale: 500']);
});

it.each([
  'Total Care Toothpaste',
  'Birthday Card',
  'Rib Tips',
  'Summer Roll',
  'Promo Pie',
  'Shaved Ice',
  'Parmesan Shavings',
  'Brake Disc',
  'Full Service',
  '2 Pints',
])('classifies %s as an item', (name) => {
  expect(parseItems([`${name}|15.00`, 'Ale|5.00', 'Total|20.00'])).toEqual([
    `${name}: 1500`,
    'Ale: 500',
  ]);
});

it('returns a discount below the subtotal as a negative item', () => {
  const lines = [...ITEMS, 'Subtotal|20.00', 'Coupon|2.00', 'Total|18.00'];

  expect(parseItems(lines)).toEqual(['Pie: 1500', 'Ale: 500', 'Coupon: -200']);
});

it('counts a discount once when the summary repeats it', () => {
  const lines = ['Pie|15.00', 'Offer|-2.00', 'Subtotal|13.00', 'Discount|2.00', 'Total|13.00'];

  expect(parseItems(lines)).toEqual(['Pie: 1500', 'Offer: -200']);
});

it('includes an item outside the price column if the total includes it', () => {
  expect(parseItems(['Pie|15.00', 'Gravy 1.00', 'Total|16.00'])).toEqual([
    'Pie: 1500',
    'Gravy: 100',
  ]);
});

it.each(['15 00', '515.00', '15.00-'])('corrects the misread price %s from the total', (price) => {
  expect(parseItems([`Pie|${price}`, 'Ale|5.00', 'Total|20.00'])).toEqual([
    'Pie: 1500',
    'Ale: 500',
  ]);
});

it('returns items whose sum differs from the total', () => {
  expect(parseItems([...ITEMS, 'Total|27.35'])).toEqual(['Pie: 1500', 'Ale: 500']);
});

it('labels an unnamed item with its position', () => {
  expect(parseItems(['Pie|15.00', '***|5.00', 'Total|20.00'])).toEqual(['Pie: 1500', '#2: 500']);
});

it('returns at most 200 items', () => {
  expect(parseItems(Array(210).fill('Pie|1.00'))).toHaveLength(200);
});
