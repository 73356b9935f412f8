import type { Session } from '@dueleaf/domain';

import { createHttpClient } from './createHttpClient';
import type { SendRequest } from './requestResult';

/** For requests that must not depend on the store's session. All others use `sendApiRequest`. */
export function createSessionClient(apiUrl: string, session: Session): SendRequest {
  const sendRequest = createHttpClient(apiUrl);
  return (request) =>
    sendRequest({ ...request, headers: { Authorization: `Bearer ${session.token}` } });
}
