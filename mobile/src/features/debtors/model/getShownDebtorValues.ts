import { type Debtor, pickFields } from '@dueleaf/domain';

/** The `expected` values of the deletion or merge of `debtor`. */
export function getShownDebtorValues(debtor: Debtor): Pick<Debtor, 'name' | 'email' | 'phone'> {
  return pickFields(debtor, ['name', 'email', 'phone']);
}
