import type { CalendarDate, MessageCounts } from '@dueleaf/domain';
import { sql } from 'kysely';

import type { Database, OwnerScope } from '../../database/connection';

export function getMessageCounts(
  { database, ownerId }: OwnerScope,
  recipientId: string,
  localDate: CalendarDate,
): Promise<MessageCounts> {
  return database
    .selectFrom('dailyMessageCounts')
    .select([
      sql<number>`coalesce(sum(message_count) FILTER (WHERE recipient_id = ${recipientId}), 0)`.as(
        'addressMessageCount',
      ),
      sql<number>`coalesce(sum(message_count), 0)`.as('lenderMessageCount'),
    ])
    .where('ownerId', '=', ownerId)
    .where('localDate', '=', localDate)
    .executeTakeFirstOrThrow();
}

export async function addToMessageCount(
  { database, ownerId }: OwnerScope,
  recipientId: string,
  localDate: CalendarDate,
  delta: number,
): Promise<void> {
  await database
    .insertInto('dailyMessageCounts')
    .values({ ownerId, recipientId, localDate, messageCount: delta })
    .onConflict((conflict) =>
      conflict
        .columns(['recipientId', 'localDate'])
        .doUpdateSet({ messageCount: sql`daily_message_counts.message_count + ${delta}` }),
    )
    .execute();
}

export async function deleteMessageCountsBefore(
  database: Database,
  localDate: CalendarDate,
): Promise<void> {
  await database.deleteFrom('dailyMessageCounts').where('localDate', '<', localDate).execute();
}
