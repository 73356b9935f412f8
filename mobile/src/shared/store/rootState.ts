import type { Dispatch, Thunk } from './Thunk';
import type { baseApi } from '../api/baseApi';
import type { CacheState } from '../offline/cache/cacheReducer';
import type { WriteQueueState } from '../offline/queue/writeQueueSlice';
import type { SyncStatusState } from '../offline/sync/syncStatusSlice';
import type { Preferences } from '../preferences/preferencesSlice';
import type { SessionState } from '../session/sessionSlice';

export interface RootState {
  session: SessionState;
  preferences: Preferences;
  cache: CacheState;
  writeQueue: WriteQueueState;
  syncStatus: SyncStatusState;
  api: ReturnType<typeof baseApi.reducer>;
}

export type AppDispatch = Dispatch<RootState>;
export type AppThunk<Result = void> = Thunk<Result, RootState>;
