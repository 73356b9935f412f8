import { type Instant, instantSchema, type Page, type PageQuery } from '@dueleaf/domain';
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

export function listDebtorsOfDueDeliveries(
  { database, now }: BatchScope,
  pageQuery: PageQuery,
): Promise<Page<DueDebtor>> {
  const query = database
    .selectFrom('deliveries')
    .select(['sendAt', 'id', 'ownerId', 'debtorId'])
    .where('sendAt', '<=', now);
  return fetchPage(query, DELIVERY_ORDER, pageQuery);
}

export function listDebtorsOfDueReminders(
  { database, now }: BatchScope,
  pageQuery: PageQuery,
): Promise<Page<DueDebtor>> {
  const query = database
    .selectFrom('debts')
    .select(['nextReminderAt', 'ownerId', 'debtorId'])
    .distinct()
    .where('nextReminderAt', '<=', now);
  return fetchPage(query, REMINDER_ORDER, pageQuery);
}

export async function hasDueDebtors(scope: BatchScope): Promise<boolean> {
  const pages = [
    await listDebtorsOfDueDeliveries(scope, { limit: 1 }),
    await listDebtorsOfDueReminders(scope, { limit: 1 }),
  ];
  return pages.some((page) => page.items.length > 0);
}
