import type { CalendarDate } from '@dueleaf/domain';
import { type Selectable, sql } from 'kysely';

import type { Database, OwnerScope } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { getTextLocale } from '../../i18n/locales';
import { createLinkToken, isLinkToken } from '../../security/tokens';

export type Recipient = Selectable<Tables['recipients']>;

export interface LinkedRecipient extends Recipient {
  lenderName: string;
  locale: string;
}

export interface MessageCounts {
  recipientMessageCount: number;
  lenderMessageCount: number;
}

/** An existing recipient keeps its token and opt-out. */
export function upsertRecipient(
  { database, ownerId }: OwnerScope,
  address: string,
  values: Pick<Recipient, 'channel' | 'language'>,
): Promise<Recipient> {
  const addressHash = sql<Buffer>`hash_address(${address})`;
  return database
    .insertInto('recipients')
    .values({ ...values, ownerId, addressHash, unsubscribeToken: createLinkToken() })
    .onConflict((conflict) => conflict.columns(['ownerId', 'addressHash']).doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function findLinkedRecipient(
  database: Database,
  unsubscribeToken: string,
): Promise<LinkedRecipient | undefined> {
  if (!isLinkToken(unsubscribeToken)) {
    return undefined;
  }
  const row = await database
    .selectFrom('recipients')
    .innerJoin('users', 'users.id', 'recipients.ownerId')
    .selectAll('recipients')
    .select(['users.displayName as lenderName', 'users.locale'])
    .where('unsubscribeToken', '=', unsubscribeToken)
    .executeTakeFirst();
  return row && { ...row, locale: getTextLocale(row.locale, row.language) };
}

/** Returns whether the stored state changed. */
export async function updateOptOut(
  { database, ownerId, now }: OwnerScope,
  recipientId: string,
  isOptedOut: boolean,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('recipients')
    .set({ optedOutAt: isOptedOut ? now : null })
    .where('ownerId', '=', ownerId)
    .where('id', '=', recipientId)
    .where('optedOutAt', isOptedOut ? 'is' : 'is not', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function listDebtorIdsOfRecipient(
  { database, ownerId }: OwnerScope,
  { addressHash }: Recipient,
): Promise<string[]> {
  const rows = await database
    .selectFrom('debtors')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where(sql<boolean>`${addressHash} IN (hash_address(email), hash_address(phone))`)
    .execute();
  return rows.map((row) => row.id);
}

/** Returns the counts before the addition. */
export function addToMessageCount(
  { database, ownerId }: OwnerScope,
  recipientId: string,
  localDate: CalendarDate,
  delta: number,
): Promise<MessageCounts> {
  // A subquery does not see the row that its own statement writes.
  const lenderMessageCount = sql<number>`(
    SELECT coalesce(sum(message_count), 0) FROM daily_message_counts
    WHERE owner_id = ${ownerId} AND local_date = ${localDate}
  )`;
  return database
    .insertInto('dailyMessageCounts')
    .values({ ownerId, recipientId, localDate, messageCount: delta })
    .onConflict((conflict) =>
      conflict.columns(['recipientId', 'localDate']).doUpdateSet((builder) => ({
        messageCount: builder('dailyMessageCounts.messageCount', '+', delta),
      })),
    )
    .returning([
      sql<number>`message_count - ${delta}`.as('recipientMessageCount'),
      lenderMessageCount.as('lenderMessageCount'),
    ])
    .executeTakeFirstOrThrow();
}

export async function deleteMessageCountsBefore(
  database: Database,
  localDate: CalendarDate,
): Promise<void> {
  await database.deleteFrom('dailyMessageCounts').where('localDate', '<', localDate).execute();
}
