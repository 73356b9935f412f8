import { holdReminders, releaseReminders } from './reminderHolds';
import { settleConflict, settleWrite, writeResponseSchema } from './settleWrite';
import type { RequestFailure } from '../../api/requestResult';
import { sendApiRequest } from '../../api/sendApiRequest';
import type { AppThunk } from '../../store/rootState';
import { selectNextWrite, selectUnsentWrites } from '../queue/queueSelectors';
import type { QueuedJsonWrite } from '../queue/writes';
import { getWriteType } from '../writeTypes/writeTypes';

function sendWrite(
  write: QueuedJsonWrite,
  hasQueuedChanges: boolean,
): AppThunk<Promise<RequestFailure | null>> {
  return async (dispatch) => {
    const { error } = await dispatch(
      sendApiRequest({
        ...getWriteType(write).getRequest(write),
        headers: {
          'Idempotency-Key': write.idempotencyKey,
          ...(hasQueuedChanges && { 'Queued-Changes': 'true' }),
        },
        responseSchema: writeResponseSchema,
      }),
    );
    return error?.code === 'record_changed'
      ? dispatch(settleConflict(write, error))
      : dispatch(settleWrite(write, error));
  };
}

/**
 * Sends the pending writes one at a time, in order, and then releases the reminders that they have
 * held. Stops at the first request that needs a retry.
 */
export function sendQueuedWrites(): AppThunk<Promise<RequestFailure | null>> {
  return async (dispatch, getState, { flushStorage }) => {
    for (let write = selectNextWrite(getState()); write; write = selectNextWrite(getState())) {
      // The hold is stored before the request, so that its release survives a restart.
      const hasQueuedChanges = dispatch(holdReminders(write));
      const unsentWrites = selectUnsentWrites(getState());
      await flushStorage();

      // During the flush, a write may have been added or discarded, or the owner signed out.
      if (selectUnsentWrites(getState()) === unsentWrites) {
        const failure = await dispatch(sendWrite(write, hasQueuedChanges));
        if (failure) {
          return failure;
        }
      }
    }
    return dispatch(releaseReminders());
  };
}
