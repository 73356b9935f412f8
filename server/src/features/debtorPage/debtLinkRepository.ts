import type { Database } from '../../database/connection';
import { isLinkToken } from '../../security/tokens';
import type { DebtRow } from '../debts/debtRepository';

export interface LinkedDebt extends DebtRow {
  lenderName: string;
  debtorName: string;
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
    .innerJoin('debtors', 'debtors.id', 'debts.debtorId')
    .selectAll('debts')
    .select(['users.displayName as lenderName', 'debtors.name as debtorName', 'locale', 'timeZone'])
    .where('viewToken', '=', viewToken)
    .executeTakeFirst();
}
