import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { buildDebtRequest } from '../../../../test/factories';
import { setUpDebt, setUpDebtor, setUpLender } from '../../../../test/fixtures';
import { fetchAllItems, fetchBalances } from '../../../../test/queries';

/** Each debt has a new debtor. */
function buildBatchRequest(debtCount: number) {
  const debtors = Array.from({ length: debtCount }, (_, index) => ({
    id: randomUUID(),
    name: `Debtor ${index}`,
  }));
  const debts = debtors.map(({ id }) =>
    buildDebtRequest(id, { channels: [], remindersPaused: true }),
  );
  return { debtors, debts };
}

it('creates 2,000 debtors with their debts', async () => {
  const { lender } = await setUpLender({ lender: { plan: 'pro' } });

  await lender.post('/debts/batch', buildBatchRequest(2000));

  expect(await fetchBalances(lender)).toEqual([{ currency: 'EUR', amountMinor: 10_000_000 }]);
});

it.each([
  ['due_date_too_early', { dueDate: '2027-01-01' }],
  ['not_found', { debtorId: randomUUID() }],
])('stores nothing if the last debt is refused with %s', async (code, fields) => {
  const { lender } = await setUpLender();
  const { debtors, debts } = buildBatchRequest(2);

  const response = await lender.post('/debts/batch', {
    debtors,
    debts: [debts[0], { ...debts[1], ...fields }],
  });

  expect(response.body.code).toBe(code);
  expect(await fetchAllItems(lender, '/debtors')).toEqual([]);
});

it('stores nothing if two debts have the same id', async () => {
  const { lender } = await setUpLender();
  const { debtors, debts } = buildBatchRequest(2);
  const id = randomUUID();

  const response = await lender.post('/debts/batch', {
    debtors,
    debts: debts.map((debt) => ({ ...debt, id })),
  });

  expect(response.body.code).toBe('id_taken');
  expect(await fetchAllItems(lender, '/debtors')).toEqual([]);
});

it.each([
  [4, 201],
  [5, 403],
])('on the free plan with one open debt, answers %i more with %i', async (debtCount, status) => {
  const { lender } = await setUpDebt();

  expect((await lender.post('/debts/batch', buildBatchRequest(debtCount))).status).toBe(status);
});

it('answers a repeated request with the stored debts', async () => {
  const { lender } = await setUpLender();
  const request = { ...buildBatchRequest(2), groupTitle: 'Trip' };
  const sendBatch = () => lender.post('/debts/batch', request, { 'idempotency-key': 'key-1' });
  await sendBatch();

  expect((await sendBatch()).body.debts).toMatchObject([
    { groupTitle: 'Trip' },
    { groupTitle: 'Trip' },
  ]);
});

describe('addedAddresses', () => {
  async function sendBatch({ storedEmail, debtFields = {} }) {
    const { lender, debtor } = await setUpDebtor();
    await lender.patch(`/debtors/${debtor.id}`, { email: storedEmail });

    await lender.post('/debts/batch', {
      debts: [buildDebtRequest(debtor.id, debtFields)],
      addedAddresses: [{ debtorId: debtor.id, email: 'new@example.com' }],
    });
    return fetchAllItems(lender, '/debtors');
  }

  it('sets a missing email', async () => {
    const debtors = await sendBatch({ storedEmail: null });

    expect(debtors).toMatchObject([{ email: 'new@example.com' }]);
  });

  it('keeps a stored email', async () => {
    const debtors = await sendBatch({ storedEmail: 'old@example.com' });

    expect(debtors).toMatchObject([{ email: 'old@example.com' }]);
  });

  it('is not stored if a debt is refused', async () => {
    const debtors = await sendBatch({ storedEmail: null, debtFields: { dueDate: '2027-01-01' } });

    expect(debtors).toMatchObject([{ email: null }]);
  });
});
