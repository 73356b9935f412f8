import { expect, it } from 'vitest';

import { getMessageTexts } from '../messageTexts';

/** Replaces each text with its sorted placeholders. */
function extractPlaceholders(locale: string) {
  return JSON.parse(JSON.stringify(getMessageTexts(locale)), (_key, value) =>
    typeof value === 'string' ? (value.match(/{{\w+}}/g) ?? []).sort() : value,
  );
}

it.each(['es', 'de'])('has the placeholders of English in %s', (locale) => {
  expect(extractPlaceholders(locale)).toEqual(extractPlaceholders('en'));
});
