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
    amountMinor: 1250,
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

it('truncates the reference to keep the SEPA payload within 331 bytes', () => {
  const [{ qrPayload }] = listOptions(
    { ...BANK_TRANSFER, accountHolder: '借'.repeat(70) },
    { title: 'a'.repeat(100) },
  );

  expect(Buffer.byteLength(qrPayload!)).toBe(331);
});

it('offers no QR code for an IBAN outside SEPA', () => {
  const [option] = listOptions({ ...BANK_TRANSFER, iban: 'TR330006100519786457841326' });

  expect(option.qrPayload).toBeUndefined();
});

it('offers UPI as a QR code without a link', () => {
  expect(listOptions({ type: 'upi', handle: 'lena@bank' }, { currency: 'INR' })).toEqual([
    {
      type: 'upi',
      details: { upiId: 'lena@bank' },
      qrPayload: 'upi://pay?pa=lena@bank&pn=Lena%20F&am=12.50&cu=INR&tn=Tea%20%26%20cake',
    },
  ]);
});

it.each([
  [500_000, 'HUF', 'https://paypal.me/lena/5000HUF'],
  [30_000, 'TWD', 'https://paypal.me/lena/300TWD'],
  [1250, 'HUF', 'https://paypal.me/lena'],
])('puts no decimals in the PayPal link for %i minor units of %s', (amountMinor, currency, url) => {
  expect(listOptions({ type: 'paypal', handle: 'lena' }, { amountMinor, currency })).toMatchObject([
    { url },
  ]);
});

it.each([
  [null, undefined],
  ['NWBKGB2L', expect.stringContaining('\nNWBKGB2L\n')],
])('offers a QR code for an IBAN outside the EEA only with a BIC (%s)', (bic, qrPayload) => {
  expect(listOptions({ ...BANK_TRANSFER, iban: 'GB82WEST12345698765432', bic })).toMatchObject([
    { qrPayload },
  ]);
});

it.each([
  ['Pizza 🍕 & Kino 12€', 'Pizza + Kino 12 EUR'],
  ['Miete März – Straße 3', 'Miete Marz - Strasse 3'],
  ['Łucja’s „Café“', "Lucja's 'Cafe'"],
  ['Наем 2027-03', 'Naem 2027-03'],
])('converts the title %j to the bank reference %j', (title, reference) => {
  const [{ details, qrPayload }] = listOptions(BANK_TRANSFER, { title });

  expect([details.reference, qrPayload!.split('\n').at(-1)]).toEqual([reference, reference]);
});
