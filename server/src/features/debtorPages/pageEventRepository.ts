import type { AuditEvent, Debt } from '@dueleaf/domain';
import { sql } from 'kysely';

import type { OwnerScope } from '../../database/connection';

const PAGE_EVENT_TYPES = [
  'claimed_paid',
  'claim_withdrawn',
  'claim_rejected',
  'payment_recorded',
  'paid',
  'promised',
  'disputed',
  'dispute_answered',
  'acknowledged',
  'opted_out',
  'opted_in',
] as const;

export interface PageEvent extends Pick<
  AuditEvent,
  'debtId' | 'at' | 'detail' | 'reason' | 'amountMinor' | 'currency'
> {
  type: (typeof PAGE_EVENT_TYPES)[number];
}

/**
 * Lists the events of each debt's current recipient, newest first. It excludes a null
 * `recipientVersion`, because the author of that event may have held a replaced address.
 */
export function listPageEvents(
  { database, ownerId }: OwnerScope,
  debts: Debt[],
): Promise<PageEvent[]> {
  const debtIds = debts.map((debt) => debt.id);
  return database
    .selectFrom('auditEvents')
    .innerJoin('debts', 'debts.id', 'auditEvents.debtId')
    .select(['debtId', 'type', 'at', 'detail', 'reason'])
    .select(['auditEvents.amountMinor', 'auditEvents.currency'])
    .where('debts.ownerId', '=', ownerId)
    .where('debts.id', '=', sql<string>`ANY (${debtIds})`)
    .where('type', 'in', PAGE_EVENT_TYPES)
    .whereRef('auditEvents.recipientVersion', '=', 'debts.recipientVersion')
    .orderBy('auditEvents.id', 'desc')
    .$narrowType<Pick<PageEvent, 'type'>>()
    .execute();
}
