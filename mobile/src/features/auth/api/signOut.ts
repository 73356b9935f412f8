import { createSessionClient } from '../../../shared/api/createSessionClient';
import { ownerWritesDiscarded } from '../../../shared/offline/queue/writeQueueSlice';
import { signedOut } from '../../../shared/session/sessionSlice';
import type { AppThunk } from '../../../shared/store/rootState';

/** Clears the account from this device at once, and revokes its token if the server is reachable. */
export function signOut(): AppThunk {
  return (dispatch, getState, { services }) => {
    const { session } = getState();
    if (!session) {
      return;
    }

    dispatch(ownerWritesDiscarded(session.user.id));
    dispatch(signedOut('requested'));
    const sendRequest = createSessionClient(services.apiUrl, session);
    void sendRequest({ method: 'POST', url: '/auth/signout', data: {} });
  };
}
