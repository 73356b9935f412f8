import type { Session } from '@dueleaf/domain';
import { useEffect } from 'react';

import { useServices } from '../../../shared/services/useServices';
import { useAppSelector } from '../../../shared/store/storeHooks';

/**
 * Fetches messages whenever `syncCursor` changes, because the server changes a record with every
 * message.
 */
export function usePushMessages(): void {
  const { pushService, syncEngine } = useServices();
  const session = useAppSelector((state) => state.session);
  const syncCursor = useAppSelector((state) => state.cache.records.cursor);

  useEffect(() => {
    if (!session) {
      return;
    }
    let needsRetry = false;

    async function fetchMessages(currentSession: Session): Promise<void> {
      needsRetry = false;
      try {
        await pushService.register(currentSession);
        await pushService.fetchMessages(currentSession);
      } catch {
        needsRetry = true;
      }
    }

    void fetchMessages(session);
    return syncEngine.subscribe(() => {
      if (needsRetry) {
        void fetchMessages(session);
      }
    });
  }, [pushService, syncEngine, session, syncCursor]);

  // A message can be newer than the last pull. Synchronizing adds its event to Activity.
  useEffect(
    () => pushService.onReceive(() => void syncEngine.synchronize()),
    [pushService, syncEngine],
  );
}
