import { expect, it } from 'vitest';

import { setUpDebt, setUpLender, setUpRemindedDebt } from '../../../../test/fixtures';
import { fetchFieldValues, reloadDebt } from '../../../../test/queries';

it('changes only the fields of the request', async () => {
  const { lender } = await setUpLender({ lender: { displayName: 'Lena' } });

  const response = await lender.patch('/me', { homeCurrency: 'JPY' });

  expect(response.body).toMatchObject({ displayName: 'Lena', homeCurrency: 'JPY' });
});

it('refuses a change whose expected displayName is outdated', async () => {
  const { lender } = await setUpLender({ lender: { displayName: 'Lena' } });

  const response = await lender.patch('/me', {
    displayName: 'Lena F.',
    expected: { displayName: 'L.' },
  });

  expect(response).toMatchObject({ status: 409, body: { code: 'record_changed' } });
});

it('does not let a client set its plan', async () => {
  const { lender } = await setUpLender();

  const response = await lender.patch('/me', { plan: 'pro' });

  expect(response.body.plan).toBe('free');
});

it('refuses an unknown time zone', async () => {
  const { lender } = await setUpLender();

  const response = await lender.patch('/me', { timeZone: 'Berlin' });

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_input' } });
});

it('moves the next reminder into the send window of a new time zone', async () => {
  const { lender, debt } = await setUpRemindedDebt({ debt: { reminderIntervalDays: 3 } });

  await lender.patch('/me', { timeZone: 'America/Los_Angeles' });

  expect((await reloadDebt(lender, debt)).nextReminderAt).toBe('2027-03-04T17:00:00.000Z');
});

it('activates a scheduled debt at midnight of a new time zone', async () => {
  const { server, lender, debt } = await setUpDebt({ debt: { startDate: '2027-03-04' } });
  await lender.patch('/me', { timeZone: 'Asia/Tokyo' });

  await server.runJobsAt('2027-03-03T15:00:00Z');

  expect((await reloadDebt(lender, debt)).status).toBe('active');
});

it('creates a cycle at midnight of a new time zone', async () => {
  const { server, lender } = await setUpDebt({
    lender: { plan: 'pro' },
    debt: { recurrence: 'monthly' },
  });
  await lender.patch('/me', { timeZone: 'Asia/Tokyo' });

  await server.runJobsAt('2027-03-31T15:00:00Z');

  expect(await fetchFieldValues(lender, '/debts', 'startDate')).toEqual([
    '2027-04-01',
    '2027-03-01',
  ]);
});

it('postpones a pending retry to the send window of a new time zone', async () => {
  const { server, lender } = await setUpRemindedDebt({ debtor: { email: 'sam@example.invalid' } });
  await lender.patch('/me', { timeZone: 'America/Los_Angeles' });

  await server.runJobsAt('2027-03-01T11:00:00Z');

  expect(await fetchFieldValues(lender, '/activity?type=reminder_failed', 'at')).toEqual([
    '2027-03-01T10:00:00.000Z',
  ]);
});
