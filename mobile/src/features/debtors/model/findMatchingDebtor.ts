import type { Debtor } from '@dueleaf/domain';

import type { AddressBookEntry } from '../../../shared/services/AddressBook';

function isSamePerson(
  { name, email, phone, contactRef }: Debtor,
  contact: AddressBookEntry,
): boolean {
  const hasSameName = name === contact.name;
  const hasSameEmail = email !== null && contact.emails.includes(email);
  const hasOtherEmail = email !== null && contact.emails.length > 0 && !hasSameEmail;
  const hasSamePhone = phone !== null && contact.phones.includes(phone);

  return (
    hasSameEmail ||
    // Several people can share a phone number, so it is no match if both name and email differ.
    (hasSamePhone && (hasSameName || !hasOtherEmail)) ||
    // Android contact ids are sequential per device, so `contactRef` alone is not unique.
    (contactRef === contact.id && hasSameName)
  );
}

/** Returns the debtor who is the same person as the normalized `contact`. */
export function findMatchingDebtor(
  debtors: readonly Debtor[],
  contact: AddressBookEntry,
): Debtor | undefined {
  return debtors.find((debtor) => isSamePerson(debtor, contact));
}
