import type { Changes } from '@dueleaf/domain';
import type { Insertable } from 'kysely';

import type { OwnerScope } from '../../database/connection';
import type { Tables } from '../../database/tables';

type AttemptValues = Pick<
  Insertable<Tables['reminders']>,
  'channel' | 'recipientId' | 'providerMessageId' | 'error'
>;

/** Inserts one row per audit event of a send result. A deferral has none. */
export async function insertReminders(
  { database, ownerId, now }: OwnerScope,
  { events = [] }: Changes,
  values: AttemptValues,
): Promise<void> {
  const rows = events.map(({ type, debt }): Insertable<Tables['reminders']> => ({
    ...values,
    ownerId,
    debtId: debt.id,
    result: type === 'reminder_sent' ? 'sent' : 'failed',
    sentAt: now,
  }));

  if (rows.length > 0) {
    await database.insertInto('reminders').values(rows).execute();
  }
}
