import { omitConflictingFields, rebaseWrite } from './conflicts';
import { writeDiscarded, writeEnqueued } from './writeQueueSlice';
import type { QueuedWrite } from './writes';
import type { AppThunk } from '../../store/rootState';
import type { Account } from '../account/account';
import { selectAccount } from '../account/accountSelectors';
import { summarizeRecord } from '../writeTypes/writeTypes';

/** The server keeps no record of a refused request, so `write` keeps its `idempotencyKey`. */
function resubmitWrite(write: QueuedWrite): AppThunk {
  return (dispatch, getState) => {
    const summary = summarizeRecord(write, selectAccount(getState()));
    dispatch(
      writeEnqueued({
        write: { ...write, ...summary, status: 'pending', refusalCode: undefined },
        replacedKey: write.idempotencyKey,
      }),
    );
  };
}

/** Queues `write` again, expecting the values of `shownAccount`. */
export function confirmWriteAgain(write: QueuedWrite, shownAccount: Account): AppThunk {
  return (dispatch) => {
    const rebasedWrite = rebaseWrite(write, shownAccount);
    if (rebasedWrite) {
      dispatch(resubmitWrite(rebasedWrite));
    }
  };
}

/** Drops the fields of `edit` that have another value in `shownAccount`, and queues the rest. */
export function keepNewValues(edit: QueuedWrite, shownAccount: Account): AppThunk {
  return (dispatch) => {
    const remainingEdit = omitConflictingFields(edit, shownAccount);
    if (remainingEdit) {
      dispatch(resubmitWrite(remainingEdit));
    } else {
      dispatch(writeDiscarded(edit.idempotencyKey));
    }
  };
}
