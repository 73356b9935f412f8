import type { CalendarDate, DailyMessageCounts } from '@dueleaf/domain';
import { sql } from 'kysely';

import type { Database, OwnerScope } from '../../database/connection';

/** Returns the counts of `date`, with those of each address under the debtors who have it. */
export async function getDailyMessageCounts(
  { database, ownerId }: OwnerScope,
  date: CalendarDate,
): Promise<DailyMessageCounts> {
  const debtorIds = sql<string[]>`ARRAY(
    SELECT id::text FROM debtors
    WHERE owner_id = ${ownerId} AND address_hash IN (hash_address(email), hash_address(phone))
  )`;
  const rows = await database
    .selectFrom('dailyMessageCounts')
    .innerJoin('recipients', 'recipients.id', 'recipientId')
    .select(['channel', 'messageCount', debtorIds.as('debtorIds')])
    .where('dailyMessageCounts.ownerId', '=', ownerId)
    .where('localDate', '=', date)
    .execute();

  return {
    date,
    lenderMessageCount: rows.reduce((sum, row) => sum + row.messageCount, 0),
    addresses: rows.flatMap((row) => row.debtorIds.map((debtorId) => ({ ...row, debtorId }))),
  };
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
