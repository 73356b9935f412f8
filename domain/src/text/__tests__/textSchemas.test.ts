import { expect, it } from 'vitest';

import { formatEmailAddress } from '../emailAddress';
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

it.each([
  ['Lena@BÜCHER.example', 'lena@xn--bcher-kva.example'],
  ['d.o’neil@example.com', "d.o'neil@example.com"],
  ['ana–maria＠example.com', 'ana-maria@example.com'],
])('normalizes the address %s to %s', (text, expected) => {
  expect(emailSchema.parse(text)).toBe(expected);
});

it('refuses an address with two domains', () => {
  expect(emailSchema.safeParse('lena@bücher.example@example.com').success).toBe(false);
});

it.each([
  ['lena@xn--bcher-kva.example', 'lena@bücher.example'],
  ['lena@xn--0.example', 'lena@xn--0.example'],
])('formats the stored address %s as %s', (address, expected) => {
  expect(formatEmailAddress(address)).toBe(expected);
});
