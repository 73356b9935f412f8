import type { Insertable } from 'kysely';

import type { OwnerScope } from '../../database/connection';
import type { Tables } from '../../database/tables';

/** `reminders` must not be empty. */
export async function insertReminders(
  { database, ownerId, now }: OwnerScope,
  reminders: Omit<Insertable<Tables['reminders']>, 'ownerId' | 'sentAt'>[],
): Promise<void> {
  const rows = reminders.map((reminder) => ({ ...reminder, ownerId, sentAt: now }));
  await database.insertInto('reminders').values(rows).execute();
}
