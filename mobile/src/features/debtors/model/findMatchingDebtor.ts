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
    // A household or an office shares a number.
    (hasSamePhone && (hasSameName || !hasOtherEmail)) ||
    // Android numbers its contacts from 1, so on another phone the same id is another person.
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
