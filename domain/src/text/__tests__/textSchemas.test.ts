import { expect, it } from 'vitest';

import { emailSchema, singleLineTextSchema } from '../textSchemas';

it.each(['Ana Ruiz <Ana@example.com>', 'mailto:ana@example.com', '\u202Aana@example.com\u202C '])(
  'extracts the address from %j',
  (text) => {
    expect(emailSchema.parse(text)).toBe('ana@example.com');
  },
);

it('refuses a list of addresses', () => {
  expect(emailSchema.safeParse('Ana <ana@example.com>, Ben <ben@example.com>').success).toBe(false);
});

it('treats text without a visible character as empty', () => {
  expect(singleLineTextSchema.parse('\u200B \u200E')).toBe('');
});

it.each(['tom&sue@example.com', 'ana@example.xn--p1ai'])('accepts the address %s', (email) => {
  expect(emailSchema.parse(email)).toBe(email);
});
