import { useEffect } from 'react';

import type { AppThunk } from '../../../shared/store/rootState';
import { useAppDispatch, useAppSelector } from '../../../shared/store/storeHooks';

function dismissUnredactedMessages(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services, flushStorage }) => {
    // `pushService` reads `isLockEnabled` from storage, so it redacts every message after the flush.
    await flushStorage();
    await services.pushService.dismissUnredactedMessages();
  };
}

/** While the app lock is on, removes the notifications that were shown before it was turned on. */
export function useNotificationRedaction(): void {
  const dispatch = useAppDispatch();
  const isLockEnabled = useAppSelector((state) => state.preferences.isLockEnabled);

  useEffect(() => {
    if (isLockEnabled) {
      void dispatch(dismissUnredactedMessages());
    }
  }, [dispatch, isLockEnabled]);
}
