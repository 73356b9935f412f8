import { LATEST_NOTIFICATION_CURSOR, type NotificationPage } from '@dueleaf/domain';

import { setAlertEmailTime } from './alertEmailRepository';
import { getLatestNotificationId, listNotificationsAfter } from './notificationRepository';
import type { OwnerScope } from '../../database/connection';

/**
 * A cursor is the id of the last notification received. Notifications are inserted under the
 * lender's lock, so their ids become visible in order and a cursor cannot skip one. A returned
 * notification is not emailed.
 */
export async function getNotificationPage(
  scope: OwnerScope,
  cursor: string,
  limit: number,
): Promise<NotificationPage> {
  if (cursor === LATEST_NOTIFICATION_CURSOR) {
    return { items: [], nextCursor: null, cursor: String(await getLatestNotificationId(scope)) };
  }

  const previousId = Number(cursor);
  const rows = await listNotificationsAfter(scope, previousId, limit + 1);
  const items = rows.slice(0, limit);
  await setAlertEmailTime(scope, items, null);

  const lastId = items.at(-1)?.id ?? String(previousId);
  return { items, nextCursor: rows.length > limit ? lastId : null, cursor: lastId };
}
