import { describe, expect, it } from 'vitest';

import { updateDebtorSchema } from '../debtorSchemas';

describe('updateDebtorSchema', () => {
  it.each([
    [{ name: '  Ana\r\n Ruiz ' }, { name: 'Ana Ruiz' }],
    [{ email: ' Ana@Example.com ' }, { email: 'ana@example.com' }],
    [{ email: ' ' }, { email: null }],
    [{ phone: '+44 (0)20 7946-0123' }, { phone: '+442079460123' }],
    [{ phone: '+81 090-5555-0142' }, { phone: '+8109055550142' }],
    [{}, {}],
  ])('parses %j as %j', (input, expected) => {
    expect(updateDebtorSchema.parse(input)).toStrictEqual(expected);
  });

  it.each([
    { name: ' ' },
    { name: 'a'.repeat(81) },
    { name: 'Ana\0' },
    { name: 'Ana\uD83D' },
    { email: 'ana@' },
    { phone: '020 7946 0123' },
  ])('rejects %j', (input) => {
    expect(updateDebtorSchema.safeParse(input).success).toBe(false);
  });
});
