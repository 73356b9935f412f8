import { useMemo } from 'react';

import type { Valuation } from './sortByAmount';
import { useGetRatesQuery } from '../api/ratesApi';
import { selectUser } from '../offline/account/accountSelectors';
import { useAppSelector } from '../store/storeHooks';

/** Requests the exchange rates only while `needsRates`. */
export function useValuation(needsRates: boolean): Valuation {
  const homeCurrency = useAppSelector((state) => selectUser(state).homeCurrency);
  const { data: rates } = useGetRatesQuery(undefined, { skip: !needsRates });

  return useMemo(() => ({ homeCurrency, rates }), [homeCurrency, rates]);
}
