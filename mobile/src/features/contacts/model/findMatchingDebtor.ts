import type { Debtor } from '@dueleaf/domain';

import type { AddressBookEntry } from '../../../shared/services/AddressBook';

/** Returns the debtor who is the same person as the normalized `contact`. */
export function findMatchingDebtor(
  debtors: readonly Debtor[],
  contact: AddressBookEntry,
): Debtor | undefined {
  return debtors.find(
    ({ name, email, phone, contactRef }) =>
      (email !== null && contact.emails.includes(email)) ||
      (phone !== null && contact.phones.includes(phone)) ||
      // Android numbers its contacts from 1, so on another phone the same id is another person.
      (contactRef === contact.id && name === contact.name),
  );
}
