import type { Session } from '@dueleaf/domain';
import type { Reducer } from '@reduxjs/toolkit';
import {
  createTransform,
  getStoredState,
  type PersistedState,
  persistReducer,
} from 'redux-persist';

import type { CacheState } from '../shared/offline/cache/cacheReducer';
import type { RecordsState } from '../shared/offline/cache/recordsSlice';
import { MAX_STORED_VALUE_BYTES } from '../shared/offline/cache/storedSize';
import { truncateRecords } from '../shared/offline/cache/truncateRecords';
import { DEFAULT_PREFERENCES, type Preferences } from '../shared/preferences/preferencesSlice';
import type { AppServices, StateStorage } from '../shared/services/AppServices';

/** Leaves space for the user, the recent events and the server's configuration. */
const MAX_RECORDS_BYTES = MAX_STORED_VALUE_BYTES - 250_000;

const SLICE_CONFIGS = {
  preferences: { key: 'preferences', version: 1 },
  writeQueue: { key: 'writeQueue', version: 1 },
  cache: {
    key: 'cache',
    version: 1,
    transforms: [
      createTransform<RecordsState, RecordsState>(
        (records: RecordsState) => truncateRecords(records, MAX_RECORDS_BYTES),
        null,
        {
          whitelist: ['records'],
        },
      ),
    ],
  },
};

type SliceName = keyof typeof SLICE_CONFIGS;

interface StoredState extends Record<SliceName, PersistedState> {
  session: Session | null;
}

function readSlice(name: SliceName, storage: StateStorage): Promise<PersistedState> {
  return getStoredState({ key: SLICE_CONFIGS[name].key, storage }) as Promise<PersistedState>;
}

export async function readPreferences(storage: StateStorage): Promise<Preferences> {
  return { ...DEFAULT_PREFERENCES, ...(await readSlice('preferences', storage)) };
}

/** The cache can be fetched again, so an unreadable, outdated or foreign one is ignored. */
async function readCache(storage: StateStorage, session: Session | null): Promise<PersistedState> {
  const cache = (await readSlice('cache', storage).catch(() => undefined)) as
    (PersistedState & CacheState) | undefined;
  const isUsable =
    cache?._persist.version === SLICE_CONFIGS.cache.version &&
    session !== null &&
    cache.records.user?.id === session.user.id;
  return isUsable ? cache : undefined;
}

/**
 * Reads everything before the store exists, and rejects if anything but the cache cannot be
 * read. Left to itself, redux-persist overwrites a slice whose read is slow or fails.
 */
export async function readStoredState(services: AppServices): Promise<StoredState> {
  const [session, writeQueue, preferences] = await Promise.all([
    services.sessionStorage.readSession(),
    readSlice('writeQueue', services.stateStorage),
    readSlice('preferences', services.stateStorage),
  ]);
  return {
    session,
    writeQueue,
    preferences,
    cache: await readCache(services.stateStorage, session),
  };
}

/** Makes `reducer` start from `storedState` and write its changes to `storage`. */
export function persistSlice<State>(
  name: SliceName,
  reducer: Reducer<State>,
  { storedState, storage }: { storedState: StoredState; storage: StateStorage },
): Reducer<State & NonNullable<PersistedState>> {
  return persistReducer(
    {
      ...SLICE_CONFIGS[name],
      storage,
      timeout: 0,
      getStoredState: () => Promise.resolve(storedState[name]),
    },
    reducer,
  );
}
