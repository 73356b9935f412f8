import { Contact, getPermissionsAsync } from 'expo-contacts';

import { addressBook } from '../addressBook';

jest.mock('expo-contacts', () => ({
  getPermissionsAsync: jest.fn(),
  Contact: { getAllDetails: jest.fn(async () => []), presentAccessPicker: jest.fn(async () => []) },
  ContactField: { FULL_NAME: 'fullName', EMAILS: 'emails', PHONES: 'phones' },
  ContactsSortOrder: { GivenName: 'givenName' },
}));

it('reads only names, emails and numbers, in order of name', async () => {
  await addressBook.readEntries();

  expect(Contact.getAllDetails).toHaveBeenCalledWith(['fullName', 'emails', 'phones'], {
    sortOrder: 'givenName',
  });
});

it('skips addresses without a value', async () => {
  Contact.getAllDetails.mockResolvedValueOnce([
    {
      id: '1',
      fullName: 'Ben',
      emails: [{ address: 'ben@example.com' }, {}],
      phones: [{ number: null }, { number: '555' }],
    },
  ]);

  expect(await addressBook.readEntries()).toEqual([
    { id: '1', name: 'Ben', emails: ['ben@example.com'], phones: ['555'] },
  ]);
});

it('accepts a contact whose fields are null', async () => {
  Contact.getAllDetails.mockResolvedValueOnce([
    { id: '1', fullName: null, emails: null, phones: null },
  ]);

  expect(await addressBook.readEntries()).toEqual([{ id: '1', name: '', emails: [], phones: [] }]);
});

it.each([
  ['limited', true],
  ['all', false],
  [undefined, false],
])('reads accessPrivileges %s as limited: %s', async (accessPrivileges, isLimited) => {
  getPermissionsAsync.mockResolvedValueOnce({ status: 'granted', accessPrivileges });

  expect(await addressBook.isAccessLimited()).toBe(isLimited);
});

it('presents the system’s access picker', async () => {
  await addressBook.presentAccessPicker();

  expect(Contact.presentAccessPicker).toHaveBeenCalledTimes(1);
});
