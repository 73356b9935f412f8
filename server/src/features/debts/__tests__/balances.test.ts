import { expect, it } from 'vitest';

import { createDebt, createDebtor, createDebts } from '../../../../test/factories';
import { setUpDebt, setUpLender } from '../../../../test/fixtures';
import { fetchBalances, fetchFieldValues } from '../../../../test/queries';

it('sums active and claimed debts per currency', async () => {
  const { lender } = await setUpLender();
  await createDebt(lender, { amountMinor: 800, currency: 'JPY' });
  await createDebt(lender, { amountMinor: 5000, currency: 'EUR' });
  await createDebt(lender, { amountMinor: 250, currency: 'EUR', status: 'claimed' });

  expect(await fetchBalances(lender)).toEqual([
    { currency: 'EUR', amountMinor: 5250 },
    { currency: 'JPY', amountMinor: 800 },
  ]);
});

it.each(['scheduled', 'paid', 'cancelled'] as const)('omits a %s debt', async (status) => {
  const { lender } = await setUpDebt({ debt: { status } });

  expect(await fetchBalances(lender)).toEqual([]);
});

it('sums beyond 32 bits', async () => {
  const { lender } = await setUpLender();

  await createDebts(lender, 5, { amountMinor: 1_000_000_000 });

  expect(await fetchBalances(lender)).toEqual([{ currency: 'EUR', amountMinor: 5_000_000_000 }]);
});

it('adds a scheduled debt when it starts', async () => {
  const { server, lender } = await setUpDebt({
    debt: { startDate: '2027-03-04', amountMinor: 5000 },
  });

  await server.runJobsAt('2027-03-04T00:00:00Z');

  expect(await fetchBalances(lender)).toEqual([{ currency: 'EUR', amountMinor: 5000 }]);
});

it('follows an edit of amount and currency', async () => {
  const { lender, debt } = await setUpDebt();

  await lender.patch(`/debts/${debt.id}`, { amountMinor: 900, currency: 'USD' });

  expect(await fetchBalances(lender)).toEqual([{ currency: 'USD', amountMinor: 900 }]);
});

it('omits a deleted debt', async () => {
  const { lender, debt } = await setUpDebt();

  await lender.delete(`/debts/${debt.id}`);

  expect(await fetchBalances(lender)).toEqual([]);
});

it('moves the sum of a reassigned debt to its new debtor', async () => {
  const { lender, debt } = await setUpDebt({
    debtor: { name: 'Adam' },
    debt: { amountMinor: 5000 },
  });
  const newDebtor = await createDebtor(lender, { name: 'Zoe' });

  await lender.patch(`/debts/${debt.id}`, { debtorId: newDebtor.id });

  expect(await fetchFieldValues(lender, '/debtors', 'balances')).toEqual([
    [],
    [{ currency: 'EUR', amountMinor: 5000 }],
  ]);
});
