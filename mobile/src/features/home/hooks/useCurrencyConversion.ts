import {
  type Balance,
  type CalendarDate,
  convertBalances,
  type Currency,
  type ExchangeRates,
} from '@dueleaf/domain';

import { useGetRatesQuery } from '../../../shared/api/ratesApi';
import { selectUser } from '../../../shared/offline/account/accountSelectors';
import { selectIsOffline } from '../../../shared/offline/sync/syncStatusSlice';
import { useAppSelector } from '../../../shared/store/storeHooks';

const RATES_POLL_INTERVAL_MS = 60 * 60 * 1000;

type CurrencyConversion =
  | { status: 'loading' | 'unavailable' | 'noRate' }
  | {
      status: 'available';
      rates: ExchangeRates | undefined;
      /** Null when no rate is used. */
      rateDate: CalendarDate | null;
      /** The currencies without a rate, which `convertToHomeMinor` ignores. */
      excludedCurrencies: Currency[];
      convertToHomeMinor: (balances: Balance[]) => number;
    };

/** Provides conversion to the home currency for the currencies that occur in `balances`. */
export function useCurrencyConversion(balances: Balance[]): CurrencyConversion {
  const isOffline = useAppSelector(selectIsOffline);
  const homeCurrency = useAppSelector((state) => selectUser(state).homeCurrency);
  const needsRates = balances.some((balance) => balance.currency !== homeCurrency);
  const { data: rates, isError } = useGetRatesQuery(undefined, {
    skip: !needsRates,
    pollingInterval: RATES_POLL_INTERVAL_MS,
  });

  if (needsRates && (isOffline || isError)) {
    return { status: 'unavailable' };
  }
  if (needsRates && !rates) {
    return { status: 'loading' };
  }

  const { excludedBalances, isApproximate } = convertBalances(balances, homeCurrency, rates);
  if (needsRates && excludedBalances.length === balances.length) {
    return { status: 'noRate' };
  }
  return {
    status: 'available',
    rates,
    rateDate: rates && isApproximate ? rates.rateDate : null,
    excludedCurrencies: [...new Set(excludedBalances.map(({ currency }) => currency))],
    convertToHomeMinor: (amounts) => convertBalances(amounts, homeCurrency, rates).totalMinor,
  };
}
