import { type Debtor, sortByKey } from '@dueleaf/domain';

import { getNameKey } from './findMatchingDebtor';

export interface DuplicateDebtors {
  original: Debtor;
  duplicate: Debtor;
}

/**
 * Returns two debtors with the same name and an equal address or `contactRef`. Two devices create
 * them when both import one contact before they have synchronized.
 */
export function findDuplicateDebtors(debtors: readonly Debtor[]): DuplicateDebtors | undefined {
  const debtorsByKey = new Map<string, Debtor>();

  for (const debtor of sortByKey(debtors, ({ createdAt }) => createdAt)) {
    for (const identifier of [debtor.email, debtor.phone, debtor.contactRef].filter(Boolean)) {
      const key = `${getNameKey(debtor.name)}\n${identifier}`;
      const original = debtorsByKey.get(key);

      if (original && original !== debtor) {
        return { original, duplicate: debtor };
      }
      debtorsByKey.set(key, debtor);
    }
  }

  return undefined;
}
