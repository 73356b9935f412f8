import { expect, it } from 'vitest';

import { setUpDebt, setUpLender } from '../../../../test/fixtures';
import { fetchFieldValues } from '../../../../test/queries';

async function setUpViewedDebt() {
  const { server, lender, debt } = await setUpDebt();
  await server.get(`/d/${debt.viewToken}`);
  return { lender, debt, submitClaim: () => server.submitForm(`/d/${debt.viewToken}/claim`) };
}

it('pages through notifications, oldest first', async () => {
  const { lender, submitClaim } = await setUpViewedDebt();
  await submitClaim();

  expect(await fetchFieldValues(lender, '/notifications?limit=1', 'type')).toEqual([
    'viewed',
    'claimed_paid',
  ]);
});

it('gives a new device only what follows the latest cursor', async () => {
  const { lender, debt, submitClaim } = await setUpViewedDebt();
  const { cursor } = (await lender.get('/notifications?cursor=latest')).body;
  await submitClaim();

  const { items } = (await lender.get(`/notifications?cursor=${cursor}`)).body;

  expect(items).toMatchObject([{ debtId: debt.id, title: 'Sam Carter says they’ve paid' }]);
});

it('keeps the cursor when nothing is new', async () => {
  const { lender } = await setUpViewedDebt();
  const { cursor } = (await lender.get('/notifications')).body;

  expect((await lender.get(`/notifications?cursor=${cursor}`)).body).toEqual({
    items: [],
    nextCursor: null,
    cursor,
  });
});

it('refuses a malformed cursor', async () => {
  const { lender } = await setUpLender();

  expect((await lender.get('/notifications?cursor=abc')).status).toBe(400);
});
