import {
  type AuditEvent,
  type AuditEventType,
  type Debt,
  instantSchema,
  type Page,
  type PageQuery,
} from '@dueleaf/domain';
import { z } from 'zod';

import type { BatchScope, OwnerScope } from '../../database/connection';
import { fetchPage, type SortOrder } from '../../database/pagination';
import { insertRows } from '../../database/rowSets';

export type AuditedDebt = Pick<
  Debt,
  'id' | 'ownerId' | 'debtorId' | 'outstandingMinor' | 'currency'
>;

interface NewAuditEvent extends Pick<AuditEvent, 'type' | 'actor'> {
  detail?: string | null;
  /** Defaults to what is outstanding on the debt. */
  amountMinor?: number | null;
}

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
  { database, now }: BatchScope,
  events: (NewAuditEvent & { debt: AuditedDebt })[],
): Promise<void> {
  const rows = events.map(({ debt, type, actor, detail = null, amountMinor }) => ({
    ownerId: debt.ownerId,
    debtId: debt.id,
    debtorId: debt.debtorId,
    type,
    actor,
    at: now,
    detail,
    amountMinor: amountMinor ?? debt.outstandingMinor,
    currency: debt.currency,
  }));
  if (rows.length > 0) {
    await insertRows(database, 'auditEvents', rows).execute();
  }
}

export function insertAuditEvent(
  scope: OwnerScope,
  debt: AuditedDebt,
  event: NewAuditEvent,
): Promise<void> {
  return insertAuditEvents(scope, [{ ...event, debt }]);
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
