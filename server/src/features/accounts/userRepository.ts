import type { Insertable, Updateable } from 'kysely';

import type { Database, OwnerScope } from '../../database/connection';
import type { Tables, UserRow } from '../../database/tables';

/** Returns undefined when `values.email` is taken. */
export function insertUser(
  database: Database,
  values: Insertable<Tables['users']>,
): Promise<UserRow | undefined> {
  return database
    .insertInto('users')
    .values(values)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function findUserByEmail(database: Database, email: string): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function findUserRow(database: Database, id: string): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function updateUserRow(
  { database, ownerId }: OwnerScope,
  values: Updateable<Tables['users']>,
): Promise<void> {
  await database.updateTable('users').set(values).where('id', '=', ownerId).execute();
}

export async function deleteUserRow({ database, ownerId }: OwnerScope): Promise<void> {
  await database.deleteFrom('users').where('id', '=', ownerId).execute();
}
