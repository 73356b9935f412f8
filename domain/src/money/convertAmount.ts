import { z } from 'zod';

import type { Balance } from './balances';
import { type Currency, currencySchema, getMinorDigits } from './currencies';
import { calendarDateSchema, instantSchema } from '../dates/calendarDate';

export const exchangeRatesSchema = z.object({
  base: currencySchema,
  rateDate: calendarDateSchema,
  fetchedAt: instantSchema,
  rates: z
    .partialRecord(currencySchema, z.string())
    .describe('Units of each currency per unit of base, as a decimal string'),
});
export type ExchangeRates = z.infer<typeof exchangeRatesSchema>;

type RateTable = Pick<ExchangeRates, 'base' | 'rates'>;

const RATE_FRACTION_DIGITS = 12;

/** Minor units of `currency` per major unit of the base, scaled by 10^RATE_FRACTION_DIGITS. */
function getScaledRate(currency: Currency, { base, rates }: RateTable): bigint | null {
  const rate = currency === base ? '1' : rates[currency];
  if (rate === undefined) {
    return null;
  }
  const [integer = '', fraction = ''] = rate.split('.');
  const digitCount = RATE_FRACTION_DIGITS + getMinorDigits(currency);
  return BigInt(integer + fraction.padEnd(digitCount, '0').slice(0, digitCount));
}

/** Converts `balance` to minor units of `targetCurrency`, rounding half up. Null without a rate. */
export function convertAmount(
  balance: Balance,
  targetCurrency: Currency,
  rateTable: RateTable,
): number | null {
  if (balance.currency === targetCurrency) {
    return balance.amountMinor;
  }
  const sourceRate = getScaledRate(balance.currency, rateTable);
  const targetRate = getScaledRate(targetCurrency, rateTable);
  if (!sourceRate || !targetRate) {
    return null;
  }
  return Number((2n * BigInt(balance.amountMinor) * targetRate + sourceRate) / (2n * sourceRate));
}

export interface ConvertedTotal {
  totalMinor: number;
  /** The balances that `totalMinor` excludes, because a rate is missing. */
  excludedBalances: Balance[];
  /** Whether `totalMinor` depends on a rate. */
  isApproximate: boolean;
}

/** Converts each of `balances` once and adds the results. */
export function convertBalances(
  balances: readonly Balance[],
  targetCurrency: Currency,
  rateTable: RateTable = { base: targetCurrency, rates: {} },
): ConvertedTotal {
  const total: ConvertedTotal = { totalMinor: 0, excludedBalances: [], isApproximate: false };
  for (const balance of balances) {
    const convertedMinor = convertAmount(balance, targetCurrency, rateTable);
    if (convertedMinor === null) {
      total.excludedBalances.push(balance);
    } else {
      total.totalMinor += convertedMinor;
      total.isApproximate ||= balance.currency !== targetCurrency;
    }
  }
  return total;
}
