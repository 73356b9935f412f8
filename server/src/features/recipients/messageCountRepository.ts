import type { CalendarDate } from '@dueleaf/domain';
import { sql } from 'kysely';

import type { BatchScope, Database } from '../../database/connection';
import { createRowSet } from '../../database/rowSets';
import type { Tables } from '../../database/tables';

export type CountedMessage = Omit<Tables['dailyMessageCounts'], 'messageCount'>;

export interface MessageCounts {
  recipientMessageCount: number;
  lenderMessageCount: number;
}

/** Returns `messages` in the same order, each with the stored counts of its day. */
export async function listMessageCounts(
  { database }: BatchScope,
  messages: CountedMessage[],
): Promise<(CountedMessage & MessageCounts)[]> {
  const { rows } = await sql<CountedMessage & MessageCounts>`
    SELECT owner_id, recipient_id, local_date, counts.*
    FROM ${createRowSet('dailyMessageCounts', messages)} WITH ORDINALITY AS message, LATERAL (
      SELECT
        coalesce(sum(message_count) FILTER (WHERE recipient_id = message.recipient_id), 0)
          AS recipient_message_count,
        coalesce(sum(message_count), 0) AS lender_message_count
      FROM daily_message_counts
      WHERE owner_id = message.owner_id AND local_date = message.local_date
    ) AS counts
    ORDER BY ordinality
  `.execute(database);
  return rows;
}

/** Adds `delta` once for each of `messages`, several of which can have the same recipient. */
export async function addToMessageCounts(
  { database }: BatchScope,
  messages: CountedMessage[],
  delta: number,
): Promise<void> {
  if (messages.length > 0) {
    await sql`
      INSERT INTO daily_message_counts (owner_id, recipient_id, local_date, message_count)
      SELECT owner_id, recipient_id, local_date, count(*) * ${delta}
      FROM ${createRowSet('dailyMessageCounts', messages)}
      GROUP BY owner_id, recipient_id, local_date
      ON CONFLICT (recipient_id, local_date)
      DO UPDATE SET message_count = daily_message_counts.message_count + excluded.message_count
    `.execute(database);
  }
}

export async function deleteMessageCountsBefore(
  database: Database,
  localDate: CalendarDate,
): Promise<void> {
  await database.deleteFrom('dailyMessageCounts').where('localDate', '<', localDate).execute();
}
