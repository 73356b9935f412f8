import { type Balance, type CalendarDate, convertBalances, type Currency } from '@dueleaf/domain';

import { selectIsOffline } from '../../../shared/offline/syncStatusSlice';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { useGetRatesQuery } from '../api/ratesApi';

const RATES_POLL_INTERVAL_MS = 60 * 60 * 1000;

export type ConvertedTotal =
  | { status: 'loading' | 'unavailable' }
  /** `rateDate` is null when no conversion was needed. */
  | { status: 'available'; amountMinor: number; rateDate: CalendarDate | null };

export function useConvertedTotal(balances: Balance[], homeCurrency: Currency): ConvertedTotal {
  const isOffline = useAppSelector(selectIsOffline);
  const needsRates = balances.some((balance) => balance.currency !== homeCurrency);
  const { data: rates, isError } = useGetRatesQuery(undefined, {
    skip: !needsRates,
    pollingInterval: RATES_POLL_INTERVAL_MS,
  });

  if (!needsRates) {
    return { status: 'available', amountMinor: balances[0]?.amountMinor ?? 0, rateDate: null };
  }
  if (isOffline || isError) {
    return { status: 'unavailable' };
  }
  if (!rates) {
    return { status: 'loading' };
  }

  const amountMinor = convertBalances(balances, homeCurrency, rates);
  return amountMinor === null
    ? { status: 'unavailable' }
    : { status: 'available', amountMinor, rateDate: rates.rateDate };
}
