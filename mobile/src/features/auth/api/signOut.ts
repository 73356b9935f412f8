import { createSessionClient } from '../../../shared/api/createSessionClient';
import { ownerWritesDiscarded } from '../../../shared/offline/queue/writeQueueSlice';
import {
  buildReleaseRequest,
  selectReminderHolds,
} from '../../../shared/offline/sync/reminderHolds';
import { signedOut } from '../../../shared/session/sessionSlice';
import type { AppThunk } from '../../../shared/store/rootState';

/** Clears the account from this device at once, and revokes its token if the server is reachable. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { session } = getState();
    if (!session) {
      return;
    }

    const holds = selectReminderHolds(getState());
    dispatch(ownerWritesDiscarded(session.user.id));
    dispatch(signedOut('requested'));
    const sendRequest = createSessionClient(services.apiUrl, session);
    if (holds.length > 0) {
      // The holds stay stored, so the next sign-in repeats a release that fails here.
      await sendRequest(buildReleaseRequest(holds));
    }
    await sendRequest({ method: 'POST', url: '/auth/signout', data: {} });
  };
}
