import type { PaymentMethod } from '@dueleaf/domain';

import type { Database } from '../../database/connection';
import { isLinkToken } from '../../security/tokens';
import type { DebtRow } from '../debts/debtRepository';

export interface LinkedDebt extends DebtRow {
  lenderName: string;
  paymentMethods: PaymentMethod[];
  locale: string;
  timeZone: string;
}

export async function findLinkedDebt(
  database: Database,
  viewToken: string,
): Promise<LinkedDebt | undefined> {
  if (!isLinkToken(viewToken)) {
    return undefined;
  }
  return database
    .selectFrom('debts')
    .innerJoin('users', 'users.id', 'debts.ownerId')
    .selectAll('debts')
    .select(['users.displayName as lenderName', 'paymentMethods', 'locale', 'timeZone'])
    .where('viewToken', '=', viewToken)
    .executeTakeFirst();
}
