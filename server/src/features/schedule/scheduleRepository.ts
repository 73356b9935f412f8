import type { Instant } from '@dueleaf/domain';

import type { Database, OwnerScope } from '../../database/connection';
import { type DebtRow, selectDebtRows } from '../debts/debtRepository';

/** Each branch has a covering index, so a minute with nothing due reads no table. */
export function listOwnersWithDueWork(
  database: Database,
  now: Instant,
): Promise<{ ownerId: string }[]> {
  return database
    .selectFrom('debts')
    .select('ownerId')
    .where('activatesAt', '<=', now)
    .union(database.selectFrom('debts').select('ownerId').where('nextReminderAt', '<=', now))
    .union(database.selectFrom('series').select('ownerId').where('nextCycleAt', '<=', now))
    .union(database.selectFrom('deliveries').select('ownerId').where('sendAt', '<=', now))
    .union(database.selectFrom('emailCodes').select('ownerId').where('sendAt', '<=', now))
    .union(database.selectFrom('receipts').select('ownerId').where('expiresAt', '<=', now))
    .execute();
}

export function listDebtsToActivate(scope: OwnerScope, limit: number): Promise<DebtRow[]> {
  return selectDebtRows(scope).where('activatesAt', '<=', scope.now).limit(limit).execute();
}

export function listDebtsToRemind(scope: OwnerScope, limit: number): Promise<DebtRow[]> {
  return selectDebtRows(scope).where('nextReminderAt', '<=', scope.now).limit(limit).execute();
}
