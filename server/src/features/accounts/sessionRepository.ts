import type { Instant } from '@dueleaf/domain';

import type { Database, OwnerScope } from '../../database/connection';
import type { UserRow } from '../../database/tables';

export async function insertSession(
  { database, ownerId, now }: OwnerScope,
  tokenHash: Buffer,
): Promise<void> {
  await database.insertInto('sessions').values({ tokenHash, ownerId, lastUsedAt: now }).execute();
}

export function findSessionUser(
  database: Database,
  tokenHash: Buffer,
): Promise<(UserRow & { lastUsedAt: Instant }) | undefined> {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.ownerId')
    .selectAll('users')
    .select('sessions.lastUsedAt')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
}

export async function renewSession(
  { database, ownerId, now }: OwnerScope,
  tokenHash: Buffer,
): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ lastUsedAt: now })
    .where('ownerId', '=', ownerId)
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function deleteSession(
  { database, ownerId }: OwnerScope,
  tokenHash: Buffer,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('ownerId', '=', ownerId)
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function deleteSessions(
  { database, ownerId }: OwnerScope,
  { exceptTokenHash }: { exceptTokenHash?: Buffer } = {},
): Promise<void> {
  const query = database.deleteFrom('sessions').where('ownerId', '=', ownerId);
  await (exceptTokenHash ? query.where('tokenHash', '<>', exceptTokenHash) : query).execute();
}

export async function deleteSessionsUnusedSince(
  database: Database,
  instant: Instant,
): Promise<void> {
  await database.deleteFrom('sessions').where('lastUsedAt', '<=', instant).execute();
}
