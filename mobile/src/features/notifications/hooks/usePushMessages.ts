import type { Session } from '@dueleaf/domain';
import { useEffect } from 'react';

import { useServices } from '../../../shared/services/useServices';
import { useAppSelector } from '../../../shared/store/storeHooks';

/** Every message comes with a changed record, so messages are fetched when the sync cursor moves. */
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

  // Activity then shows the event of a message that was newer than the last synchronization.
  useEffect(
    () => pushService.onReceive(() => void syncEngine.synchronize()),
    [pushService, syncEngine],
  );
}
