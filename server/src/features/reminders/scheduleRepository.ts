import type { Debt, Instant } from '@dueleaf/domain';

import type { Database, OwnerScope } from '../../database/connection';
import { selectDebts } from '../debts/repositories/debtRepository';

/** Lists the lenders for whom `advanceSchedule` has work. Each branch has a covering index. */
export function listOwnersWithDueWork(
  database: Database,
  now: Instant,
): Promise<{ ownerId: string }[]> {
  return database
    .selectFrom('debts')
    .select('ownerId')
    .where('advanceAt', '<=', now)
    .union(database.selectFrom('debts').select('ownerId').where('nextDeliveryAt', '<=', now))
    .union(database.selectFrom('payments').select('ownerId').where('noticeAt', '<=', now))
    .union(database.selectFrom('smsReports').select('ownerId').where('isDue', '=', true))
    .union(database.selectFrom('series').select('ownerId').where('nextCycleAt', '<=', now))
    .union(database.selectFrom('receipts').select('ownerId').where('expiresAt', '<=', now))
    .execute();
}

/** Lists `limit` debts whose `advanceAt` is due, and the same debtors' debts with a later one. */
export function listDebtsToAdvance(scope: OwnerScope, limit: number): Promise<Debt[]> {
  const { database, ownerId, now } = scope;
  const dueDebtorIds = database
    .selectFrom('debts')
    .select('debtorId')
    .where('ownerId', '=', ownerId)
    .where('advanceAt', '<=', now)
    .limit(limit);

  return selectDebts(scope)
    .where('debtorId', 'in', dueDebtorIds)
    .where('advanceAt', 'is not', null)
    .execute();
}
