import type { AuditEvent, ServerConfig } from '@dueleaf/domain';
import { combineReducers, createReducer } from '@reduxjs/toolkit';

import { recordsReducer } from './recordsSlice';
import { activityApi } from '../../api/activityApi';
import { serverConfigApi } from '../../api/serverConfigApi';
import { signedOut } from '../../session/sessionSlice';

/** The first page of the unfiltered activity feed. */
const recentEventsReducer = createReducer<AuditEvent[]>([], (builder) => {
  builder.addCase(signedOut, () => []);
  builder.addMatcher(activityApi.endpoints.getActivity.matchFulfilled, (events, action) => {
    const { debtId, types } = action.meta.arg.originalArgs;
    return debtId || types ? events : action.payload.pages[0]?.items;
  });
});

const serverConfigReducer = createReducer<ServerConfig | null>(null, (builder) => {
  builder.addMatcher(
    serverConfigApi.endpoints.getServerConfig.matchFulfilled,
    (_config, action) => action.payload,
  );
});

/** Server data that is persisted for offline use. All of it can be fetched again. */
export const cacheReducer = combineReducers({
  records: recordsReducer,
  recentEvents: recentEventsReducer,
  serverConfig: serverConfigReducer,
});

export type CacheState = ReturnType<typeof cacheReducer>;
