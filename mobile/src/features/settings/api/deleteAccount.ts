import type { AccountExistence, Session } from '@dueleaf/domain';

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
 * Resolves with null if the account no longer exists. Status 401 is ambiguous: the session expired,
 * or an earlier request deleted the account and its response was lost.
 */
async function requestDeletion(apiUrl: string, session: Session): Promise<RequestFailure | null> {
  const sendRequest = createSessionClient(apiUrl, session);
  const deletion = await sendRequest({ method: 'DELETE', url: '/me' });
  if (deletion.error?.status !== 401) {
    return deletion.error ?? null;
  }

  const lookup = await sendRequest<AccountExistence>({ url: `/auth/accounts/${session.user.id}` });
  if (lookup.error) {
    return lookup.error;
  }
  return lookup.data.exists ? deletion.error : null;
}

/** Deletes the account of `session` and clears it from this device. */
export function deleteAccount(session: Session): AppThunk<Promise<RequestFailure | null>> {
  return async (dispatch, getState, { services }) => {
    const failure = await requestDeletion(services.apiUrl, session);
    if (!failure) {
      dispatch(remindersReleased(selectReminderHolds(getState())));
      dispatch(ownerWritesDiscarded(session.user.id));
    }

    const hasSessionEnded = !failure || failure.status === 401;
    if (hasSessionEnded && getState().session === session) {
      dispatch(signedOut(failure ? 'expired' : 'requested'));
    }
    return failure;
  };
}
