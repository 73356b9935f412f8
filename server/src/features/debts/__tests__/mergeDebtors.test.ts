import { expect, it } from 'vitest';

import { createDebtor } from '../../../../test/factories';
import { setUpDebtor } from '../../../../test/fixtures';
import { fetchFieldValues } from '../../../../test/queries';
import { setUpSeries } from '../../../../test/seriesFixture';

async function setUpMerge() {
  const { lender, debtor: source } = await setUpSeries();
  const debtor = await createDebtor(lender, { name: 'Samuel', email: null });
  const response = await lender.post(`/debtors/${debtor.id}/merge`, { sourceDebtorId: source.id });
  return { lender, debtor, response };
}

it('responds with the remaining debtor', async () => {
  const { response } = await setUpMerge();

  expect(response.body).toMatchObject({
    name: 'Samuel',
    email: 'sam@example.com',
    balances: [{ currency: 'EUR', amountMinor: 5000 }],
  });
});

it('deletes the source', async () => {
  const { lender } = await setUpMerge();

  expect(await fetchFieldValues(lender, '/debtors', 'name')).toEqual(['Samuel']);
});

it.each(['/debts', '/series'])('moves the items of %s', async (url) => {
  const { lender, debtor } = await setUpMerge();

  expect(await fetchFieldValues(lender, url, 'debtorId')).toEqual([debtor.id]);
});

it('moves the audit events', async () => {
  const { lender } = await setUpMerge();

  expect(await fetchFieldValues(lender, '/activity', 'debtorName')).toEqual(['Samuel', 'Samuel']);
});

it('refuses to merge a debtor with themselves', async () => {
  const { lender, debtor } = await setUpDebtor();

  const response = await lender.post(`/debtors/${debtor.id}/merge`, { sourceDebtorId: debtor.id });

  expect(response.status).toBe(400);
});
