import { expect, it } from 'vitest';

import { setUpRemindedDebt } from '../../../../test/fixtures';
import { reloadDebt } from '../../../../test/queries';

async function setUpClaim(amount: string) {
  const fixture = await setUpRemindedDebt({
    now: '2027-03-01T10:00:00Z',
    debt: { amountMinor: 8000, reminderIntervalDays: 7 },
  });
  const response = await fixture.server.submitForm(`/d/${fixture.debt.viewToken}/claim`, {
    amount,
  });
  return { ...fixture, response };
}

it.each([
  ['30', 3000],
  ['30,50 €', 3050],
  [' ', 8000],
])('parses the amount %j as %i', async (amount, claimedAmountMinor) => {
  const { lender, debt } = await setUpClaim(amount);

  expect(await reloadDebt(lender, debt)).toMatchObject({
    status: 'claimed',
    claimedAmountMinor,
    outstandingMinor: 8000,
  });
});

it.each([
  ['80.01', 'That’s more than the €80.00 that you owe.'],
  ['0', 'Enter an amount above zero.'],
  ['thirty', 'Enter the amount as a number.'],
])('shows the validation error for the amount %j', async (amount, expectedText) => {
  const { response } = await setUpClaim(amount);

  expect(response).toMatchObject({ status: 400, body: expect.stringContaining(expectedText) });
});

it('names the claimed amount in the push', async () => {
  const { server } = await setUpClaim('30');

  expect(server.pushes[0].body).toContain('€30.00');
});

it('resumes reminders for the outstanding amount one interval after the confirmation', async () => {
  const { server, lender, debt } = await setUpClaim('30');
  server.setTime('2027-03-02T15:00:00Z');

  const response = await lender.post(`/debts/${debt.id}/confirm`);

  expect(response.body).toMatchObject({
    status: 'active',
    outstandingMinor: 5000,
    nextReminderAt: '2027-03-09T15:00:00.000Z',
  });
});

it('confirms no more than is outstanding after the amount was lowered', async () => {
  const { lender, debt } = await setUpClaim('30');
  await lender.patch(`/debts/${debt.id}`, { amountMinor: 2000 });

  const response = await lender.post(`/debts/${debt.id}/confirm`);

  expect(response.body).toMatchObject({ status: 'paid', outstandingMinor: 0 });
});

it('alerts the lender once when a claim is unanswered for 3 days', async () => {
  const { server } = await setUpClaim('30');

  for (const time of ['03-04T09:59', '03-04T10:00', '03-20T10:00']) {
    await server.runJobsAt(`2027-${time}:00Z`);
  }

  expect(server.pushes.slice(1)).toMatchObject([
    { type: 'claim_unanswered', sentAt: '2027-03-04T10:00:00.000Z' },
  ]);
});

it('does not alert again about an answered claim', async () => {
  const { server, lender, debt } = await setUpClaim('30');
  await lender.post(`/debts/${debt.id}/reject`);

  await server.runJobsAt('2027-03-04T10:00:00Z');

  expect(server.pushes).toHaveLength(1);
});
