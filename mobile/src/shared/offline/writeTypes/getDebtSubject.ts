import type { Debt } from '@dueleaf/domain';

import type { Account } from '../account/account';
import type { WriteSubject } from '../queue/writes';

/** `debt` has no fields if it is not among the account's records. */
export function getDebtSubject(account: Account, debt: Partial<Debt> = {}): WriteSubject {
  const { debtorId = '', debtorName = '', title, amountMinor, currency } = debt;
  return {
    name: account.debtors[debtorId]?.name ?? debtorName,
    title,
    amount: amountMinor && currency ? { amountMinor, currency } : undefined,
  };
}
