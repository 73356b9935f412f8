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
import { upgradeRecords } from '../shared/offline/cache/upgradeRecords';
import { DEFAULT_PREFERENCES, type Preferences } from '../shared/preferences/preferencesSlice';
import type { AppServices, StateStorage } from '../shared/services/AppServices';

/** Reserves 250 kB of the stored cache for `records.user`, `recentEvents` and `serverConfig`. */
const MAX_RECORDS_BYTES = MAX_STORED_VALUE_BYTES - 250_000;

const SLICE_CONFIGS = {
  preferences: { key: 'preferences', version: 1 },
  writeQueue: { key: 'writeQueue', version: 1 },
  cache: {
    key: 'cache',
    version: 2,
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

/**
 * Returns undefined if the stored cache is unreadable, has another version or belongs to a user
 * other than `session.user`. The next pull rebuilds it.
 */
async function readCache(storage: StateStorage, session: Session | null): Promise<PersistedState> {
  const cache = (await readSlice('cache', storage).catch(() => undefined)) as
    (PersistedState & CacheState) | undefined;
  if (!cache || !session || cache.records.user?.id !== session.user.id) {
    return undefined;
  }

  const { version } = cache._persist;
  if (version === 1) {
    return { ...cache, records: upgradeRecords(cache.records) } as PersistedState;
  }
  return version === SLICE_CONFIGS.cache.version ? cache : undefined;
}

/**
 * Reads the session and the persisted slices, and rejects if any read except that of `cache` fails.
 * Runs before the store is created, because redux-persist overwrites a slice whose read fails or
 * times out.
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
