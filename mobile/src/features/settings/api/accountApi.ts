import type { ChangePasswordRequest, TimeZoneList } from '@dueleaf/domain';

import { baseApi } from '../../../shared/api/baseApi';

export const {
  useRequestEmailCodeMutation,
  useVerifyEmailMutation,
  useChangePasswordMutation,

  useGetTimeZonesQuery,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    requestEmailCode: build.mutation<unknown, { email: string }>({
      query: (data) => ({ method: 'POST', url: '/me/email', data }),
    }),
    verifyEmail: build.mutation<unknown, { code: string }>({
      query: (data) => ({ method: 'POST', url: '/auth/email/verify', data }),
    }),
    changePassword: build.mutation<unknown, ChangePasswordRequest>({
      query: (data) => ({ method: 'POST', url: '/me/password', data }),
    }),

    getTimeZones: build.query<TimeZoneList, void>({
      query: () => ({ url: '/time-zones' }),
      providesTags: ['ServerData'],
    }),
  }),
});
