import { buildDebt } from '../../../../../test/records';
import { sortDebts } from '../sortDebts';

const VALUATION = { homeCurrency: 'EUR', rates: { base: 'EUR', rates: { JPY: '160' } } };

function listSortedIds(debtFields, order) {
  return sortDebts(
    debtFields.map((fields) => buildDebt(fields)),
    order,
    VALUATION,
  ).map(({ id }) => id);
}

it('sorts a plan by the date of its next installment', () => {
  const installmentPlan = { amountMinor: 1000, cadence: 'monthly', firstDueDate: '2027-03-05' };
  const debtFields = [
    { id: 'single', dueDate: '2027-04-01' },
    { id: 'plan', installmentPlan },
  ];

  expect(listSortedIds(debtFields, 'dueDate')).toEqual(['plan', 'single']);
});

it('puts closed debts after open ones', () => {
  const debtFields = [{ id: 'closed', status: 'paid', dueDate: '2027-03-02' }, { id: 'open' }];

  expect(listSortedIds(debtFields, 'dueDate')).toEqual(['open', 'closed']);
});

it('compares amounts in the home currency', () => {
  const debtFields = [{ id: 'yen', currency: 'JPY', amountMinor: 6000 }, { id: 'euro' }];

  expect(listSortedIds(debtFields, 'amount')).toEqual(['euro', 'yen']);
});
