import type { PaymentMethod } from '@dueleaf/domain';

import type { Database } from '../../database/connection';
import { getTextLocale } from '../../i18n/locales';
import { isLinkToken } from '../../security/tokens';
import type { DebtRow } from '../debts/debtRepository';

export interface LinkedDebt extends DebtRow {
  lenderName: string;
  paymentMethods: PaymentMethod[];
  /** The locale of texts for the debtor. */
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
  const row = await database
    .selectFrom('debts')
    .innerJoin('users', 'users.id', 'debts.ownerId')
    .innerJoin('debtors', 'debtors.id', 'debts.debtorId')
    .selectAll('debts')
    .select(['users.displayName as lenderName', 'paymentMethods', 'locale', 'language', 'timeZone'])
    .where('viewToken', '=', viewToken)
    .executeTakeFirst();
  return row && { ...row, locale: getTextLocale(row.locale, row.language) };
}
