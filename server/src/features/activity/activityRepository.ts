import {
  type AuditEvent,
  type AuditEventType,
  type Debt,
  instantSchema,
  type Page,
  type PageQuery,
} from '@dueleaf/domain';
import { z } from 'zod';

import type { OwnerScope } from '../../database/connection';
import { fetchPage, type SortOrder } from '../../database/pagination';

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

/** The event's amount defaults to what is outstanding on `debt`. */
export async function insertAuditEvent(
  { database, ownerId, now }: OwnerScope,
  debt: Pick<Debt, 'id' | 'debtorId' | 'outstandingMinor' | 'currency'>,
  event: Pick<AuditEvent, 'type' | 'actor'> & {
    detail?: string | null;
    amountMinor?: number | null;
  },
): Promise<void> {
  const { id: debtId, debtorId, currency } = debt;
  const amountMinor = event.amountMinor ?? debt.outstandingMinor;
  await database
    .insertInto('auditEvents')
    .values({ ...event, ownerId, debtId, debtorId, amountMinor, currency, at: now })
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
