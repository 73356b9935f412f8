import { expect, it } from 'vitest';

import { parseItems } from './parseLines';

it.each([
  ['above the price', ['Pie', '2 x 7.50|15.00', 'Ale', '1 x 5.00|5.00']],
  ['above a unit price with a currency', ['Pie', '2 x 7,50 TL|15,00', 'Ale', '1 x 5,00 TL|5,00']],
  ['below the price', ['Code Qty Price', '204518 7.50|15.00', 'Pie', '204777 5.00|5.00', 'Ale']],
  ['above a unit price on its own row', ['Pie', '      7.50', '|15.00', 'Ale|5.00']],
  ['that ends with an article number', ['Pie|2237', '2 x 7.50|15.00', 'Ale|5.00']],
  ['above a price with a tax code', ['Pie', '2 SR 7.50|15.00', 'Ale|5.00']],
])('reads the name from the row %s', (_, lines) => {
  expect(parseItems([...lines, 'Total|20.00'])).toEqual(['Pie: 1500', 'Ale: 500']);
});

it('joins a name whose price is on its last, indented row', () => {
  const lines = ['1 Steak Pie', '   with Peas', '   Dine in|15.00', '1 Ale', '   Pint|5.00'];

  expect(parseItems(lines)).toEqual(['Steak Pie, with Peas, Dine in: 1500', 'Ale, Pint: 500']);
});

it('joins unindented names when every price is on the last row of its name', () => {
  const lines = ['Harbour Cafe', 'Pie', 'Dine in|15.00', 'Ale', 'Pint|5.00', 'Tea', 'Dine in|2.00'];

  expect(parseItems(lines)).toEqual(['Pie, Dine in: 1500', 'Ale, Pint: 500', 'Tea, Dine in: 200']);
});

it('joins a name that continues on an indented row below its price', () => {
  const lines = ['1 Thai Style|15.00', '   Fried Rice', '1 Ale|5.00'];

  expect(parseItems(lines)).toEqual(['Thai Style, Fried Rice: 1500', 'Ale: 500']);
});

it('reads a wrapped name that resembles a column heading', () => {
  expect(parseItems(['Egg Fried Rice', '|15.00'])).toEqual(['Egg Fried Rice: 1500']);
});

it('truncates a name to 100 characters', () => {
  expect(parseItems(['a'.repeat(150), '|15.00'])).toEqual([`${'a'.repeat(100)}: 1500`]);
});

it('does not prepend a note below the first item to the second item', () => {
  const lines = ['FOR HERE', 'Pie|15.00', 'Well done', 'Ale|5.00'];

  expect(parseItems(lines)).toEqual(['Pie: 1500', 'Ale: 500']);
});

it('excludes the header from the name of the first item', () => {
  const lines = ['Server: Ana', '   Pie|15.00', '   Ale|5.00'];

  expect(parseItems(lines)).toEqual(['Pie: 1500', 'Ale: 500']);
});

it('excludes department headings from names', () => {
  const lines = ['BAKERY', '   Pie|15.00', '   Bun|1.00', 'DRINKS', '   Ale|5.00'];

  expect(parseItems(lines)).toEqual(['Pie: 1500', 'Bun: 100', 'Ale: 500']);
});

it('returns an indented row with its own price as a separate item', () => {
  expect(parseItems(['1 Pie|15.00', '   Gravy|1.00'])).toEqual(['Pie: 1500', 'Gravy: 100']);
});
