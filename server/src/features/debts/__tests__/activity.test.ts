import { expect, it } from 'vitest';

import { createDebt } from '../../../../test/factories';
import { setUpDebt, setUpRemindedDebt } from '../../../../test/fixtures';
import { fetchFieldValues } from '../../../../test/queries';

it('pages through events of the same instant, newest first', async () => {
  const { lender, debt } = await setUpRemindedDebt();
  await lender.post(`/debts/${debt.id}/mark-paid`);

  const types = await fetchFieldValues(lender, '/activity?limit=2', 'type');

  expect(types).toEqual(['paid', 'reminder_sent', 'created']);
});

it('filters by type', async () => {
  const { lender } = await setUpDebt({ debt: { status: 'paid' } });

  expect(await fetchFieldValues(lender, '/activity?type=paid', 'type')).toEqual(['paid']);
});

it('filters by debt', async () => {
  const { lender, debt } = await setUpDebt({ debt: { title: 'Opera' } });
  await createDebt(lender, { title: 'Taxi' });

  expect(await fetchFieldValues(lender, `/activity?debtId=${debt.id}`, 'debtTitle')).toEqual([
    'Opera',
  ]);
});

it('keeps the amount that each event concerned', async () => {
  const { lender, debt } = await setUpDebt({ debt: { amountMinor: 5000 } });

  await lender.patch(`/debts/${debt.id}`, { amountMinor: 7000 });

  expect(await fetchFieldValues(lender, '/activity', 'amountMinor')).toEqual([7000, 5000]);
});
