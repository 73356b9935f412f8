import { expect, it } from 'vitest';

import { formatIban } from '../iban';
import { paymentMethodSchema, paymentMethodsSchema } from '../paymentMethodSchemas';

const BANK_TRANSFER = {
  type: 'bank_transfer',
  accountHolder: 'Lena',
  iban: 'DE89370400440532013000',
};

it.each([
  'DE89 3704 0044 0532 0130 00',
  'iban: de89-3704-0044-0532-0130-00',
  '\u202ADE89\u00a0370400440532013000\n',
])('normalizes the IBAN %j', (iban) => {
  expect(paymentMethodSchema.parse({ ...BANK_TRANSFER, iban })).toEqual({
    ...BANK_TRANSFER,
    bic: null,
  });
});

it.each([
  ['coba de ff xxx', 'COBADEFFXXX'],
  ['BICSFRPP', 'BICSFRPP'],
  [' ', null],
])('normalizes the BIC %j to %j', (bic, expected) => {
  expect(paymentMethodSchema.parse({ ...BANK_TRANSFER, bic })).toMatchObject({ bic: expected });
});

it.each([
  ['paypal', 'https://www.paypal.me/LenaF/25EUR', 'LenaF'],
  ['paypal', 'PayPal.com/paypalme/LenaF?locale.x=de_DE', 'LenaF'],
  ['venmo', ' @Lena-Fischer ', 'Lena-Fischer'],
  ['venmo', 'https://account.venmo.com/u/Lena-Fischer', 'Lena-Fischer'],
  ['cash_app', '$lenaf', 'lenaf'],
  ['cash_app', 'https://cash.app/%24lenaf', 'lenaf'],
  ['revolut', 'revolut.me/lenaf/', 'lenaf'],
  ['upi', 'Lena.F@OkBank', 'lena.f@okbank'],
  ['upi', 'upi://pay?pa=lena%40okbank&pn=Lena', 'lena@okbank'],
])('normalizes the %s handle %j to %j', (type, handle, expected) => {
  expect(paymentMethodSchema.parse({ type, handle })).toEqual({ type, handle: expected });
});

it.each([
  { ...BANK_TRANSFER, iban: 'DE89370400440532013001' },
  { type: 'paypal', handle: 'lena@example.com' },
  { type: 'paypal', handle: 'https://other.example/LenaF' },
  { type: 'venmo', handle: 'https://venmo.com/code?user_id=1' },
  { type: 'revolut', handle: '..' },
  { type: 'revolut', handle: 'revolut.me/p/AbC123xyz' },
  { type: 'paypal', handle: 'paypal.com/paypalme/my/profile' },
  { type: 'paypal', handle: 'paypal.me' },
  { type: 'cash_app', handle: 'cash.app/app/ABC1234' },
  { type: 'upi', handle: 'lena@example.com' },
])('refuses %j', (method) => {
  expect(paymentMethodSchema.safeParse(method).success).toBe(false);
});

it('refuses two methods of one type', () => {
  expect(paymentMethodsSchema.safeParse([BANK_TRANSFER, BANK_TRANSFER]).success).toBe(false);
});

it('formats an IBAN in groups of four', () => {
  expect(formatIban('BE68539007547034')).toBe('BE68 5390 0754 7034');
});
