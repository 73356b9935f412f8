import { type Balance, type CalendarDate, convertBalances } from '@dueleaf/domain';

import { selectUser } from '../../../shared/offline/account/accountSelectors';
import { selectIsOffline } from '../../../shared/offline/sync/syncStatusSlice';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { useGetRatesQuery } from '../api/ratesApi';

const RATES_POLL_INTERVAL_MS = 60 * 60 * 1000;

type CurrencyConversion =
  | { status: 'loading' | 'unavailable' }
  | {
      status: 'available';
      /** Null when no conversion is needed. */
      rateDate: CalendarDate | null;
      convertToHomeMinor: (balances: Balance[]) => number;
    };

/** Provides conversion to the home currency for the currencies that occur in `balances`. */
export function useCurrencyConversion(balances: Balance[]): CurrencyConversion {
  const isOffline = useAppSelector(selectIsOffline);
  const homeCurrency = useAppSelector((state) => selectUser(state).homeCurrency);
  const needsRates = balances.some((balance) => balance.currency !== homeCurrency);
  const { data, isError } = useGetRatesQuery(undefined, {
    skip: !needsRates,
    pollingInterval: RATES_POLL_INTERVAL_MS,
  });
  const rates = needsRates ? data : { base: homeCurrency, rates: {}, rateDate: null };

  if (needsRates && (isOffline || isError)) {
    return { status: 'unavailable' };
  }
  if (!rates) {
    return { status: 'loading' };
  }
  if (convertBalances(balances, homeCurrency, rates) === null) {
    return { status: 'unavailable' };
  }
  return {
    status: 'available',
    rateDate: rates.rateDate,
    convertToHomeMinor: (amounts) => convertBalances(amounts, homeCurrency, rates) ?? 0,
  };
}
