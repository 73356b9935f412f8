import { createSelector } from '@reduxjs/toolkit';

import { findLaterEdits } from './corrections';
import { cancelsUpload, findDependentWrites } from './writeDependencies';
import { isUpload, type QueuedJsonWrite, type QueuedUpload, type QueuedWrite } from './writes';
import type { RootState } from '../../store/rootState';
import { getChangedIds, getCreatedIds } from '../writeTypes/writeTypes';

const selectIncludedKeys = createSelector(
  [(state: RootState) => state.cache.records.includedWriteKeys],
  (keys) => new Set(keys),
);

/** The signed-in account's writes, except those whose effects the records already include. */
const selectOwnWrites = createSelector(
  [
    (state: RootState) => state.writeQueue.writes,
    (state: RootState) => state.session?.user.id,
    selectIncludedKeys,
  ],
  (writes, userId, includedKeys) =>
    writes.filter((write) => write.ownerId === userId && !includedKeys.has(write.idempotencyKey)),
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
  (writes) => new Set(writes.flatMap(getChangedIds)),
);

export function selectIsRecordPending(state: RootState, recordId: string): boolean {
  return selectPendingRecordIds(state).has(recordId);
}

export const selectPendingWrites = createSelector([selectEffectiveWrites], (writes) =>
  writes.filter((write) => write.status === 'pending'),
);

export function selectNextWrite(state: RootState): QueuedJsonWrite | undefined {
  return selectPendingWrites(state).find((write) => !isUpload(write));
}

/** Lists the pending uploads whose debt has reached the server and that no queued deletion cancels. */
export function selectSendableUploads(state: RootState): QueuedUpload[] {
  const writes = selectPendingWrites(state);
  const unsentIds = new Set(writes.flatMap(getCreatedIds));
  return writes
    .filter(isUpload)
    .filter(
      (upload) =>
        !unsentIds.has(upload.debtId) && !writes.some((write) => cancelsUpload(write, upload)),
    );
}

export function selectUnsentWrite(
  state: RootState,
  idempotencyKey: string | undefined,
): QueuedWrite | undefined {
  return selectUnsentWrites(state).find((write) => write.idempotencyKey === idempotencyKey);
}

/** Lists the keys of the edits that the form for the write with `idempotencyKey` has folded in. */
export function selectFoldedKeys(state: RootState, idempotencyKey: string | undefined): string[] {
  const write = selectUnsentWrite(state, idempotencyKey);
  const edits = write ? findLaterEdits(selectUnsentWrites(state), write) : [];
  return edits.map((edit) => edit.idempotencyKey);
}
