import { describe, expect, it } from 'vitest';

import { convertAmount, convertBalances } from '../convertAmount';

const EURO_RATES = { base: 'EUR', rates: { USD: '1.25', JPY: '160' } };

describe('convertAmount', () => {
  it('rounds half up from a zero-decimal currency', () => {
    const rates = { base: 'JPY', rates: { EUR: '0.006137' } };

    expect(convertAmount({ currency: 'JPY', amountMinor: 25000 }, 'EUR', rates)).toBe(15343);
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

    expect(convertBalances(balances, 'EUR', EURO_RATES)).toBe(5800);
  });

  it('returns null when a rate is missing', () => {
    expect(convertBalances([{ currency: 'GBP', amountMinor: 1 }], 'EUR', EURO_RATES)).toBeNull();
  });
});
