import type { Debt } from '@dueleaf/domain';
import { type Selectable, sql } from 'kysely';

import type { OwnerScope } from '../../database/connection';
import type { Tables } from '../../database/tables';

export type RecordEvent = Selectable<Tables['auditEvents']>;

/**
 * Lists the events of each debt's current debtor and recipient, oldest first. A null
 * `recipientVersion` was stored before versions existed, and counts as version 0.
 */
export function listRecordEvents(
  { database, ownerId }: OwnerScope,
  debts: Debt[],
): Promise<RecordEvent[]> {
  const debtIds = debts.map((debt) => debt.id);
  return database
    .selectFrom('auditEvents')
    .innerJoin('debts', 'debts.id', 'auditEvents.debtId')
    .selectAll('auditEvents')
    .where('debts.ownerId', '=', ownerId)
    .where('debts.id', '=', sql<string>`ANY (${debtIds})`)
    .whereRef('auditEvents.debtorId', '=', 'debts.debtorId')
    .where('debts.recipientVersion', '=', sql<number>`coalesce(audit_events.recipient_version, 0)`)
    .orderBy('auditEvents.at')
    .orderBy('auditEvents.id')
    .execute();
}
