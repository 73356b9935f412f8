import { selectNextWrite } from './queueSelectors';
import { writeAccepted, writeRefused } from './writeQueueSlice';
import {
  getWriteRequest,
  isDeletion,
  isUpload,
  type QueuedJsonWrite,
  type QueuedWrite,
} from './writes';
import { isRefusal, type RequestFailure } from '../api/requestResult';
import { sendApiRequest } from '../api/sendApiRequest';
import type { AppThunk } from '../store/rootState';

/** Records the outcome of sending `write`. Returns `failure` if the write must be sent again. */
export function settleWrite(
  write: QueuedWrite,
  failure: RequestFailure | undefined,
): AppThunk<RequestFailure | null> {
  return (dispatch) => {
    const { idempotencyKey } = write;
    // Nothing is left to delete, or to attach a file to.
    const isObsolete = failure?.code === 'not_found' && (isDeletion(write) || isUpload(write));

    if (!failure || isObsolete) {
      dispatch(writeAccepted(idempotencyKey));
      return null;
    }
    if (isRefusal(failure)) {
      dispatch(writeRefused({ idempotencyKey, code: failure.code }));
      return null;
    }
    return failure;
  };
}

function sendWrite(write: QueuedJsonWrite): AppThunk<Promise<RequestFailure | null>> {
  return async (dispatch) => {
    const headers = { 'Idempotency-Key': write.idempotencyKey };
    const { error } = await dispatch(sendApiRequest({ ...getWriteRequest(write), headers }));
    return dispatch(settleWrite(write, error));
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
