import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import type { ApiRequest, RequestFailure } from './requestResult';
import { sendApiRequest } from './sendApiRequest';
import type { SessionState } from '../session/sessionSlice';
import type { Dispatch } from '../store/Thunk';

type SessionDispatch = Dispatch<{ session: SessionState }>;

const baseQuery: BaseQueryFn<ApiRequest, unknown, RequestFailure> = (request, api) =>
  (api.dispatch as SessionDispatch)(sendApiRequest(request));

/**
 * Features inject their endpoints here. The sync engine invalidates `AccountData` when any record
 * changes on the server, and both tags when the connection returns.
 */
export const baseApi = createApi({
  baseQuery,
  tagTypes: ['AccountData', 'ServerData'],
  endpoints: () => ({}),
});
