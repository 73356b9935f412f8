import { z } from 'zod';

import { type Currency, currencySchema } from './currencies';

export const balanceSchema = z.object({ currency: currencySchema, amountMinor: z.int() });
export type Balance = z.infer<typeof balanceSchema>;

/** Sums `amounts` per currency, in order of currency code, and omits zero sums. */
export function sumByCurrency(amounts: readonly Balance[]): Balance[] {
  const sums = new Map<Currency, number>();
  for (const { currency, amountMinor } of amounts) {
    sums.set(currency, (sums.get(currency) ?? 0) + amountMinor);
  }
  return Array.from(sums, ([currency, amountMinor]) => ({ currency, amountMinor }))
    .filter((balance) => balance.amountMinor !== 0)
    .sort((left, right) => (left.currency < right.currency ? -1 : 1));
}

/** `items` must share a currency. */
export function sumAmounts(items: readonly { amountMinor: number }[]): number {
  return items.reduce((sumMinor, { amountMinor }) => sumMinor + amountMinor, 0);
}
