import { expect, it } from 'vitest';

import { fetchAllItems, fetchSeries } from '../../../../test/queries';
import { setUpSeries } from '../../../../test/seriesFixture';
import { advanceSchedule } from '../../reminders/advanceSchedule';

it('shows the next cycle date of a new series', async () => {
  const { lender } = await setUpSeries({ startDate: '2027-01-31' }, '2027-01-07T10:00:00Z');

  expect(await fetchSeries(lender)).toMatchObject([
    { anchorDate: '2027-01-31', active: true, nextCycleDate: '2027-02-28' },
  ]);
});

it('clamps monthly cycles without drift, including those missed during downtime', async () => {
  const { server, fetchStartDates } = await setUpSeries(
    { startDate: '2027-01-31' },
    '2027-01-31T10:00:00Z',
  );

  await server.runJobsAt('2027-04-30T00:00:00Z');

  expect(await fetchStartDates()).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
});

it('creates a bi-weekly cycle every 14 days, and none early', async () => {
  const { server, fetchStartDates } = await setUpSeries({ recurrence: 'biweekly' });

  await server.runJobsAt('2027-03-28T23:59:59Z');

  expect(await fetchStartDates()).toEqual(['2027-03-01', '2027-03-15']);
});

it("builds a cycle from the template and the first debt's dueOffsetDays", async () => {
  const { server, lender, debt } = await setUpSeries({ title: 'Rent', dueDate: '2027-03-11' });

  await server.runJobsAt('2027-04-01T00:00:00Z');

  expect((await fetchAllItems(lender, '/debts'))[0]).toMatchObject({
    parentSeriesId: debt.parentSeriesId,
    title: 'Rent',
    status: 'active',
    dueDate: '2027-04-11',
    nextReminderAt: '2027-04-01T09:00:00.000Z',
  });
});

it('creates one debt in six concurrent runs on a cycle date', async () => {
  const { server, lender, fetchStartDates } = await setUpSeries();
  server.setTime('2027-04-01T00:00:00Z');

  await Promise.all(
    Array.from({ length: 6 }, () => advanceSchedule(server.context, { ownerId: lender.id })),
  );

  expect(await fetchStartDates()).toEqual(['2027-03-01', '2027-04-01']);
});

it('does not create a deleted cycle again', async () => {
  const { server, lender, fetchStartDates } = await setUpSeries();
  await server.runJobsAt('2027-04-01T00:00:00Z');
  const [cycleDebt] = await fetchAllItems<{ id: string }>(lender, '/debts');
  await lender.delete(`/debts/${cycleDebt.id}`);

  await server.runJobsAt('2027-04-01T10:00:00Z');

  expect(await fetchStartDates()).toEqual(['2027-03-01']);
});

it('does not create the cycles of an overdue older loan as overdue', async () => {
  const { server, lender } = await setUpSeries({ loanDate: '2027-01-01', dueDate: '2027-02-01' });

  await server.runJobsAt('2027-04-01T00:00:00Z');

  expect((await fetchAllItems(lender, '/debts'))[0]).toMatchObject({
    loanDate: null,
    dueDate: '2027-04-01',
  });
});
