import { buildDebt } from '../../../../../test/records';
import { readAllocation } from '../enteredAllocation';

const DEBTS = [
  buildDebt({ id: 'pizza', title: 'Pizza', amountMinor: 1000, dueDate: '2027-03-05' }),
  buildDebt({ id: 'rent', title: 'Rent', amountMinor: 30_000 }),
];

it('omits a share of zero', () => {
  const allocation = readAllocation(DEBTS, 2000, { pizza: '0.00', rent: '20' }, 'en');

  expect(allocation).toEqual({ shares: [{ debt: DEBTS[1], amountMinor: 2000 }], problem: null });
});

it.each([
  ['excess', 31_001, null, 1],
  ['unallocated', 2000, { rent: '15' }, 500],
  ['overallocated', 2000, { pizza: '10', rent: '13' }, 300],
  ['invalidShare', 2000, { pizza: '20' }, 1000],
  ['invalidShare', 2000, { pizza: 'abc', rent: '20' }, 1000],
])('reports %s for %i with the shares %j', (type, amountMinor, shareTexts, expectedMinor) => {
  const { problem } = readAllocation(DEBTS, amountMinor, shareTexts, 'en');

  expect(problem).toMatchObject({ type, amountMinor: expectedMinor });
});
