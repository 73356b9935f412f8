import { getStoredState } from 'redux-persist';

import { DEFAULT_PREFERENCES, type Preferences } from './preferencesSlice';
import type { StateStorage } from '../services/AppServices';

export const PREFERENCES_KEY = 'preferences';

/** Reads the persisted preferences, for code that also runs in the background without a store. */
export async function readPreferences(storage: StateStorage): Promise<Preferences> {
  return { ...DEFAULT_PREFERENCES, ...(await getStoredState({ key: PREFERENCES_KEY, storage })) };
}
