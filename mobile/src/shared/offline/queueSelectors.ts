import { createSelector } from '@reduxjs/toolkit';

import { findDependentWrites } from './writeDependencies';
import type { QueuedWrite } from './writes';
import type { RootState } from '../store/rootState';

const selectOwnWrites = createSelector(
  [(state: RootState) => state.writeQueue.writes, (state: RootState) => state.session?.user.id],
  (writes, userId) => writes.filter((write) => write.ownerId === userId),
);

export const selectUnsentWrites = createSelector([selectOwnWrites], (writes) =>
  writes.filter((write) => write.status !== 'accepted'),
);

export const selectRefusedWrites = createSelector([selectOwnWrites], (writes) =>
  writes.filter((write) => write.status === 'refused'),
);

/** Writes that wait for the correction of a refused write. */
export const selectBlockedWrites = createSelector(
  [selectOwnWrites, selectRefusedWrites],
  (writes, refusedWrites) => new Set(findDependentWrites(writes, refusedWrites)),
);

/** Writes that the server has accepted or is expected to accept. */
export const selectEffectiveWrites = createSelector(
  [selectOwnWrites, selectBlockedWrites],
  (writes, blockedWrites) =>
    writes.filter((write) => write.status !== 'refused' && !blockedWrites.has(write)),
);

const selectPendingRecordIds = createSelector(
  [selectEffectiveWrites],
  (writes) => new Set(writes.map((write) => write.recordId)),
);

export function selectIsRecordPending(state: RootState, recordId: string): boolean {
  return selectPendingRecordIds(state).has(recordId);
}

export function selectNextWrite(state: RootState): QueuedWrite | undefined {
  return selectEffectiveWrites(state).find((write) => write.status === 'pending');
}

export function selectRefusedWrite(
  state: RootState,
  idempotencyKey: string | undefined,
): QueuedWrite | undefined {
  return selectRefusedWrites(state).find((write) => write.idempotencyKey === idempotencyKey);
}
