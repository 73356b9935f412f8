import { type Debt, getTextLocale } from '@dueleaf/domain';

import type { Database } from '../../database/connection';
import type { UserRow } from '../../database/tables';
import { isLinkToken } from '../../security/tokens';
import { findUserRow } from '../accounts/userRepository';

export interface LinkedDebt {
  debt: Debt;
  lender: UserRow;
  /** The locale of texts for the debtor. */
  locale: string;
}

export async function findLinkedDebt(
  database: Database,
  viewToken: string,
): Promise<LinkedDebt | undefined> {
  if (!isLinkToken(viewToken)) {
    return undefined;
  }

  const row = await database
    .selectFrom('debts')
    .innerJoin('debtors', 'debtors.id', 'debts.debtorId')
    .selectAll('debts')
    .select(['debtors.name as debtorName', 'debtors.language'])
    .where('viewToken', '=', viewToken)
    .executeTakeFirst();
  if (!row) {
    return undefined;
  }

  const { language, ...debt } = row;
  const lender = await findUserRow(database, debt.ownerId);
  return lender && { debt, lender, locale: getTextLocale(lender.locale, language) };
}
