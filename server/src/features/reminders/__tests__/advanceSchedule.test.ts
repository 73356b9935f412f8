import { describe, expect, it } from 'vitest';

import { setUpDebt, setUpRemindedDebt } from '../../../../test/fixtures';
import { reloadDebt } from '../../../../test/queries';

describe('a scheduled debt', () => {
  it.each([
    ['Europe/Berlin', '2027-09-04T21:59:59Z', 'scheduled'],
    ['Europe/Berlin', '2027-09-04T22:00:00Z', 'active'],
    // Santiago's clocks skip from 00:00 to 01:00 on this date.
    ['America/Santiago', '2027-09-05T03:59:59Z', 'scheduled'],
    ['America/Santiago', '2027-09-05T04:00:00Z', 'active'],
  ])('that starts on 2027-09-05 in %s is, at %s, %s', async (timeZone, time, expectedStatus) => {
    const { server, lender, debt } = await setUpDebt({
      now: '2027-09-01T12:00:00Z',
      lender: { timeZone },
      debt: { startDate: '2027-09-05', dueDate: '2027-10-01' },
    });

    await server.runJobsAt(time);

    expect((await reloadDebt(lender, debt)).status).toBe(expectedStatus);
  });

  it('gets its first reminder at 09:00 on its start date', async () => {
    const { server } = await setUpRemindedDebt({ debt: { startDate: '2027-03-04' } });

    for (const time of ['00:00', '08:59', '09:00', '09:01']) {
      await server.runJobsAt(`2027-03-04T${time}:00Z`);
    }

    expect(server.emails).toMatchObject([{ sentAt: '2027-03-04T09:00:00.000Z' }]);
  });
});

describe('the next reminder', () => {
  it.each([
    [1, '2027-03-02T10:00:00.000Z'],
    [14, '2027-03-15T10:00:00.000Z'],
  ] as const)('follows a send by an interval of %i', async (reminderIntervalDays, expected) => {
    const { lender, debt } = await setUpRemindedDebt({
      now: '2027-03-01T10:00:00Z',
      debt: { reminderIntervalDays },
    });

    expect((await reloadDebt(lender, debt)).nextReminderAt).toBe(expected);
  });

  it('keeps the local time across a daylight saving shift', async () => {
    const { lender, debt } = await setUpRemindedDebt({
      now: '2027-10-30T07:00:00Z',
      lender: { timeZone: 'Europe/Berlin' },
      debt: { startDate: '2027-10-30', dueDate: '2027-12-01', reminderIntervalDays: 1 },
    });

    expect((await reloadDebt(lender, debt)).nextReminderAt).toBe('2027-10-31T08:00:00.000Z');
  });

  it('moves to 09:00 after a send outside the window', async () => {
    const { lender, debt } = await setUpRemindedDebt({
      now: '2027-03-01T22:00:00Z',
      debt: { reminderIntervalDays: 3 },
    });

    expect((await reloadDebt(lender, debt)).nextReminderAt).toBe('2027-03-05T09:00:00.000Z');
  });

  it.each(['claimed', 'paid', 'cancelled'] as const)(
    'is not sent for a %s debt',
    async (status) => {
      const { server } = await setUpDebt({ debt: { status } });

      await server.runJobsAt('2027-03-20T10:00:00Z');

      expect(server.emails).toEqual([]);
    },
  );
});

describe('after downtime', () => {
  it('sends one reminder for several missed intervals', async () => {
    const { server } = await setUpRemindedDebt({ debt: { reminderIntervalDays: 1 } });

    await server.runJobsAt('2027-03-20T12:00:00Z');

    expect(server.emails.map((email) => email.sentAt)).toEqual([
      '2027-03-01T10:00:00.000Z',
      '2027-03-20T12:00:00.000Z',
    ]);
  });

  it('moves a missed reminder to the next send window', async () => {
    const { server, lender, debt } = await setUpRemindedDebt();

    await server.runJobsAt('2027-03-20T23:00:00Z');

    expect((await reloadDebt(lender, debt)).nextReminderAt).toBe('2027-03-21T09:00:00.000Z');
  });
});
