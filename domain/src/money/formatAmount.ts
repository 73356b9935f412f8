import { type Currency, getMinorDigits } from './currencies';

/** Constructing an `Intl.NumberFormat` costs far more than formatting with it. */
const formatterCache = new Map<string, Intl.NumberFormat>();

function getFormatter(currency: Currency, locale: string): Intl.NumberFormat {
  const cacheKey = `${locale} ${currency}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: getMinorDigits(currency),
      maximumFractionDigits: getMinorDigits(currency),
    });
    formatterCache.set(cacheKey, formatter);
  }
  return formatter;
}

/** Formats an amount for display, with the symbol and separators of `locale`: `€1,250.00`. */
export function formatAmount(amountMinor: number, currency: Currency, locale: string): string {
  return getFormatter(currency, locale).format(amountMinor / 10 ** getMinorDigits(currency));
}

/** Formats an amount with a decimal point and no symbol or grouping: `1250.00`. */
export function formatDecimalAmount(amountMinor: number, currency: Currency): string {
  const minorDigits = getMinorDigits(currency);
  return (amountMinor / 10 ** minorDigits).toFixed(minorDigits);
}

export function getDecimalSeparator(locale: string): ',' | '.' {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}
