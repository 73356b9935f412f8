import type { Session } from '@dueleaf/domain';

import { createSessionClient } from '../../../shared/api/createSessionClient';
import type { RequestFailure } from '../../../shared/api/requestResult';
import {
  ownerWritesDiscarded,
  remindersReleased,
} from '../../../shared/offline/queue/writeQueueSlice';
import { selectReminderHolds } from '../../../shared/offline/sync/reminderHolds';
import { signedOut } from '../../../shared/session/sessionSlice';
import type { AppThunk } from '../../../shared/store/rootState';

/**
 * Deletes the account of `session` and clears it from this device. If `isRetry` is true, status 401
 * counts as success: the first request deleted the account, and its response was lost.
 */
export function deleteAccount(
  session: Session,
  { isRetry }: { isRetry: boolean },
): AppThunk<Promise<RequestFailure | null>> {
  return async (dispatch, getState, { services }) => {
    const sendRequest = createSessionClient(services.apiUrl, session);
    const { error } = await sendRequest({ method: 'DELETE', url: '/me' });
    if (error && !(isRetry && error.status === 401)) {
      return error;
    }

    dispatch(remindersReleased(selectReminderHolds(getState())));
    dispatch(ownerWritesDiscarded(session.user.id));
    if (getState().session === session) {
      dispatch(signedOut('requested'));
    }
    return null;
  };
}
