import { createFakePermission } from './permission';

/** Each of `contacts` may omit any field of an entry. */
export function createFakeAddressBook({ contacts = [], ...permissionState } = {}) {
  const entries = contacts.map((contact, index) =>
    buildEntry({ id: String(index + 1), ...contact }),
  );
  return {
    permission: createFakePermission(permissionState),
    readEntries: jest.fn(async () => entries),
    isAccessLimited: jest.fn(async () => false),
    presentAccessPicker: jest.fn(async () => undefined),
  };
}

export function buildEntry(fields = {}) {
  return { id: '1', name: 'Ben Okafor', emails: [], phones: [], ...fields };
}
