import type { Session } from '@dueleaf/domain';

import { createHttpClient } from './createHttpClient';
import type { SendRequest } from './requestResult';

/** For code that runs without the store. Everything else uses `sendApiRequest`. */
export function createSessionClient(apiUrl: string, session: Session): SendRequest {
  const sendRequest = createHttpClient(apiUrl);
  return (request) =>
    sendRequest({ ...request, headers: { Authorization: `Bearer ${session.token}` } });
}
