import { findDuplicateDebtors } from '../findDuplicateDebtors';

const ORIGINAL = {
  name: 'Ana Ruiz',
  email: 'ana@example.com',
  phone: '+12025550111',
  contactRef: '7',
  createdAt: '2027-03-01T10:00:00.000Z',
};

function buildLaterDebtor(fields) {
  return {
    name: 'Ana Ruiz',
    email: null,
    phone: null,
    contactRef: null,
    createdAt: '2027-03-02T10:00:00.000Z',
    ...fields,
  };
}

it.each([
  ['email', { email: 'ana@example.com' }],
  ['number', { name: 'ana  RUÍZ', phone: '+12025550111' }],
  ['contactRef', { contactRef: '7' }],
])('reports the later of two debtors with the same name and %s', (_description, fields) => {
  const duplicate = buildLaterDebtor(fields);

  expect(findDuplicateDebtors([duplicate, ORIGINAL])).toEqual({ original: ORIGINAL, duplicate });
});

it.each([
  ['name', {}],
  ['number', { name: 'Ben Ruiz', phone: '+12025550111' }],
])('does not report debtors who share only a %s', (_description, fields) => {
  expect(findDuplicateDebtors([ORIGINAL, buildLaterDebtor(fields)])).toBeUndefined();
});
