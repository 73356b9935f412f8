import { expect, it } from 'vitest';

import { de } from '../de';
import { en } from '../en';
import { es } from '../es';

/** Replaces each text of `resource` with its sorted placeholders. */
function extractPlaceholders(resource: object | string) {
  if (typeof resource === 'string') {
    return (resource.match(/{{\w+}}/g) ?? []).sort();
  }
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

it.each([es, de])('has the keys and placeholders of English in $languageTag', (resource) => {
  expect(extractPlaceholders(resource)).toEqual(extractPlaceholders(en));
});
