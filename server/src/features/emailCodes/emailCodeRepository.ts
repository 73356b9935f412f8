import type { Instant } from '@dueleaf/domain';

import type { Database, OwnerScope } from '../../database/connection';
import type { Tables } from '../../database/tables';

type EmailCode = Tables['emailCodes'];
export type CodePurpose = EmailCode['purpose'];

export function findEmailCode(
  { database, ownerId }: OwnerScope,
  purpose: CodePurpose,
): Promise<EmailCode | undefined> {
  return database
    .selectFrom('emailCodes')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('purpose', '=', purpose)
    .executeTakeFirst();
}

export function listUnsentEmailCodes(
  database: Database,
  now: Instant,
): Promise<Pick<EmailCode, 'ownerId' | 'purpose'>[]> {
  return database
    .selectFrom('emailCodes')
    .select(['ownerId', 'purpose'])
    .where('sendAt', '<=', now)
    .execute();
}

/** Replaces the owner's code of the same purpose. */
export async function upsertEmailCode(
  { database, ownerId }: OwnerScope,
  values: Omit<EmailCode, 'ownerId'>,
): Promise<void> {
  await database
    .insertInto('emailCodes')
    .values({ ...values, ownerId })
    .onConflict((conflict) => conflict.columns(['ownerId', 'purpose']).doUpdateSet(values))
    .execute();
}

export async function deleteEmailCode(
  { database, ownerId }: OwnerScope,
  purpose: CodePurpose,
): Promise<void> {
  await database
    .deleteFrom('emailCodes')
    .where('ownerId', '=', ownerId)
    .where('purpose', '=', purpose)
    .execute();
}

export async function deleteExpiredEmailCodes(database: Database, now: Instant): Promise<void> {
  await database.deleteFrom('emailCodes').where('expiresAt', '<=', now).execute();
}
