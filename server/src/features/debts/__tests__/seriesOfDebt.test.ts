import { expect, it } from 'vitest';

import { createDebtor } from '../../../../test/factories';
import { fetchFieldValues, fetchSeries } from '../../../../test/queries';
import { setUpSeries } from '../../../../test/seriesFixture';

it('starts a series without past cycles when an edit adds recurrence', async () => {
  const { server, lender, debt } = await setUpSeries({ recurrence: 'none' });
  server.setTime('2027-05-10T10:00:00Z');

  const response = await lender.patch(`/debts/${debt.id}`, { recurrence: 'monthly' });

  expect(await fetchSeries(lender)).toMatchObject([
    { id: response.body.parentSeriesId, anchorDate: '2027-03-01', nextCycleDate: '2027-06-01' },
  ]);
});

it.each([
  [{ recurrence: 'none' }, { active: false, nextCycleDate: null }],
  [{ recurrence: 'biweekly' }, { cadence: 'biweekly', nextCycleDate: '2027-03-15' }],
  [{ startDate: '2027-05-05' }, { anchorDate: '2027-05-05', nextCycleDate: '2027-06-05' }],
  [{ remindersPaused: true }, { template: { remindersPaused: true } }],
  [{ amountMinor: 1 }, { template: { amountMinor: 1 } }],
])('after the edit %j with applyToSeries, the series has %j', async (fields, expectedSeries) => {
  const { lender, debt } = await setUpSeries({ recurrence: 'monthly', amountMinor: 5000 });

  await lender.patch(`/debts/${debt.id}`, { ...fields, applyToSeries: true });

  expect(await fetchSeries(lender)).toMatchObject([expectedSeries]);
});

it('moves the series to another debtor with applyToSeries', async () => {
  const { lender, debt } = await setUpSeries();
  const { id: debtorId } = await createDebtor(lender);

  await lender.patch(`/debts/${debt.id}`, { debtorId, applyToSeries: true });

  expect(await fetchSeries(lender)).toMatchObject([{ debtorId }]);
});

it('keeps the series when one of several debts moves to another debtor', async () => {
  const { server, lender, debt } = await setUpSeries();
  await server.runJobsAt('2027-04-01T00:00:00Z');

  await lender.patch(`/debts/${debt.id}`, { debtorId: (await createDebtor(lender)).id });

  expect(await fetchSeries(lender)).toMatchObject([{ debtorId: debt.debtorId }]);
});

it('does not turn a series on when its only debt is corrected', async () => {
  const { lender, debt, seriesUrl } = await setUpSeries();
  await lender.patch(seriesUrl, { active: false });

  await lender.patch(`/debts/${debt.id}`, { dueDate: '2027-07-01', applyToSeries: true });

  expect(await fetchSeries(lender)).toMatchObject([{ active: false }]);
});

it('keeps the template and anchor when recurrence is turned off and on from a later debt', async () => {
  const { server, lender, seriesUrl } = await setUpSeries(
    { startDate: '2027-01-31' },
    '2027-01-31T10:00:00Z',
  );
  await server.runJobsAt('2027-02-28T10:00:00Z');
  await lender.patch(seriesUrl, { amountMinor: 600 });
  const [februaryId] = await fetchFieldValues(lender, '/debts', 'id');
  await lender.patch(`/debts/${februaryId}`, { recurrence: 'none' });

  await lender.patch(`/debts/${februaryId}`, { recurrence: 'monthly' });

  expect(await fetchSeries(lender)).toMatchObject([
    { template: { amountMinor: 600 }, nextCycleDate: '2027-03-31' },
  ]);
});

it.each([
  [{}, true],
  [{ applyToSeries: true }, false],
])('after deleting its debt with %j, has active %s', async (body, active) => {
  const { lender, debt } = await setUpSeries();

  await lender.request('DELETE', `/debts/${debt.id}`, body);

  expect(await fetchSeries(lender)).toMatchObject([{ active }]);
});

it.each([
  [{}, true],
  [{ applyToSeries: true }, false],
  [{ applyToSeries: true, expected: { outstandingMinor: 1 } }, true],
])('after a request to cancel its debt with %j, has active %s', async (body, active) => {
  const { lender, debt } = await setUpSeries();

  await lender.post(`/debts/${debt.id}/cancel`, body);

  expect(await fetchSeries(lender)).toMatchObject([{ active }]);
});
