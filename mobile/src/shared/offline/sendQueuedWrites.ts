import { selectNextWrite } from './queueSelectors';
import { writeAccepted, writeRefused } from './writeQueueSlice';
import { getWriteRequest, isDeletion, type QueuedWrite } from './writes';
import { isRefusal, type RequestFailure } from '../api/requestResult';
import { sendApiRequest } from '../api/sendApiRequest';
import type { AppThunk } from '../store/rootState';

/** Resolves with the failure if `write` must be sent again. */
function sendWrite(write: QueuedWrite): AppThunk<Promise<RequestFailure | null>> {
  return async (dispatch) => {
    const { idempotencyKey } = write;
    const { error } = await dispatch(
      sendApiRequest({ ...getWriteRequest(write), headers: { 'Idempotency-Key': idempotencyKey } }),
    );

    const isAlreadyDeleted = error?.code === 'not_found' && isDeletion(write);
    if (!error || isAlreadyDeleted) {
      dispatch(writeAccepted(idempotencyKey));
      return null;
    }
    if (isRefusal(error)) {
      dispatch(writeRefused({ idempotencyKey, code: error.code }));
      return null;
    }
    return error;
  };
}

/** Sends the pending writes one at a time, in order. Stops at the first that needs a retry. */
export function sendQueuedWrites(): AppThunk<Promise<RequestFailure | null>> {
  return async (dispatch, getState, { flushStorage }) => {
    for (let write = selectNextWrite(getState()); write; write = selectNextWrite(getState())) {
      await flushStorage();

      // During the flush, the write may have been discarded or its owner signed out.
      if (selectNextWrite(getState()) === write) {
        const failure = await dispatch(sendWrite(write));
        if (failure) {
          return failure;
        }
      }
    }
    return null;
  };
}
