import { describe, expect, it } from 'vitest';

import { convertAmount, convertBalances } from '../convertAmount';

const EURO_RATES = { base: 'EUR', rates: { USD: '1.25', JPY: '160' } };

describe('convertAmount', () => {
  it('rounds half up from a zero-decimal currency', () => {
    const rates = { base: 'JPY', rates: { EUR: '0.006137' } };

    expect(convertAmount({ currency: 'JPY', amountMinor: 25000 }, 'EUR', rates)).toBe(15343);
  });

  it('converts to a three-decimal currency', () => {
    const rates = { base: 'EUR', rates: { KWD: '0.3251' } };

    expect(convertAmount({ currency: 'EUR', amountMinor: 1000 }, 'KWD', rates)).toBe(3251);
  });

  it('converts between two currencies that are not the base', () => {
    expect(convertAmount({ currency: 'USD', amountMinor: 1000 }, 'JPY', EURO_RATES)).toBe(1280);
  });
});

describe('convertBalances', () => {
  it('adds the converted balances', () => {
    const balances = [
      { currency: 'EUR', amountMinor: 5000 },
      { currency: 'USD', amountMinor: 1000 },
    ];

    expect(convertBalances(balances, 'EUR', EURO_RATES)).toEqual({
      totalMinor: 5800,
      excludedBalances: [],
      isApproximate: true,
    });
  });

  it.each([
    ['EUR', 5000, { currency: 'AED', amountMinor: 100 }],
    ['AED', 100, { currency: 'EUR', amountMinor: 5000 }],
  ])('excludes a balance that has no rate to %s', (currency, totalMinor, excludedBalance) => {
    const balances = [
      { currency: 'AED', amountMinor: 100 },
      { currency: 'EUR', amountMinor: 5000 },
    ];

    expect(convertBalances(balances, currency, EURO_RATES)).toEqual({
      totalMinor,
      excludedBalances: [excludedBalance],
      isApproximate: false,
    });
  });
});
