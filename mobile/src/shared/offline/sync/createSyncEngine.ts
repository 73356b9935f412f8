import { AppState } from 'react-native';

import { synchronizeAccount } from './synchronizeAccount';
import { connectionLost } from './syncStatusSlice';
import type { NetworkMonitor } from '../../services/AppServices';
import { createEmitter, type Subscribe } from '../../services/createEmitter';
import type { AppDispatch, RootState } from '../../store/rootState';
import { selectNextWrite } from '../queue/queueSelectors';

const POLL_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 1000;
/** A write can start a reminder, whose result reaches the server's records a moment later. */
const FOLLOW_UP_DELAY_MS = 2000;

export interface SyncEngine {
  /** Resolves after a synchronization that started no earlier than this call. Runs never overlap. */
  synchronize(options?: { needsFollowUp: boolean }): Promise<void>;
  /** Reports the start of each run. */
  subscribe: Subscribe<void>;
  /** Resolves after the run in progress has ended. */
  stop(): Promise<void>;
}

/** Decides when to synchronize: on request, on reconnection, and by timer in the foreground. */
export function createSyncEngine(
  store: { dispatch: AppDispatch; getState: () => RootState },
  networkMonitor: NetworkMonitor,
): SyncEngine {
  const runStarts = createEmitter<void>();
  let latestRun: Promise<void> = Promise.resolve();
  let isRunWaiting = false;
  let isFollowUpRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function getNextDelayMs(needsFollowUp: boolean): number {
    if (failureCount > 0) {
      return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), POLL_INTERVAL_MS);
    }
    return needsFollowUp ? FOLLOW_UP_DELAY_MS : POLL_INTERVAL_MS;
  }

  async function runSynchronization(): Promise<void> {
    const needsFollowUp = isFollowUpRequested || selectNextWrite(store.getState()) !== undefined;
    isRunWaiting = false;
    isFollowUpRequested = false;
    clearTimeout(timer);
    if (isStopped || !store.getState().session) {
      return;
    }

    runStarts.emit();
    const hasSucceeded = await store.dispatch(synchronizeAccount());
    failureCount = hasSucceeded ? 0 : failureCount + 1;

    if (!isStopped && AppState.currentState !== 'background') {
      timer = setTimeout(() => void synchronize(), getNextDelayMs(needsFollowUp));
    }
  }

  function synchronize({ needsFollowUp } = { needsFollowUp: false }): Promise<void> {
    isFollowUpRequested ||= needsFollowUp;
    if (!isRunWaiting) {
      isRunWaiting = true;
      latestRun = latestRun.then(runSynchronization, runSynchronization);
    }
    return latestRun;
  }

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      void synchronize();
    } else if (appState === 'background') {
      clearTimeout(timer);
    }
  });

  const unsubscribeFromNetwork = networkMonitor.subscribe((isConnected) => {
    if (isConnected) {
      void synchronize();
    } else {
      store.dispatch(connectionLost('network_error'));
    }
  });

  return {
    synchronize,
    subscribe: runStarts.subscribe,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      return latestRun;
    },
  };
}
