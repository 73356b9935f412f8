import {
  Contact,
  ContactField,
  ContactsSortOrder,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-contacts';

import { createPermission } from './createPermission';
import type { AddressBook } from '../shared/services/AddressBook';

const CONTACT_FIELDS = [ContactField.FULL_NAME, ContactField.EMAILS, ContactField.PHONES] as const;

export const addressBook: AddressBook = {
  permission: createPermission(getPermissionsAsync, requestPermissionsAsync),

  async isAccessLimited() {
    return (await getPermissionsAsync()).accessPrivileges === 'limited';
  },

  async presentAccessPicker() {
    await Contact.presentAccessPicker();
  },

  async readEntries() {
    const contacts = await Contact.getAllDetails(CONTACT_FIELDS, {
      sortOrder: ContactsSortOrder.GivenName,
    });
    // Both lists are nullable in the native records, although the types say otherwise.
    return contacts.map(({ id, fullName, emails, phones }) => ({
      id,
      name: fullName ?? '',
      emails: (emails ?? []).flatMap((email) => email.address ?? []),
      phones: (phones ?? []).flatMap((phone) => phone.number ?? []),
    }));
  },
};
