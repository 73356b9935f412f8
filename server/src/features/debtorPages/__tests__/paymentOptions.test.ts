import { listPaymentOptions } from '@dueleaf/domain';
import { expect, it } from 'vitest';

const BANK_TRANSFER = {
  type: 'bank_transfer',
  accountHolder: 'Lena Fischer',
  iban: 'DE89370400440532013000',
  bic: null,
};

function listOptions(method, overrides = {}) {
  return listPaymentOptions({
    paymentMethods: [method],
    outstandingMinor: 1250,
    currency: 'EUR',
    title: 'Tea & cake',
    lenderName: 'Lena F',
    ...overrides,
  });
}

it.each([
  ['paypal', 'lena', 'AUD', 'https://paypal.me/lena/12.50AUD'],
  ['paypal', 'lena', 'JPY', 'https://paypal.me/lena/1250JPY'],
  ['venmo', 'lena', 'USD', 'https://venmo.com/lena?txn=pay&amount=12.50&note=Tea%20%26%20cake'],
  ['cash_app', 'lena', 'USD', 'https://cash.app/$lena/12.50'],
  ['revolut', 'lena', 'EUR', 'https://revolut.me/lena?amount=1250&currency=EUR'],
  [
    'upi',
    'lena@bank',
    'INR',
    'upi://pay?pa=lena@bank&pn=Lena%20F&am=12.50&cu=INR&tn=Tea%20%26%20cake',
  ],
])('fills in the %s link of %s in %s', (type, handle, currency, url) => {
  expect(listOptions({ type, handle }, { currency })).toMatchObject([{ url }]);
});

it.each(['venmo', 'cash_app', 'upi'])('omits %s for a debt in euros', (type) => {
  expect(listOptions({ type, handle: 'lena' }, { currency: 'EUR' })).toEqual([]);
});

it('offers a bank transfer without a QR code in other currencies', () => {
  expect(listOptions(BANK_TRANSFER, { currency: 'CHF' })).toMatchObject([
    { details: { iban: 'DE89 3704 0044 0532 0130 00' }, qrPayload: undefined },
  ]);
});

it('truncates the reference at a grapheme boundary to keep the SEPA payload within 331 bytes', () => {
  const [{ qrPayload }] = listOptions(BANK_TRANSFER, { title: '借'.repeat(100) });

  expect(Buffer.byteLength(qrPayload!)).toBe(329);
});

it('offers no QR code for an IBAN outside SEPA', () => {
  const [option] = listOptions({ ...BANK_TRANSFER, iban: 'TR330006100519786457841326' });

  expect(option.qrPayload).toBeUndefined();
});
