import type { TFunction } from 'i18next';

import type { StartListening } from './createStore';
import { getFailureMessage, showFailureToast } from '../shared/api/failureMessages';
import { writeRefused } from '../shared/offline/queue/writeQueueSlice';
import type { SyncEngine } from '../shared/offline/sync/createSyncEngine';
import { connectionLost, selectIsOffline } from '../shared/offline/sync/syncStatusSlice';
import { signedOut } from '../shared/session/sessionSlice';
import { showToast } from '../shared/ui/feedback/showToast';

/**
 * Shows a toast when a synchronization times out, a queued write is refused or the session expires.
 */
export function startSyncAlerts(
  startListening: StartListening,
  syncEngine: SyncEngine,
  t: TFunction,
): void {
  startListening({
    actionCreator: connectionLost,
    effect: ({ payload: code }, { getOriginalState }) => {
      if (code === 'timeout' && !selectIsOffline(getOriginalState())) {
        showFailureToast({ code }, t, () => void syncEngine.synchronize());
      }
    },
  });

  startListening({
    actionCreator: writeRefused,
    effect: ({ payload }) =>
      showToast({ tone: 'error', message: getFailureMessage(payload.code, t) }),
  });

  startListening({
    actionCreator: signedOut,
    effect: ({ payload: reason }) => {
      if (reason === 'expired') {
        showToast({ tone: 'error', message: t('errors.not_signed_in') });
      }
    },
  });
}
