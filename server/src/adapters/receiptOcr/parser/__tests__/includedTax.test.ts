import { expect, it } from 'vitest';

import { parseItems, parseTotal } from './parseLines';

const ITEMS = ['Pie|15.00', 'Ale|5.00'];

const TOTAL_LINES = [
  'Total incl. VAT|20.00',
  'Total (tax included)|20.00',
  'Total (incl. 3.33 VAT)|20.00',
  'Total incl. VAT 20% 3.33|20.00',
  'Total 20.00 incl. VAT|3.33',
  'Total inclusive of GST|20.00',
  'Balance inc VAT|20.00',
  'Betrag inkl. 19% MwSt|20,00',
  'Importe IVA incluido|20,00',
  'Totaal incl. BTW|20,00',
];

it.each(TOTAL_LINES)('reads the total from %s', (totalLine) => {
  expect(parseTotal([...ITEMS, totalLine])).toBe(2000);
});

it.each(TOTAL_LINES)('reads the total from %s when an item is illegible', (totalLine) => {
  expect(parseTotal(['Pie|15.00', 'Ale|#?!', totalLine])).toBe(2000);
});

it.each(['Total includes GST of|1.82', 'GST included in total|1.82', 'Incl. VAT|3.33'])(
  'does not add %s to the total',
  (taxLine) => {
    expect(parseTotal([...ITEMS, 'Total|20.00', taxLine])).toBe(2000);
  },
);

it('does not add an included tax to the subtotal', () => {
  expect(parseTotal([...ITEMS, 'Subtotal|20.00', 'VAT included|3.33'])).toBe(2000);
});

it('returns no item for a total that includes tax', () => {
  expect(parseItems([...ITEMS, 'Balance inc VAT|20.00'])).toEqual(['Pie: 1500', 'Ale: 500']);
});
