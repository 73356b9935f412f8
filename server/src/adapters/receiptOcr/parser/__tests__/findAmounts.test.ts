import { expect, it } from 'vitest';

import { findAmounts, findMalformedAmount } from '../findAmounts';
import { repairNumbers } from '../repairNumbers';

const DECIMAL_FORMAT = { minorDigits: 2, allowsIntegerAmounts: false, allowsSpaceGrouping: false };
const YEN_FORMAT = { minorDigits: 0, allowsIntegerAmounts: true, allowsSpaceGrouping: false };

function readAmounts(text: string, format = DECIMAL_FORMAT) {
  return findAmounts(repairNumbers(text), format).map(({ amountMinor }) => amountMinor);
}

it.each([
  ['$12.50', [1250]],
  ['12,50 B', [1250]],
  ['RM12.50SR', [1250]],
  ['Soup......12.50', [1250]],
  ['Soup - 12.50', [1250]],
  ['1,234.50', [123450]],
  ['1.234,50', [123450]],
  ['1,23,456.00', [12345600]],
  ['Tax .85', [85]],
  ['2 x 3.10 6.20', [310, 620]],
  ['-$2.00', [-200]],
  ['2,00-', [-200]],
  ['(2.00)', [-200]],
  ['12. 50', [1250]],
  ['1O.5O', [1050]],
  ['16.0032.00', [1600, 3200]],
])('reads %s as %j', (text, expectedAmounts) => {
  expect(readAmounts(text)).toEqual(expectedAmounts);
});

it.each(['07.01.2027', '07.01.27', '555.010.0199', '8.25%', '0,75 kg', 'Cola 0,33l', '12'])(
  'finds no amount in %s',
  (text) => {
    expect(readAmounts(text)).toEqual([]);
  },
);

it.each([
  ['¥1,200', [1200]],
  ['2 1.200 kr.', [1200]],
  ['1,200.00', [1200]],
  ['Bag ¥5', [5]],
  ['Seats 3', []],
  ['2 Dumplings', []],
  ['12:30', []],
  ['03-5550-0199', []],
])('reads %s as %j in a zero-decimal currency', (text, expectedAmounts) => {
  expect(readAmounts(text, YEN_FORMAT)).toEqual(expectedAmounts);
});

it.each(['41 30', '41-30', '41:30', '4130', '41.3019'])('reads the malformed amount %s', (text) => {
  expect(findMalformedAmount(text, DECIMAL_FORMAT)).toMatchObject([{ amountMinor: 4130 }]);
});
