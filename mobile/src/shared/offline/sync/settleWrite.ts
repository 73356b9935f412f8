import { idSchema } from '@dueleaf/domain';
import { z } from 'zod';

import { isRefusal, type RequestFailure } from '../../api/requestResult';
import type { AppThunk } from '../../store/rootState';
import { writeAccepted, writeRefused } from '../queue/writeQueueSlice';
import type { QueuedWrite } from '../queue/writes';
import { isDeletion } from '../writeTypes/writeTypes';

/** The API answers a write with its record, or with status 204. */
export const writeResponseSchema = z.object({ id: idSchema });

/** Records the outcome of sending `write`. Returns `failure` if the write must be sent again. */
export function settleWrite(
  write: QueuedWrite,
  failure: RequestFailure | undefined,
): AppThunk<RequestFailure | null> {
  return (dispatch) => {
    const { idempotencyKey } = write;

    const isAlreadyDeleted = failure?.code === 'not_found' && isDeletion(write);
    if (!failure || isAlreadyDeleted) {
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
