import { expect, it } from 'vitest';

import { cleanLabel } from '../cleanLabel';

it.each([
  ['1 Leek Soup', 'Leek Soup'],
  ['1x Leek Soup', 'Leek Soup'],
  ['2Leek Soup', '2 Leek Soup'],
  ['Leek Soup (2 @', 'Leek Soup (2)'],
  ['5012345678900 Leek Soup', 'Leek Soup'],
  ['** Leek  Soup ....', 'Leek Soup'],
  ['Vani1la Ro11', 'Vanilla Roll'],
  ['N00DLES', 'NOODLES'],
  ['Vitamin B12', 'Vitamin B12'],
  ['***', ''],
])('cleans %j to %j', (label, expectedLabel) => {
  expect(cleanLabel(label)).toBe(expectedLabel);
});
