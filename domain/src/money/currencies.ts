import { z } from 'zod';

// prettier-ignore
export const CURRENCIES = [
  'AUD', 'BRL', 'CAD', 'CHF', 'CNY', 'CZK', 'DKK', 'EUR', 'GBP', 'HKD',
  'HUF', 'ILS', 'INR', 'ISK', 'JPY', 'KRW', 'MXN', 'MYR', 'NOK', 'NZD',
  'PHP', 'PLN', 'RON', 'SEK', 'SGD', 'THB', 'TRY', 'USD', 'ZAR',
] as const;

export const currencySchema = z.enum(CURRENCIES);
export type Currency = z.infer<typeof currencySchema>;

export const amountMinorSchema = z.int().min(1);

const ZERO_DECIMAL_CURRENCIES: readonly Currency[] = ['ISK', 'JPY', 'KRW'];
const MAX_AMOUNT_MAJOR = 10_000_000;

export function isCurrency(code: unknown): code is Currency {
  return currencySchema.safeParse(code).success;
}

export function getMinorDigits(currency: Currency): number {
  return ZERO_DECIMAL_CURRENCIES.includes(currency) ? 0 : 2;
}

export function getMaxAmountMinor(currency: Currency): number {
  return MAX_AMOUNT_MAJOR * 10 ** getMinorDigits(currency);
}
