import type {
  AddressBook,
  AddressBookEntry,
} from '../../../mobile/src/shared/services/AddressBook';
import { createStoredPermission } from '../fakes/createStoredPermission';

const CONTACTS: AddressBookEntry[] = [
  { name: 'Amara Okafor', emails: ['amara@example.com'], phones: ['+1 202 555 0111'] },
  {
    name: 'Björn Lindqvist',
    emails: ['bjorn@example.com', 'b.lindqvist@example.org'],
    phones: ['+1 202 555 0122', '+44 20 7946 0122'],
  },
  { name: 'Camille Roux', emails: [], phones: ['+33 6 39 98 01 33'] },
  { name: 'Dad', emails: [], phones: [] },
  { name: 'Hana Kobayashi', emails: ['hana@example.com'], phones: [] },
  { name: 'José Álvarez', emails: ['jose@example.com'], phones: ['+1 202 555 0155'] },
  { name: 'Noor Haddad', emails: ['noor@example.com'], phones: ['+44 20 7946 0166'] },
  { name: 'Zoe Whitfield', emails: ['zoe@example.com'], phones: [] },
].map((contact, index) => ({ id: String(index), ...contact }));

export const browserAddressBook: AddressBook = {
  permission: createStoredPermission('contacts'),
  readEntries: () => Promise.resolve(CONTACTS),
  isAccessLimited: () => Promise.resolve(localStorage.getItem('contactsAccess') === 'limited'),
  presentAccessPicker: () => Promise.resolve(),
};
