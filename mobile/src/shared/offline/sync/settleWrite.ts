import { idSchema } from '@dueleaf/domain';
import { z } from 'zod';

import { pullChanges } from './pullChanges';
import { isRefusal, type RequestFailure } from '../../api/requestResult';
import type { AppThunk } from '../../store/rootState';
import { selectAcceptedAccount } from '../account/accountSelectors';
import { resolveEqualConflict } from '../queue/conflicts';
import { selectUnsentWrites } from '../queue/queueSelectors';
import { writeAccepted, writeRebased, writeRefused } from '../queue/writeQueueSlice';
import type { QueuedWrite } from '../queue/writes';
import { isAlreadyDeleted } from '../writeTypes/writeTypes';

/** The API answers a write with its record, or with status 204. */
export const writeResponseSchema = z.object({ id: idSchema });

/** Records the outcome of sending `write`. Returns `failure` if the write must be sent again. */
export function settleWrite(
  write: QueuedWrite,
  failure: RequestFailure | undefined,
): AppThunk<RequestFailure | null> {
  return (dispatch) => {
    const { idempotencyKey } = write;

    if (!failure || isAlreadyDeleted(write, failure.code)) {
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

/**
 * Handles `record_changed`. Pulls the new values first, so that they can be shown with the refusal,
 * and keeps `write` pending if they equal its own.
 */
export function settleConflict(
  write: QueuedWrite,
  failure: RequestFailure,
): AppThunk<Promise<RequestFailure | null>> {
  return async (dispatch, getState) => {
    const pullFailure = await dispatch(pullChanges());
    // During the requests, `write` may have been discarded or its owner signed out.
    if (pullFailure || !selectUnsentWrites(getState()).includes(write)) {
      return pullFailure;
    }

    const resolvedWrite = resolveEqualConflict(write, selectAcceptedAccount(getState()));
    if (!resolvedWrite) {
      return dispatch(settleWrite(write, failure));
    }
    dispatch(writeRebased(resolvedWrite));
    return null;
  };
}
