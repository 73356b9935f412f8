import { type Channel, getTextLocale, type Language, type MessageCounts } from '@dueleaf/domain';
import { type Selectable, sql } from 'kysely';

import type { Database, OwnerScope } from '../../database/connection';
import type { LenderTransaction } from '../../database/lenderTransaction';
import type { Tables } from '../../database/tables';
import { createLinkToken, isLinkToken } from '../../security/tokens';

export type Recipient = Selectable<Tables['recipients']>;

export interface LinkedRecipient extends Recipient {
  lenderName: string;
  locale: string;
}

/**
 * Returns the recipient with today's message counts. An existing one keeps its token and opt-out.
 * Several debtors can have the same address.
 */
export function upsertRecipient(
  { database, ownerId, today }: LenderTransaction,
  channel: Channel,
  address: string,
  language: Language | null,
): Promise<Recipient & MessageCounts> {
  const messageSum = sql`
    SELECT coalesce(sum(message_count), 0) FROM daily_message_counts
    WHERE owner_id = ${ownerId} AND local_date = ${today}
  `;
  const addressHash = sql<Buffer>`hash_address(${address})`;
  return database
    .insertInto('recipients')
    .values({ ownerId, channel, addressHash, language, unsubscribeToken: createLinkToken() })
    .onConflict((conflict) =>
      conflict.columns(['ownerId', 'addressHash']).doUpdateSet({ language }),
    )
    .returningAll()
    .returning([
      sql<number>`(${messageSum} AND recipient_id = recipients.id)`.as('addressMessageCount'),
      sql<number>`(${messageSum})`.as('lenderMessageCount'),
    ])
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

/** Returns the recipient if its stored state changed. */
export function updateRefusal(
  { database, ownerId, now }: OwnerScope,
  recipientId: string,
  isRefused: boolean,
): Promise<Recipient | undefined> {
  return database
    .updateTable('recipients')
    .set({ refusedAt: isRefused ? now : null })
    .where('ownerId', '=', ownerId)
    .where('id', '=', recipientId)
    .where('refusedAt', isRefused ? 'is' : 'is not', null)
    .returningAll()
    .executeTakeFirst();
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
