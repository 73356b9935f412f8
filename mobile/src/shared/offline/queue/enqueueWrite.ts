import { getLocalDate } from '@dueleaf/domain';

import { selectFoldedKeys } from './queueSelectors';
import { writeEnqueued } from './writeQueueSlice';
import type { QueuedWrite, Write } from './writes';
import type { AppThunk, RootState } from '../../store/rootState';
import { selectAccount, selectTimeZone } from '../account/accountSelectors';
import { getStoredByteCount, MAX_STORED_VALUE_BYTES } from '../cache/storedSize';
import { localDateObserved } from '../sync/syncStatusSlice';
import { summarizeRecord } from '../writeTypes/writeTypes';

/** Leaves space for the refusal code that each write may gain. */
const MAX_QUEUE_BYTES = MAX_STORED_VALUE_BYTES * 0.85;

/** Returns the unused size of the queue. The write with `replacedKey` is not counted. */
export function selectFreeByteCount(state: RootState, replacedKey?: string): number {
  return state.writeQueue.writes
    .filter(({ idempotencyKey }) => idempotencyKey !== replacedKey)
    .reduce((byteCount, write) => byteCount - getStoredByteCount(write), MAX_QUEUE_BYTES);
}

/**
 * Adds `write` to the queue, in place of the refused write with `replacedKey` if one is given.
 * Returns false, and changes nothing, when the queue has reached its storage limit.
 */
export function enqueueWrite(write: Write, replacedKey?: string): AppThunk<boolean> {
  return (dispatch, getState, { services }) => {
    const account = selectAccount(getState());
    const queuedWrite: QueuedWrite = {
      ...write,
      idempotencyKey: services.generateUuid(),
      ownerId: account.user.id,
      submittedAt: services.clock.getNow().toISOString(),
      ...summarizeRecord(write, account),
      status: 'pending',
    };

    if (getStoredByteCount(queuedWrite) > selectFreeByteCount(getState(), replacedKey)) {
      return false;
    }

    dispatch(localDateObserved(getLocalDate(queuedWrite.submittedAt, selectTimeZone(getState()))));
    const foldedKeys = selectFoldedKeys(getState(), replacedKey);
    dispatch(writeEnqueued({ write: queuedWrite, replacedKey, foldedKeys }));
    return true;
  };
}
