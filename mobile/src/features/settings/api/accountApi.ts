import type { ChangePasswordRequest, PendingEmail, TimeZoneList } from '@dueleaf/domain';

import { baseApi } from '../../../shared/api/baseApi';

export const {
  useGetPendingEmailQuery,
  useRequestEmailCodeMutation,
  useVerifyEmailMutation,
  useChangePasswordMutation,

  useGetTimeZonesQuery,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPendingEmail: build.query<PendingEmail, void>({
      query: () => ({ url: '/me/email' }),
      keepUnusedDataFor: 0,
    }),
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
