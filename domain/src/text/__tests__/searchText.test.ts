import { expect, it } from 'vitest';

import { normalizeSearchText } from '../searchText';

it.each([
  ['José MÜLLER', 'jose muller'],
  ['  Siobhán   O’Neill ', "siobhan o'neill"],
  ['İpek', 'ipek'],
  ['김민준', '김민준'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
