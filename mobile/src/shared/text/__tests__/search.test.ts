import { filterBySearch } from '../search';

const ITEMS = [{ text: 'Ana\nRuiz' }, { text: 'José Díaz' }, { text: 'Ben O’Neil' }];

it.each([
  ['ignores case and accents', ' JOSE ', ['José Díaz']],
  ['ignores the form of an apostrophe', "o'neil", ['Ben O’Neil']],
  ['matches words in any order, across a line break', 'ruiz ana', ['Ana\nRuiz']],
  ['requires every word in the same item', 'ruiz jose', []],
])('%s', (_title, query, expectedTexts) => {
  const matches = filterBySearch(ITEMS, query, (item) => item.text);

  expect(matches.map((item) => item.text)).toEqual(expectedTexts);
});

it('searches a list in which no text has a line break', () => {
  expect(filterBySearch(ITEMS.slice(1), 'diaz', (item) => item.text)).toEqual([
    { text: 'José Díaz' },
  ]);
});

it.each([
  ['(202) 555-0123', '+12025550123'],
  ['020 7946 0123', '+44 20 7946 0123'],
  ['00442079460123', '+44 20 7946 0123'],
])('finds the phone number typed as %s', (query, phone) => {
  const items = [{ phone: '+12025550123' }, { phone: '+44 20 7946 0123' }];

  expect(filterBySearch(items, query, (item) => item.phone)).toEqual([{ phone }]);
});
