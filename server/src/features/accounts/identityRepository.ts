import type { Database } from '../../database/connection';
import type { Tables, UserRow } from '../../database/tables';

export type IdentityKey = Omit<Tables['identities'], 'ownerId'>;

export function findUserByIdentity(
  database: Database,
  { provider, subject }: IdentityKey,
): Promise<UserRow | undefined> {
  return database
    .selectFrom('identities')
    .innerJoin('users', 'users.id', 'identities.ownerId')
    .selectAll('users')
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .executeTakeFirst();
}

export async function insertIdentity(
  database: Database,
  identity: Tables['identities'],
): Promise<void> {
  await database.insertInto('identities').values(identity).execute();
}
