import { type DebtorFields, normalizeSearchText } from '@dueleaf/domain';

import type { AddressBookEntry } from '../../../shared/services/AddressBook';

export function getNameKey(name: string): string {
  return normalizeSearchText(name).replace(/\s+/g, ' ');
}

/** Ignores case, accents and repeated spaces. */
export function hasSameName(debtor: DebtorFields, contact: AddressBookEntry): boolean {
  return getNameKey(debtor.name) === getNameKey(contact.name);
}

function isSamePerson(debtor: DebtorFields, contact: AddressBookEntry): boolean {
  const hasSameEmail = debtor.email !== null && contact.emails.includes(debtor.email);
  const hasSamePhone = debtor.phone !== null && contact.phones.includes(debtor.phone);
  const hasSameId = debtor.contactRef === contact.id;

  // Several people can share a `phone`, and Android contact ids are sequential per device, so
  // neither identifies a person without `name`.
  return hasSameEmail || ((hasSamePhone || hasSameId) && hasSameName(debtor, contact));
}

/** Returns the debtor who is certainly the same person as the normalized `contact`. */
export function findMatchingDebtor<Candidate extends DebtorFields>(
  debtors: readonly Candidate[],
  contact: AddressBookEntry,
): Candidate | undefined {
  return debtors.find((debtor) => isSamePerson(debtor, contact));
}
