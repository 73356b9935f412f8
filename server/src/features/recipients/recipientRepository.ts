import type { Channel, Debtor } from '@dueleaf/domain';
import { type Selectable, sql } from 'kysely';

import type { BatchScope, Database, OwnerScope } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { getTextLocale } from '../../i18n/locales';
import { createLinkToken, isLinkToken } from '../../security/tokens';

export type Recipient = Selectable<Tables['recipients']>;

export interface LinkedRecipient extends Recipient {
  lenderName: string;
  locale: string;
}

export interface AddressedRecipient extends Pick<Recipient, 'id' | 'ownerId' | 'unsubscribeToken'> {
  address: string;
}

/** An existing recipient keeps its token and opt-out. Several debtors can have the same address. */
export async function upsertRecipients(
  { database }: BatchScope,
  messages: { debtor: Debtor; channel: Channel; address: string }[],
): Promise<AddressedRecipient[]> {
  const inputs = messages.map(({ debtor, channel, address }) => ({
    owner_id: debtor.ownerId,
    channel,
    address,
    language: debtor.language,
    token: createLinkToken(),
  }));
  const { rows } = await sql<AddressedRecipient>`
    WITH inputs AS (
      SELECT DISTINCT ON (owner_id, address) *, hash_address(address) AS address_hash
      FROM json_to_recordset(${JSON.stringify(inputs)})
        AS (owner_id uuid, channel text, address text, language text, token text)
    ), upserted AS (
      INSERT INTO recipients (owner_id, channel, address_hash, language, unsubscribe_token)
      SELECT owner_id, channel, address_hash, language, token FROM inputs
      ON CONFLICT (owner_id, address_hash) DO UPDATE SET language = excluded.language
      RETURNING *
    )
    SELECT id, owner_id, unsubscribe_token, address
    FROM upserted JOIN inputs USING (owner_id, address_hash)
  `.execute(database);
  return rows;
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
