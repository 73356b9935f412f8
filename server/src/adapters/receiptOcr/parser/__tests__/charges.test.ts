import { expect, it } from 'vitest';

import { parseReceipt } from '../parseReceipt';
import { createTextBoxes } from './createTextBoxes';

it.each([
  ['added tax', ['Tax|1.60', 'Total|21.60'], 160],
  ['tax and service', ['Subtotal|20.00', 'Tax|1.60', 'Service charge|2.00', 'Total|23.60'], 360],
  ['tax after an unrecognized item', ['Subtotal|24.00', 'Tax|1.92', 'Total|25.92'], 192],
  ['included tax', ['Total|20.00', 'VAT 19%|3.19'], undefined],
  ['an unexplained difference', ['Total|23.00'], undefined],
])('finds the charges of a receipt with %s', (_description, summaryLines, expected) => {
  const boxes = createTextBoxes(['Pie|15.00', 'Ale|5.00', ...summaryLines]);

  expect(parseReceipt(boxes, 'USD').chargesMinor).toBe(expected);
});
