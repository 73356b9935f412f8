import { type Instant, instantSchema, type Page, type PageQuery } from '@dueleaf/domain';
import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';

import type { BatchScope } from '../../database/connection';
import { fetchPage, type SortOrder } from '../../database/pagination';

export interface DueDebtor {
  ownerId: string;
  debtorId: string;
}

/** The oldest comes first, so that a daily limit does not defer the same delivery every day. */
const DELIVERY_ORDER: SortOrder<{ sendAt: Instant; id: number }> = {
  columns: ['sendAt', 'id'],
  direction: 'asc',
  keySchema: z.tuple([instantSchema, z.int()]),
  getKey: (delivery) => [delivery.sendAt, delivery.id],
};

const REMINDER_ORDER: SortOrder<DueDebtor & { nextReminderAt: Instant | null }> = {
  columns: ['nextReminderAt', 'ownerId', 'debtorId'],
  direction: 'asc',
  keySchema: z.tuple([instantSchema, z.guid(), z.guid()]),
  getKey: (debt) => [debt.nextReminderAt, debt.ownerId, debt.debtorId],
};

/** Keeps PostgreSQL from turning a subquery into a join, which could read every delivery per page. */
const LOOKUP_PER_ROW = sql`OFFSET 0`;

/** Lists each debtor once, at the position of their oldest delivery. */
export function listDebtorsOfDueDeliveries(
  { database, now }: BatchScope,
  pageQuery: PageQuery,
): Promise<Page<DueDebtor>> {
  const isOldestOfDebtor = sql<SqlBool>`NOT EXISTS (
    SELECT FROM deliveries AS other
    WHERE other.debtor_id = deliveries.debtor_id
      AND (other.send_at, other.id) < (deliveries.send_at, deliveries.id)
    ${LOOKUP_PER_ROW}
  )`;
  const query = database
    .selectFrom('deliveries')
    .select(['sendAt', 'id', 'ownerId', 'debtorId'])
    .where('sendAt', '<=', now)
    .where(isOldestOfDebtor);
  return fetchPage(query, DELIVERY_ORDER, pageQuery);
}

/** Omits a lender until what a daily limit has deferred is sent, so that it gets the new day's quota. */
export function listDebtorsOfDueReminders(
  { database, now }: BatchScope,
  pageQuery: PageQuery,
): Promise<Page<DueDebtor>> {
  const hasNothingDeferred = sql<SqlBool>`NOT EXISTS (
    SELECT FROM deliveries
    WHERE owner_id = debts.owner_id AND deferral IS NOT NULL AND send_at <= ${now}
    ${LOOKUP_PER_ROW}
  )`;
  const query = database
    .selectFrom('debts')
    .select(['nextReminderAt', 'ownerId', 'debtorId'])
    .distinct()
    .where('nextReminderAt', '<=', now)
    .where(hasNothingDeferred);
  return fetchPage(query, REMINDER_ORDER, pageQuery);
}

export async function hasDueDebtors(scope: BatchScope): Promise<boolean> {
  const pages = [
    await listDebtorsOfDueDeliveries(scope, { limit: 1 }),
    await listDebtorsOfDueReminders(scope, { limit: 1 }),
  ];
  return pages.some((page) => page.items.length > 0);
}
