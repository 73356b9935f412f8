import {
  type AuditEvent,
  type AuditEventType,
  instantSchema,
  type NewAuditEvent,
  type Page,
  type PageQuery,
} from '@dueleaf/domain';
import { z } from 'zod';

import type { OwnerScope } from '../../../database/connection';
import { fetchPage, type SortOrder } from '../../../database/pagination';
import { splitIntoChunks } from '../../../database/writeRows';

interface ActivityQuery extends PageQuery {
  debtId?: string;
  type?: AuditEventType[];
}

const NEWEST_FIRST: SortOrder<AuditEvent> = {
  columns: ['auditEvents.at', 'auditEvents.id'],
  direction: 'desc',
  keySchema: z.tuple([instantSchema, z.int()]),
  getKey: (event) => [event.at, Number(event.id)],
};

export async function insertAuditEvents(
  { database, ownerId, now }: OwnerScope,
  events: NewAuditEvent[],
): Promise<void> {
  const rows = events.map(({ debt, amountMinor, fieldChanges, ...event }) => ({
    ...event,
    ownerId,
    debtId: debt.id,
    debtorId: debt.debtorId,
    recipientVersion: debt.recipientVersion,
    at: now,
    amountMinor: amountMinor ?? debt.outstandingMinor,
    currency: debt.currency,
    fieldChanges: fieldChanges ? JSON.stringify(fieldChanges) : null,
  }));
  for (const chunk of splitIntoChunks(rows)) {
    await database.insertInto('auditEvents').values(chunk).execute();
  }
}

export async function moveAuditEvents(
  { database, ownerId }: OwnerScope,
  sourceDebtorId: string,
  debtorId: string,
): Promise<void> {
  const debtIds = database.selectFrom('debts').select('id').where('debtorId', '=', debtorId);
  await database
    .updateTable('auditEvents')
    .set({ debtorId })
    .where('ownerId', '=', ownerId)
    .where('debtId', 'in', debtIds)
    .where('debtorId', '=', sourceDebtorId)
    .execute();
}

export function listAuditEvents(
  { database, ownerId }: OwnerScope,
  { debtId, type, ...pageQuery }: ActivityQuery,
): Promise<Page<AuditEvent>> {
  let query = database
    .selectFrom('auditEvents')
    .innerJoin('debts', 'debts.id', 'auditEvents.debtId')
    .innerJoin('debtors', 'debtors.id', 'auditEvents.debtorId')
    .select((builder) => [
      builder.cast<string>('auditEvents.id', 'text').as('id'),
      'auditEvents.ownerId',
      'auditEvents.debtId',
      'auditEvents.type',
      'auditEvents.actor',
      'auditEvents.at',
      'auditEvents.detail',
      'reason',
      'paymentKind',
      'fieldChanges',
      'groupId',
      'auditEvents.amountMinor',
      'auditEvents.currency',
      'debts.title as debtTitle',
      'debtors.name as debtorName',
    ])
    .where('auditEvents.ownerId', '=', ownerId);
  if (debtId) {
    query = query.where('auditEvents.debtId', '=', debtId);
  }
  if (type) {
    query = query.where('auditEvents.type', 'in', type);
  }
  return fetchPage(query, NEWEST_FIRST, pageQuery);
}
