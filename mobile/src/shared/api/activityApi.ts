import type { AuditEvent, AuditEventType, Page } from '@dueleaf/domain';
import { z } from 'zod';

import { baseApi } from './baseApi';

export interface ActivityFilter {
  debtId?: string;
  types?: AuditEventType[];
}

export const activityApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getActivity: build.infiniteQuery<Page<AuditEvent>, ActivityFilter, string | null>({
      query: ({ queryArg, pageParam }) => ({
        url: '/activity',
        params: { debtId: queryArg.debtId, type: queryArg.types?.join(','), cursor: pageParam },
        responseSchema: z.object({
          items: z.array(z.unknown()),
          nextCursor: z.string().nullable(),
        }),
      }),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      providesTags: ['AccountData'],
    }),
  }),
});
