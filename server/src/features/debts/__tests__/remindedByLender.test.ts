import { expect, it } from 'vitest';

import { setUpDebt } from '../../../../test/fixtures';
import { fetchEventTypes } from '../../../../test/queries';

const OPTIONS = {
  debtor: { email: null, phone: null },
  debt: { channels: [], remindersPaused: true },
};

it('alerts the lender on the due date', async () => {
  const { server } = await setUpDebt(OPTIONS);

  await server.runJobsAt('2027-06-01T09:00:00Z');

  expect(server.pushes).toMatchObject([{ type: 'debt_due' }]);
});

it('sends nothing to an address that is added later', async () => {
  const { server, lender, debtor } = await setUpDebt(OPTIONS);

  await lender.patch(`/debtors/${debtor.id}`, { email: 'sam@example.com' });
  await server.runJobsAt('2027-06-02T10:00:00Z');

  expect(server.emails).toEqual([]);
});

it('audits a share as shared', async () => {
  const { lender, debt } = await setUpDebt(OPTIONS);

  await lender.post(`/debts/${debt.id}/share`);

  expect(await fetchEventTypes(lender)).toEqual(['created', 'shared']);
});

it('refuses "Send now"', async () => {
  const { lender, debt } = await setUpDebt(OPTIONS);

  expect((await lender.post(`/debts/${debt.id}/remind`)).status).toBe(409);
});
