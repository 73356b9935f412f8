import { describe, expect, it } from 'vitest';

import { sumByCurrency } from '../balances';

describe('sumByCurrency', () => {
  it('adds the amounts of each currency separately', () => {
    const balances = sumByCurrency([
      { currency: 'USD', amountMinor: 100 },
      { currency: 'EUR', amountMinor: 200 },
      { currency: 'USD', amountMinor: 50 },
    ]);

    expect(balances).toEqual([
      { currency: 'EUR', amountMinor: 200 },
      { currency: 'USD', amountMinor: 150 },
    ]);
  });

  it('omits a zero sum', () => {
    expect(sumByCurrency([{ currency: 'EUR', amountMinor: 0 }])).toEqual([]);
  });
});
