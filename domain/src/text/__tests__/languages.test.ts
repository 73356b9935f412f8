import { expect, it } from 'vitest';

import { getLanguageOfLocale } from '../languages';

it.each([
  ['es-419', 'es'],
  ['de', 'de'],
  ['fr-DE', 'en'],
])('maps the locale %s to %s', (locale, expected) => {
  expect(getLanguageOfLocale(locale)).toBe(expected);
});
