import { expect, it } from 'vitest';

import { setUpDebt } from '../../../../test/fixtures';
import { fetchLatestEvent, reloadDebt } from '../../../../test/queries';

it('marks the debt as claimed, with the message', async () => {
  const { server, lender, debt } = await setUpDebt({ now: '2027-03-01T10:00:00Z' });

  await server.submitForm(`/d/${debt.viewToken}/claim`, { message: ' Sent it.\r\nThanks! ' });

  expect(await reloadDebt(lender, debt)).toMatchObject({
    status: 'claimed',
    claimedAt: '2027-03-01T10:00:00.000Z',
    claimMessage: 'Sent it.\nThanks!',
    nextReminderAt: null,
  });
});

it('redirects to the page', async () => {
  const { server, debt } = await setUpDebt();

  const response = await server.post(`/d/${debt.viewToken}/claim`);

  expect(response).toMatchObject({
    status: 303,
    headers: { location: `/d/${debt.viewToken}?submitted=claim` },
  });
});

it('audits the claim', async () => {
  const { server, lender, debt } = await setUpDebt();

  await server.submitForm(`/d/${debt.viewToken}/claim`, { message: 'Sent it' });

  expect(await fetchLatestEvent(lender)).toMatchObject({
    type: 'claimed_paid',
    actor: 'debtor',
    detail: 'Sent it',
  });
});

it('pushes once for concurrent submissions', async () => {
  const { server, lender, debt } = await setUpDebt();

  await Promise.all(
    Array.from({ length: 5 }, () => server.submitForm(`/d/${debt.viewToken}/claim`)),
  );

  expect(server.pushes).toMatchObject([
    { userId: lender.id, debtId: debt.id, title: 'Sam Carter says they’ve paid' },
  ]);
});

it.each(['scheduled', 'claimed', 'paid', 'cancelled'] as const)(
  'does not change a %s debt',
  async (status) => {
    const { server, lender, debt } = await setUpDebt({ debt: { status } });

    await server.submitForm(`/d/${debt.viewToken}/claim`, { message: 'Sent it' });

    expect(await reloadDebt(lender, debt)).toEqual(debt);
  },
);

it('shows a message over 500 characters again in the form', async () => {
  const { server, debt } = await setUpDebt();
  const message = 'a'.repeat(501);

  const response = await server.submitForm(`/d/${debt.viewToken}/claim`, { message });

  expect(response).toMatchObject({
    status: 400,
    body: expect.stringContaining(`${message}</textarea>`),
  });
});

it('responds to an oversized form with a page', async () => {
  const { server, debt } = await setUpDebt();

  const response = await server.submitForm(`/d/${debt.viewToken}/claim`, {
    message: 'a'.repeat(300_000),
  });

  expect(response).toMatchObject({
    status: 413,
    body: expect.stringContaining('<h1>That message is too long'),
  });
});
