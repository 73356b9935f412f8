import type { ApiRequest, RequestFailure, RequestResult } from './requestResult';
import { type SessionState, signedOut } from '../session/sessionSlice';
import type { Thunk } from '../store/Thunk';

export const SESSION_ENDED_FAILURE: RequestFailure = { code: 'not_signed_in', status: 401 };

/** Sends `request` with the current session's token, and signs out when the server rejects it. */
export function sendApiRequest<Data>(
  request: ApiRequest,
): Thunk<Promise<RequestResult<Data>>, { session: SessionState }> {
  return async (dispatch, getState, { sendRequest }) => {
    const { session } = getState();
    const result = await sendRequest<Data>({
      ...request,
      headers: { ...request.headers, Authorization: session && `Bearer ${session.token}` },
    });

    // Discard the response if `session` changed during the request: it belongs to another session.
    if (getState().session !== session) {
      return { error: SESSION_ENDED_FAILURE };
    }
    if (session && result.error?.status === 401) {
      dispatch(signedOut('expired'));
    }
    return result;
  };
}
