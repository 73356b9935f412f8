import { describe, expect, it } from 'vitest';

import { parseItems, parseTotal } from './parseLines';

const HEADER = ['Harbour Cafe', '07/01/2027|12:45', 'Terminal|4417', 'VISA|XXXX1234', 'SALE'];

describe.each([
  ['an amount', ['AMOUNT|$23.50', 'APPROVED']],
  ['blank tip and total lines', ['AMOUNT|$23.50', 'TIP|______', 'TOTAL|______']],
  ['a subtotal above blank lines', ['Subtotal|23.50', 'Tip', 'Total']],
  ['suggested tips', ['Amount|23.50', 'Tip', 'Total', '18% Tip|4.23', '20% Tip|4.70']],
  ['tip percentages', ['Amount|23.50', 'Tip', 'Total', '18%|4.23', '20%|4.70']],
  ['suggested totals', ['Amount|23.50', 'Tip', 'Total', 'Suggested', 'Tip 4.70 Total|28.20']],
  ['an unknown label', ['KOOP|23,50', 'AKKOORD']],
  ['only a currency as its label', ['EUR 23,50', 'Approved']],
  ['the name of the card as its label', ['Mastercard|23.50']],
  ['a repeated amount', ['Purchase|23.50', 'Approved|23.50']],
  ['a zero tip', ['Base|23.50', 'Tip|0.00']],
])('a card slip with %s', (_, lines) => {
  it('has its amount as the total', () => {
    expect(parseTotal([...HEADER, ...lines])).toBe(2350);
  });

  it('has no items', () => {
    expect(parseItems([...HEADER, ...lines])).toEqual([]);
  });
});

it('includes a printed tip in the total of a card slip', () => {
  expect(parseTotal([...HEADER, 'Amount|23.50', 'Tip|4.00', 'Total|27.50'])).toBe(2750);
});

it.each([
  ['one item and no summary', ['Harbour Cafe', 'Pie|15.00']],
  ['one legible item and a card payment', ['Pie|15.00', 'Ale|#?!', 'Total|#?!', 'Visa']],
  ['only a legible tax', [...HEADER, 'Tax|1.60', 'Total']],
  ['only a legible cash payment', ['Total|#?!', 'Cash|50.00', 'Change']],
  ['a subtotal above an illegible tax', [...HEADER, 'Subtotal|20.00', 'Tax|#?!', 'Total|#?!']],
  ['a malformed total below the amount', [...HEADER, 'Amount|23.50', 'Tip', 'Total|28 00']],
])('returns no total for a receipt with %s', (_, lines) => {
  expect(parseTotal(lines)).toBeNull();
});
