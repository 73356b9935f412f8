import { buildEntry } from '../../../../../test/fakes/addressBook';
import { findMatchingDebtor } from '../findMatchingDebtor';

const DEBTOR = {
  name: 'Ana Ruiz',
  email: 'ana@example.com',
  phone: '+12025550111',
  contactRef: '7',
};

it.each([
  ['a second email address', { emails: ['work@example.com', 'ana@example.com'] }],
  ['the number and the name', { name: 'ana  RUÍZ', phones: ['+12025550111'] }],
  ['the id and the name', { id: '7', name: 'Ana Ruiz' }],
])('recognizes a debtor by %s', (_description, fields) => {
  expect(findMatchingDebtor([DEBTOR], buildEntry(fields))).toBe(DEBTOR);
});

it.each([
  ['name', { name: 'Ana Ruiz' }],
  ['id', { id: '7' }],
  ['number', { phones: ['+12025550111'] }],
])('does not recognize a debtor by the %s alone', (_description, fields) => {
  expect(findMatchingDebtor([DEBTOR], buildEntry(fields))).toBeUndefined();
});

it('does not recognize a debtor by a shared number when name and email differ', () => {
  const entry = buildEntry({
    name: 'Ben Ruiz',
    emails: ['ben@example.com'],
    phones: [DEBTOR.phone],
  });

  expect(findMatchingDebtor([DEBTOR], entry)).toBeUndefined();
});
