import { type Debt, MAX_BATCH_ITEM_COUNT, type ReleaseRemindersRequest } from '@dueleaf/domain';

import { writeResponseSchema } from './settleWrite';
import { type ApiRequest, isRefusal, type RequestFailure } from '../../api/requestResult';
import { sendApiRequest } from '../../api/sendApiRequest';
import type { AppThunk, RootState } from '../../store/rootState';
import { selectAcceptedAccount, selectDebt, selectRuleContext } from '../account/accountSelectors';
import { predictChanges } from '../account/applyWrites';
import { selectUnsentWrites } from '../queue/queueSelectors';
import { type ReminderHold, remindersHeld, remindersReleased } from '../queue/writeQueueSlice';
import type { QueuedWrite } from '../queue/writes';
import { getChangedIds, isEdit } from '../writeTypes/writeTypes';

/** Lists the debts that `write` creates or edits, in their state after it. */
function listWrittenDebts(state: RootState, write: QueuedWrite): Debt[] {
  const context = { ...selectRuleContext(state), now: write.submittedAt };
  const { newDebts = [], updatedDebts = [] } = predictChanges(
    selectAcceptedAccount(state),
    write,
    context,
  );
  const editedDebts = updatedDebts.filter(
    ({ id }) => write.type === 'startReminders' || (isEdit(write) && id === write.recordId),
  );
  return [...newDebts, ...editedDebts];
}

/**
 * Records a hold for each debt that `write` creates or edits, if another unsent write changes one of
 * them or its debtor. Returns whether it did, in which case the request needs `Queued-Changes`.
 */
export function holdReminders(write: QueuedWrite): AppThunk<boolean> {
  return (dispatch, getState) => {
    const otherWrites = selectUnsentWrites(getState()).filter((item) => item !== write);
    const changedIds = new Set(otherWrites.flatMap(getChangedIds));
    const debts = changedIds.size > 0 ? listWrittenDebts(getState(), write) : [];
    // A paused debt sends nothing, and the write that resumes it gets its own hold.
    const needsHold = debts.some(
      ({ id, debtorId, remindersPaused }) =>
        !remindersPaused && (changedIds.has(id) || changedIds.has(debtorId)),
    );
    if (!needsHold) {
      return false;
    }

    const { ownerId, submittedAt } = write;
    const holds = debts.map(({ id, deliveries }) => ({
      debtId: id,
      ownerId,
      submittedAt,
      isImmediate: deliveries.length > 0,
    }));
    dispatch(remindersHeld(holds));
    return true;
  };
}

export function selectReminderHolds({ writeQueue, session }: RootState): ReminderHold[] {
  return writeQueue.reminderHolds.filter(({ ownerId }) => ownerId === session?.user.id);
}

function selectReleasableHolds(state: RootState): ReminderHold[] {
  const changedIds = new Set(selectUnsentWrites(state).flatMap(getChangedIds));
  return selectReminderHolds(state).filter(
    ({ debtId }) =>
      !changedIds.has(debtId) && !changedIds.has(selectDebt(state, debtId)?.debtorId ?? ''),
  );
}

/** Returns the request that ends `holds`. It is idempotent, so it needs no `Idempotency-Key`. */
export function buildReleaseRequest(holds: ReminderHold[]): ApiRequest {
  const data: ReleaseRemindersRequest = {
    debtIds: holds.map(({ debtId }) => debtId),
    deferredDebtIds: holds.filter(({ isImmediate }) => !isImmediate).map(({ debtId }) => debtId),
    submittedAt: holds
      .map(({ submittedAt }) => submittedAt)
      .sort()
      .pop(),
  };
  return {
    method: 'POST',
    url: '/debts/release-reminders',
    data,
    responseSchema: writeResponseSchema,
  };
}

/** Ends each hold whose debt and debtor have no unsent write. Resolves with a retryable failure. */
export function releaseReminders(): AppThunk<Promise<RequestFailure | null>> {
  return async (dispatch, getState) => {
    const holds = selectReleasableHolds(getState()).slice(0, MAX_BATCH_ITEM_COUNT);
    if (holds.length === 0) {
      return null;
    }

    const { error } = await dispatch(sendApiRequest(buildReleaseRequest(holds)));
    if (error && !isRefusal(error)) {
      return error;
    }
    dispatch(remindersReleased(holds));
    return null;
  };
}
