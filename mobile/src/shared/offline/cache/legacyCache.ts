import { getStoredState } from 'redux-persist';

import type { CacheState } from './cacheReducer';
import { upgradeRecords } from './upgradeRecords';
import type { StateStorage } from '../../services/AppServices';

const LEGACY_CACHE_KEY = 'cache';

/** Reads the cache of stored state version 1, which holds its records in one `storage` value. */
export async function readLegacyCache(storage: StateStorage): Promise<CacheState | undefined> {
  const cache = (await getStoredState({ key: LEGACY_CACHE_KEY, storage })) as
    CacheState | undefined;
  return cache && { ...cache, records: upgradeRecords(cache.records) };
}

export function deleteLegacyCache(storage: StateStorage): Promise<void> {
  return storage.removeItem(`persist:${LEGACY_CACHE_KEY}`);
}
