import { de } from '../de';
import { en } from '../en';
import { es } from '../es';

// `_zero` is excluded: i18next uses it for count 0 in any language, so it is compared as a plain key.
const PLURAL_SUFFIX = /_(one|two|few|many|other)$/;
const PLACEHOLDER = /{{.+?}}/g;

/** Returns each message under its dotted key, such as `auth.code.label`. */
function flattenMessages(resource, prefix = '') {
  const entries = Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value]]
      : Object.entries(flattenMessages(value, `${prefix}${key}.`)),
  );
  return Object.fromEntries(entries);
}

/** Maps every plural form to `_other`, the only form that all languages have. */
function normalizeKey(key) {
  return key.replace(PLURAL_SUFFIX, '_other');
}

function getPlaceholders(message) {
  return [...new Set(message.match(PLACEHOLDER))].sort();
}

describe.each([
  ['es', flattenMessages(es)],
  ['de', flattenMessages(de)],
])('the %s translation', (_language, messages) => {
  const englishMessages = flattenMessages(en);

  it('has every English key', () => {
    const missingKeys = Object.keys(englishMessages).filter((key) => !messages[normalizeKey(key)]);

    expect(missingKeys).toEqual([]);
  });

  it('has no key that English lacks', () => {
    const extraKeys = Object.keys(messages).filter((key) => !englishMessages[normalizeKey(key)]);

    expect(extraKeys).toEqual([]);
  });

  it('has the same placeholders as English in each message', () => {
    const mismatchedKeys = Object.keys(messages).filter((key) => {
      const englishMessage = englishMessages[key] ?? englishMessages[normalizeKey(key)] ?? '';
      return getPlaceholders(messages[key]).join() !== getPlaceholders(englishMessage).join();
    });

    expect(mismatchedKeys).toEqual([]);
  });
});

it.each([
  ['en', flattenMessages(en)],
  ['es', flattenMessages(es)],
  ['de', flattenMessages(de)],
])('has every plural form that %s requires', (language, messages) => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expectedKeys = Object.keys(messages)
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

  const missingKeys = [...new Set(expectedKeys)].filter((key) => !messages[key]);

  expect(missingKeys).toEqual([]);
});
