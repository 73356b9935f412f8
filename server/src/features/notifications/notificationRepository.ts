import { getAlertEmailTime, type StoredNotification } from '@dueleaf/domain';

import type { OwnerScope } from '../../database/connection';
import type { PushMessage } from '../../services';

export async function insertNotification(
  { database, ownerId, now }: OwnerScope,
  message: PushMessage,
): Promise<void> {
  await database
    .insertInto('notifications')
    .values({ ...message, ownerId, createdAt: now, emailAt: getAlertEmailTime(message.type, now) })
    .execute();
}

export async function listNotificationsAfter(
  { database, ownerId }: OwnerScope,
  previousId: number,
  limit: number,
): Promise<StoredNotification[]> {
  const rows = await database
    .selectFrom('notifications')
    .select(['id', 'debtId', 'type', 'title', 'body', 'createdAt'])
    .where('ownerId', '=', ownerId)
    .where('id', '>', previousId)
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, id: String(row.id) }));
}

/** Returns 0 when the owner has no notification. */
export async function getLatestNotificationId({ database, ownerId }: OwnerScope): Promise<number> {
  const row = await database
    .selectFrom('notifications')
    .select('id')
    .where('ownerId', '=', ownerId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.id ?? 0;
}
