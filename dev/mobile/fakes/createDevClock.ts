import { createHttpClient } from '../../../mobile/src/shared/api/createHttpClient';
import type { Clock } from '../../../mobile/src/shared/services/AppServices';

const POLL_INTERVAL_MS = 5000;

/** A clock that follows the dev server's, which can be set on the /dev page. */
export function createDevClock(apiUrl: string): Clock {
  const sendRequest = createHttpClient(apiUrl);
  let offsetMs = 0;

  async function updateOffset(): Promise<void> {
    const { data } = await sendRequest<{ now: string }>({ url: '/dev/clock' });
    if (data) {
      offsetMs = Date.parse(data.now) - Date.now();
    }
  }

  void updateOffset();
  setInterval(() => void updateOffset(), POLL_INTERVAL_MS);

  return { getNow: () => new Date(Date.now() + offsetMs) };
}
