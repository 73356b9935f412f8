import type { OwnerScope } from '../../database/connection';
import type { PushMessage } from '../../services';

export async function insertNotification(
  { database, ownerId, now }: OwnerScope,
  message: PushMessage,
): Promise<void> {
  await database
    .insertInto('notifications')
    .values({ ...message, ownerId, createdAt: now })
    .execute();
}
