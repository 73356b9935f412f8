import type { Instant, UnfetchedAlert } from '@dueleaf/domain';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Database, OwnerScope } from '../../database/connection';

export interface PendingAlert extends UnfetchedAlert {
  id: number;
  title: string;
  body: string;
  emailAt: Instant | null;
}

export function listOwnersWithDueAlertEmail(
  database: Database,
  now: Instant,
): Promise<{ ownerId: string }[]> {
  return database
    .selectFrom('notifications')
    .select('ownerId')
    .distinct()
    .where('emailAt', '<=', now)
    .execute();
}

/** Lists the alerts that have an `emailAt`, oldest first. */
export function listPendingAlerts({ database, ownerId }: OwnerScope): Promise<PendingAlert[]> {
  return database
    .selectFrom('notifications')
    .innerJoin('debts', 'debts.id', 'notifications.debtId')
    .selectAll('notifications')
    .select(['claimedAt', 'disputedAt'])
    .select((builder) =>
      jsonArrayFrom(
        builder
          .selectFrom('auditEvents')
          .select(['auditEvents.type', 'auditEvents.detail'])
          .whereRef('auditEvents.debtId', '=', 'notifications.debtId')
          .whereRef('auditEvents.at', '>=', 'notifications.createdAt')
          .orderBy('auditEvents.id'),
      ).as('events'),
    )
    .where('notifications.ownerId', '=', ownerId)
    .where('emailAt', 'is not', null)
    .orderBy('notifications.id')
    .execute();
}

/** An alert whose `emailAt` is already null stays so. */
export async function setAlertEmailTime(
  { database, ownerId }: OwnerScope,
  alerts: { id: number | string }[],
  emailAt: Instant | null,
): Promise<void> {
  if (alerts.length === 0) {
    return;
  }

  await database
    .updateTable('notifications')
    .set({ emailAt })
    .where('ownerId', '=', ownerId)
    .where('id', '=', sql<number>`ANY (${alerts.map(({ id }) => id)})`)
    .where('emailAt', 'is not', null)
    .execute();
}
