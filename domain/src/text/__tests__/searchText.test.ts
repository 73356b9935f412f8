import { expect, it } from 'vitest';

import { getNameSortKey, normalizeSearchText } from '../searchText';
import { sortByKey } from '../sortByKey';

it.each([
  ['José MÜLLER', 'jose muller'],
  ['  Siobhán   O’Neill ', "siobhan o'neill"],
  ['Łucja Søren Weiß', 'lucja soren weiss'],
  ['Đặng Yıldız Æsa', 'dang yildiz aesa'],
  ['İpek', 'ipek'],
  ['김민준', '김민준'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it.each([
  ['en', ['Łucja', 'Muñoz', 'Munz', 'Zoe']],
  ['es', ['Łucja', 'Munz', 'Muñoz', 'Zoe']],
] as const)('sorts names in the alphabetical order of %s', (language, expected) => {
  const names = ['Zoe', 'Munz', 'Muñoz', 'Łucja'];

  expect(sortByKey(names, (name) => getNameSortKey(name, language))).toEqual(expected);
});
