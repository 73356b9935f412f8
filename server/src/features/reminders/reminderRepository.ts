import type { Insertable } from 'kysely';

import type { OwnerScope } from '../../database/connection';
import type { Tables } from '../../database/tables';

export async function insertReminder(
  { database, ownerId, now }: OwnerScope,
  values: Omit<Insertable<Tables['reminders']>, 'ownerId' | 'sentAt'>,
): Promise<void> {
  await database
    .insertInto('reminders')
    .values({ ...values, ownerId, sentAt: now })
    .execute();
}

export async function hasSentReminder(
  { database, ownerId }: OwnerScope,
  debtId: string,
  recipientId?: string,
): Promise<boolean> {
  let query = database
    .selectFrom('reminders')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('debtId', '=', debtId)
    .where('result', '=', 'sent');
  if (recipientId) {
    query = query.where('recipientId', '=', recipientId);
  }
  return (await query.limit(1).executeTakeFirst()) !== undefined;
}
