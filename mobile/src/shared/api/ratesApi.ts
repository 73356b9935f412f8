import type { ExchangeRates } from '@dueleaf/domain';

import { baseApi } from './baseApi';

export const { useGetRatesQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getRates: build.query<ExchangeRates, void>({
      query: () => ({ url: '/rates' }),
      providesTags: ['ServerData'],
    }),
  }),
});
