import { describe, expect, it } from 'vitest';

import { formatAmount, formatDecimalAmount } from '../formatAmount';

describe('formatAmount', () => {
  it.each([
    [4550, 'USD', 'en-US', '$45.50'],
    [234075, 'EUR', 'de-DE', '2.340,75\u00A0€'],
    [25000, 'JPY', 'en-US', '¥25,000'],
    [1050, 'HUF', 'en-US', 'HUF\u00A010.50'],
  ])('formats %i %s in %s as %s', (amountMinor, currency, locale, expected) => {
    expect(formatAmount(amountMinor, currency, locale)).toBe(expected);
  });
});

describe('formatDecimalAmount', () => {
  it.each([
    [5, 'EUR', '0.05'],
    [125000, 'EUR', '1250.00'],
    [1250, 'JPY', '1250'],
  ])('formats %i %s as %s', (amountMinor, currency, expected) => {
    expect(formatDecimalAmount(amountMinor, currency)).toBe(expected);
  });
});
