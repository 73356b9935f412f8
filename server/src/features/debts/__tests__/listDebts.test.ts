import { expect, it } from 'vitest';

import { createDebt, createDebtor, createDebts, createLender } from '../../../../test/factories';
import { setUpDebt, setUpLender } from '../../../../test/fixtures';
import { fetchFieldValues } from '../../../../test/queries';
import { encodeCursor } from '../../../database/pagination';

it('lists the newest debt first', async () => {
  const { server, lender } = await setUpDebt({ debt: { title: 'Older' } });
  server.setTime('2027-03-01T11:00:00Z');
  await createDebt(lender, { title: 'Newer' });

  const titles = await fetchFieldValues(lender, '/debts?limit=1', 'title');

  expect(titles).toEqual(['Newer', 'Older']);
});

it('pages through debts of the same instant without a gap or repeat', async () => {
  const { lender } = await setUpLender();
  const debts = await createDebts(lender, 5);

  const ids = await fetchFieldValues(lender, '/debts?limit=2', 'id');

  expect(ids.sort()).toEqual(debts.map((debt) => debt.id).sort());
});

it.each([
  ['status=paid', ['paid']],
  ['status=paid,claimed', ['claimed', 'paid']],
  ['status=paid&status=active', ['active', 'paid']],
])('filters by %s', async (query, expectedStatuses) => {
  const { lender } = await setUpDebt({ debt: { status: 'active' } });
  await createDebt(lender, { status: 'paid' });
  await createDebt(lender, { status: 'claimed' });

  const statuses = await fetchFieldValues(lender, `/debts?${query}`, 'status');

  expect(statuses.sort()).toEqual(expectedStatuses);
});

it('filters by debtor', async () => {
  const { lender, debtor, debt } = await setUpDebt();
  await createDebt(lender);

  const ids = await fetchFieldValues(lender, `/debts?debtorId=${debtor.id}`, 'id');

  expect(ids).toEqual([debt.id]);
});

it.each([
  [' JOSE ', ['José Núñez']],
  ['nun', ['José Núñez']],
  ['%', ['100% Cotton Ltd']],
  ['_', []],
])("searches the debtor's name for %j", async (search, expectedNames) => {
  const { lender } = await setUpDebt({ debtor: { name: 'José Núñez' } });
  await createDebt(lender, {
    debtorId: (await createDebtor(lender, { name: '100% Cotton Ltd' })).id,
  });

  const names = await fetchFieldValues(
    lender,
    `/debts?search=${encodeURIComponent(search)}`,
    'debtorName',
  );

  expect(names).toEqual(expectedNames);
});

it.each([
  'limit=0',
  'limit=201',
  'status=overdue',
  'cursor=abc',
  `cursor=${encodeCursor(['a', 'b'])}`,
])('refuses %s', async (query) => {
  const { lender } = await setUpLender();

  const response = await lender.get(`/debts?${query}`);

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_input' } });
});

it('pages through the results of a search', async () => {
  const { server, lender, debtor } = await setUpDebt({ debt: { title: '10:00' } });
  for (const time of ['11:00', '12:00']) {
    server.setTime(`2027-03-01T${time}:00Z`);
    await createDebt(lender, { debtorId: debtor.id, title: time });
  }

  const titles = await fetchFieldValues(lender, '/debts?search=sam&limit=1', 'title');

  expect(titles).toEqual(['12:00', '11:00', '10:00']);
});

it('pages through a search that matches many debtors', async () => {
  const { server, lender } = await setUpDebt({ lender: { plan: 'pro' }, debtor: { name: 'Maya' } });
  const debts = await createDebts(lender, 25);
  await createDebt(await createLender(server));

  const ids = await fetchFieldValues(lender, '/debts?search=sam&limit=20', 'id');

  expect(ids).toEqual(
    debts
      .map((debt) => debt.id)
      .sort()
      .reverse(),
  );
});

it('applies a status filter to a search before it limits the page', async () => {
  const { server, lender, debtor, debt } = await setUpDebt({ debt: { status: 'paid' } });
  server.setTime('2027-03-01T11:00:00Z');
  await createDebt(lender, { debtorId: debtor.id });
  await createDebt(lender, { debtorId: debtor.id });

  const ids = await fetchFieldValues(lender, '/debts?search=sam&status=paid&limit=1', 'id');

  expect(ids).toEqual([debt.id]);
});
