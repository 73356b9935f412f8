import type { Session } from '@dueleaf/domain';

import type { SessionStorage, StateStorage } from '../../../mobile/src/shared/services/AppServices';

const SESSION_KEY = 'session';

/** Stores the session unencrypted in `storage`, for environments without a keychain. */
export function createPlainSessionStorage(storage: StateStorage): SessionStorage {
  return {
    readSession: async () =>
      JSON.parse((await storage.getItem(SESSION_KEY)) ?? 'null') as Session | null,
    writeSession: (session) => storage.setItem(SESSION_KEY, JSON.stringify(session)),
    deleteSession: () => storage.removeItem(SESSION_KEY),
  };
}
