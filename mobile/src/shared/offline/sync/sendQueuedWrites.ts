import { settleConflict, settleWrite, writeResponseSchema } from './settleWrite';
import type { RequestFailure } from '../../api/requestResult';
import { sendApiRequest } from '../../api/sendApiRequest';
import type { AppThunk } from '../../store/rootState';
import { selectNextWrite } from '../queue/queueSelectors';
import type { QueuedJsonWrite } from '../queue/writes';
import { getWriteType } from '../writeTypes/writeTypes';

function sendWrite(write: QueuedJsonWrite): AppThunk<Promise<RequestFailure | null>> {
  return async (dispatch) => {
    const headers = { 'Idempotency-Key': write.idempotencyKey };
    const { error } = await dispatch(
      sendApiRequest({
        ...getWriteType(write).getRequest(write),
        headers,
        responseSchema: writeResponseSchema,
      }),
    );
    return error?.code === 'record_changed'
      ? dispatch(settleConflict(write, error))
      : dispatch(settleWrite(write, error));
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
