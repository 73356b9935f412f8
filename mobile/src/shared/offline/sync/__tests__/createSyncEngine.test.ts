import { AppState } from 'react-native';

import { addCleanup } from '../../../../../test/cleanups';
import { EMPTY_RECORDS } from '../../cache/recordsSlice';
import { createSyncEngine } from '../createSyncEngine';

const SIGNED_IN_STATE = {
  session: { user: { id: 'lender-1' } },
  cache: { records: EMPTY_RECORDS },
  writeQueue: { writes: [] },
};

/**
 * Starts an engine whose synchronizations all resolve with `hasSucceeded`. Returns the array that
 * collects their start times.
 */
function startEngine({ hasSucceeded }) {
  const syncTimesSeconds = [];
  const store = {
    getState: () => SIGNED_IN_STATE,
    dispatch: async () => {
      syncTimesSeconds.push(Date.now() / 1000);
      return hasSucceeded;
    },
  };
  const engine = createSyncEngine(store, { subscribe: () => jest.fn() });
  addCleanup(engine.stop);
  engine.synchronize();
  return syncTimesSeconds;
}

function emitAppState(appState) {
  AppState.addEventListener.mock.lastCall[1](appState);
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

describe('createSyncEngine', () => {
  it('polls every 30 seconds', async () => {
    const syncTimesSeconds = startEngine({ hasSucceeded: true });

    await jest.advanceTimersByTimeAsync(70_000);

    expect(syncTimesSeconds).toEqual([0, 30, 60]);
  });

  it('retries with a doubling delay that is capped at 30 seconds', async () => {
    const syncTimesSeconds = startEngine({ hasSucceeded: false });

    await jest.advanceTimersByTimeAsync(100_000);

    expect(syncTimesSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });

  it('stops polling in the background and resumes at once in the foreground', async () => {
    const syncTimesSeconds = startEngine({ hasSucceeded: true });
    await jest.advanceTimersByTimeAsync(10_000);

    emitAppState('background');
    await jest.advanceTimersByTimeAsync(90_000);
    emitAppState('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(syncTimesSeconds).toEqual([0, 100]);
  });
});
