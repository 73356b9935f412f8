import type { AddressAddition, Debtor } from './debtorSchemas';
import { removeTrunkPrefix } from './phoneNumber';

/** Returns the `debtors` that `additions` name. An address that a debtor already has is kept. */
export function addMissingAddresses(debtors: Debtor[], additions: AddressAddition[]): Debtor[] {
  const additionsByDebtorId = new Map(additions.map((addition) => [addition.debtorId, addition]));

  return debtors.flatMap((debtor) => {
    const addition = additionsByDebtorId.get(debtor.id);
    if (!addition) {
      return [];
    }

    const { email = null, phone = null } = addition;
    return {
      ...debtor,
      email: debtor.email ?? email,
      phone: debtor.phone ?? (phone && removeTrunkPrefix(phone)),
    };
  });
}
