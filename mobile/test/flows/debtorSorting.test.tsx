import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../app';
import { pressButton, selectOption, selectTab } from '../interactions';
import { createLender, setClock } from '../server';

/** Ana's ¥9,000 is worth less than Cleo's €80.00. Ben's debt has the oldest missed date. */
const DEBTS_BY_DEBTOR_NAME = {
  Cleo: { amountMinor: 8000, dueDate: '2027-02-20' },
  Ben: { amountMinor: 1000, dueDate: '2027-02-10' },
  Ana: { amountMinor: 9000, dueDate: '2027-06-01', currency: 'JPY' },
};

async function launchOnDebtors() {
  const lender = await createLender({ now: '2027-02-01T10:00:00Z' });
  for (const [name, fields] of Object.entries(DEBTS_BY_DEBTOR_NAME)) {
    const { id: debtorId } = await lender.createDebtor({ name });
    await lender.createDebt({ ...fields, debtorId });
  }
  await setClock('2027-03-01T10:00:00Z');

  await launchApp(lender);
  await selectTab('Debtors');
}

function listShownNames() {
  return screen.getAllByText(/^(Ana|Ben|Cleo)$/).map((text) => text.props.children);
}

it.each([
  ['Name', ['Ana', 'Ben', 'Cleo']],
  ['Amount', ['Cleo', 'Ana', 'Ben']],
  ['Most overdue', ['Ben', 'Cleo', 'Ana']],
])('sorts the debtors by "%s"', async (orderLabel, expectedNames) => {
  await launchOnDebtors();

  await pressButton(/^Sort by/);
  await selectOption(orderLabel);

  await waitFor(() => expect(listShownNames()).toEqual(expectedNames));
});
