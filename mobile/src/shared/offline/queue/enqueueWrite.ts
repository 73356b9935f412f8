import { getLocalDate } from '@dueleaf/domain';

import { selectFoldedKeys } from './queueSelectors';
import { writeEnqueued } from './writeQueueSlice';
import type { QueuedWrite, Write } from './writes';
import type { AppThunk } from '../../store/rootState';
import { selectAccount, selectTimeZone } from '../account/accountSelectors';
import { getStoredByteCount, MAX_STORED_VALUE_BYTES } from '../cache/storedSize';
import { localDateObserved } from '../sync/syncStatusSlice';
import { summarizeRecord } from '../writeTypes/writeTypes';

/** Leaves space for the refusal code that each write may gain. */
const MAX_QUEUE_BYTES = MAX_STORED_VALUE_BYTES * 0.85;

/**
 * Adds `write` to the queue, in place of the refused write with `replacedKey` if one is given.
 * `precedingWrites` are added before it, in the same action.
 * Returns false, and changes nothing, when the queue has reached its storage limit.
 */
export function enqueueWrite(
  write: Write,
  replacedKey?: string,
  precedingWrites: readonly Write[] = [],
): AppThunk<boolean> {
  return (dispatch, getState, { services }) => {
    const account = selectAccount(getState());

    function buildQueuedWrite(item: Write): QueuedWrite {
      return {
        ...item,
        idempotencyKey: services.generateUuid(),
        ownerId: account.user.id,
        submittedAt: services.clock.getNow().toISOString(),
        ...summarizeRecord(item, account),
        status: 'pending',
      };
    }

    const queuedPrecedingWrites = precedingWrites.map(buildQueuedWrite);
    const queuedWrite = buildQueuedWrite(write);

    const byteCount = [...getState().writeQueue.writes, ...queuedPrecedingWrites, queuedWrite]
      .filter(({ idempotencyKey }) => idempotencyKey !== replacedKey)
      .reduce((sum, item) => sum + getStoredByteCount(item), 0);
    if (byteCount > MAX_QUEUE_BYTES) {
      return false;
    }

    dispatch(localDateObserved(getLocalDate(queuedWrite.submittedAt, selectTimeZone(getState()))));
    const foldedKeys = selectFoldedKeys(getState(), replacedKey);
    dispatch(
      writeEnqueued({
        write: queuedWrite,
        precedingWrites: queuedPrecedingWrites,
        replacedKey,
        foldedKeys,
      }),
    );
    return true;
  };
}
