import type { Session } from '@dueleaf/domain';
import type { Reducer } from '@reduxjs/toolkit';
import { getStoredState, type PersistedState, persistReducer } from 'redux-persist';

import type { CacheState } from '../shared/offline/cache/cacheReducer';
import { deleteLegacyCache, readLegacyCache } from '../shared/offline/cache/legacyCache';
import { readAllRecords } from '../shared/offline/cache/storedRecords';
import { PREFERENCES_KEY } from '../shared/preferences/readPreferences';
import type { AppServices, StateStorage } from '../shared/services/AppServices';

const SLICE_CONFIGS = {
  preferences: { key: PREFERENCES_KEY, version: 1 },
  writeQueue: { key: 'writeQueue', version: 1 },
  // `storePull` writes `records` to the `RecordStore`.
  cache: { key: 'responses', version: 1, blacklist: ['records'] },
};

type SliceName = keyof typeof SLICE_CONFIGS;

interface StoredState extends Record<SliceName, object | undefined> {
  session: Session | null;
}

export class SessionReadError extends Error {}

function throwSessionReadError(cause: unknown): never {
  throw new SessionReadError('sessionStorage.readSession rejected', { cause });
}

function readSlice(name: SliceName, storage: StateStorage): Promise<object | undefined> {
  return getStoredState({ key: SLICE_CONFIGS[name].key, storage });
}

export async function eraseStoredRecords(services: AppServices): Promise<void> {
  await Promise.all([
    services.recordStore.eraseRecords(),
    deleteLegacyCache(services.stateStorage),
  ]);
}

/**
 * Returns undefined if no records of `session.user` can be read; the next pull fetches them. Erases
 * the records of any other user, which an interrupted sign-out leaves behind.
 */
async function restoreCache(
  services: AppServices,
  session: Session | null,
): Promise<Partial<CacheState> | undefined> {
  const { recordStore, stateStorage } = services;
  const [storedRecords, legacyCache, responses] = await Promise.all([
    readAllRecords(recordStore).catch(() => undefined),
    readLegacyCache(stateStorage).catch(() => undefined),
    readSlice('cache', stateStorage).catch(() => undefined),
  ]);

  const records = storedRecords ?? legacyCache?.records;
  if (!records) {
    return undefined;
  }

  // A deletion that fails here is repeated at the next start.
  if (!session || records.user?.id !== session.user.id) {
    await eraseStoredRecords(services).catch(() => undefined);
    return undefined;
  }
  if (storedRecords) {
    await deleteLegacyCache(stateStorage).catch(() => undefined);
    return { ...responses, records };
  }
  return { ...legacyCache, ...responses };
}

/**
 * Reads the session and the persisted slices, and rejects if any read except that of `cache` fails.
 * Runs before the store is created, because redux-persist overwrites a slice whose read fails or
 * times out.
 */
export async function readStoredState(services: AppServices): Promise<StoredState> {
  const [session, writeQueue, preferences] = await Promise.all([
    services.sessionStorage.readSession().catch(throwSessionReadError),
    readSlice('writeQueue', services.stateStorage),
    readSlice('preferences', services.stateStorage),
  ]);
  return { session, writeQueue, preferences, cache: await restoreCache(services, session) };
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
      getStoredState: () => Promise.resolve(storedState[name] as PersistedState),
    },
    reducer,
  );
}
