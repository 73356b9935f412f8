import { expect, it } from 'vitest';

import { fetchFieldValues } from '../../../../test/queries';
import { setUpSeries } from '../../../../test/seriesFixture';

it('applies a new template to future cycles only', async () => {
  const { server, lender, seriesUrl } = await setUpSeries({ amountMinor: 5000 });
  await lender.patch(seriesUrl, { amountMinor: 6000 });

  await server.runJobsAt('2027-04-01T00:00:00Z');

  expect(await fetchFieldValues(lender, '/debts', 'amountMinor')).toEqual([6000, 5000]);
});

it('validates the template', async () => {
  const { lender, seriesUrl } = await setUpSeries();

  const response = await lender.patch(seriesUrl, { amountMinor: 1_000_000_001 });

  expect(response).toMatchObject({ status: 400, body: { code: 'amount_too_large' } });
});

it('creates no cycle while the series is off', async () => {
  const { server, lender, seriesUrl, fetchStartDates } = await setUpSeries();
  await lender.patch(seriesUrl, { active: false });

  await server.runJobsAt('2027-04-01T00:00:00Z');

  expect(await fetchStartDates()).toEqual(['2027-03-01']);
});

it('skips the cycles that passed while the series was off', async () => {
  const { server, lender, seriesUrl } = await setUpSeries();
  await lender.patch(seriesUrl, { active: false });
  server.setTime('2027-05-10T10:00:00Z');

  const response = await lender.patch(seriesUrl, { active: true });

  expect(response.body.nextCycleDate).toBe('2027-06-01');
});

it("does not repeat today's cycle when the series is turned off and on", async () => {
  const { server, lender, seriesUrl } = await setUpSeries();
  await server.runJobsAt('2027-04-01T00:00:00Z');
  await lender.patch(seriesUrl, { active: false });

  const response = await lender.patch(seriesUrl, { active: true });

  expect(response.body.nextCycleDate).toBe('2027-05-01');
});

it('cannot be turned on after the address of its channel was removed', async () => {
  const { lender, debtor, seriesUrl } = await setUpSeries({ status: 'paid' });
  await lender.patch(seriesUrl, { active: false });
  await lender.patch(`/debtors/${debtor.id}`, { email: null });

  const response = await lender.patch(seriesUrl, { active: true });

  expect(response.body.code).toBe('debtor_email_missing');
});
