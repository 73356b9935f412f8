import { getLocalDate } from '@dueleaf/domain';

import { pullChanges } from './pullChanges';
import { sendQueuedWrites } from './sendQueuedWrites';
import { connectionLost, localDateObserved } from './syncStatusSlice';
import type { AppThunk } from '../../store/rootState';
import { selectTimeZone } from '../account/accountSelectors';

/** Sends the queued writes, then pulls the server's changes. Resolves with whether both succeeded. */
export function synchronizeAccount(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services, flushStorage }) => {
    const now = services.clock.getNow().toISOString();
    dispatch(localDateObserved(getLocalDate(now, selectTimeZone(getState()))));
    await flushStorage();
    const sendFailure = await dispatch(sendQueuedWrites());
    if (!getState().session) {
      return false;
    }

    // After a write without any response, a pull would only wait for a second timeout.
    const isUnanswered = sendFailure !== null && sendFailure.status === undefined;
    const connectionFailure = isUnanswered ? sendFailure : await dispatch(pullChanges());

    if (connectionFailure && connectionFailure.code !== 'not_signed_in') {
      dispatch(connectionLost(connectionFailure.code));
    }
    return !sendFailure && !connectionFailure;
  };
}
