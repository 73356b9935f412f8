import { expect, it } from 'vitest';

import { buildDebtRequest, createDebt, createLender } from '../../../test/factories';
import { setUpDebt } from '../../../test/fixtures';

async function setUpTwoLenders() {
  const { server, debt } = await setUpDebt({
    lender: { plan: 'pro' },
    debt: { recurrence: 'monthly' },
  });
  return { server, debt, otherLender: await createLender(server, { plan: 'pro' }) };
}

it.each([
  ['GET', '/debts/:id'],
  ['PATCH', '/debts/:id'],
  ['DELETE', '/debts/:id'],
  ['POST', '/debts/:id/remind'],
  ['POST', '/debts/:id/mark-paid'],
  ['GET', '/debtors/:debtorId'],
  ['PATCH', '/debtors/:debtorId'],
  ['DELETE', '/debtors/:debtorId'],
  ['PATCH', '/series/:parentSeriesId'],
] as const)("answers 404 to %s %s with another lender's id", async (method, route) => {
  const { debt, otherLender } = await setUpTwoLenders();
  const url = route.replace(/:(\w+)/, (_match, field) => debt[field]);

  const response = await otherLender.request(method, url, {});

  expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

it("refuses to create a debt for another lender's debtor", async () => {
  const { debt, otherLender } = await setUpTwoLenders();

  const response = await otherLender.post('/debts', buildDebtRequest(debt.debtorId));

  expect(response.status).toBe(404);
});

it("refuses to move a debt to another lender's debtor", async () => {
  const { debt, otherLender } = await setUpTwoLenders();
  const ownDebt = await createDebt(otherLender);

  const response = await otherLender.patch(`/debts/${ownDebt.id}`, { debtorId: debt.debtorId });

  expect(response.status).toBe(404);
});

it.each([
  ['/debts', { items: [] }],
  ['/debtors', { items: [] }],
  ['/series', { items: [] }],
  ['/activity', { items: [] }],
  ['/balance', { balances: [] }],
  ['/changes', { debtors: [], debts: [], series: [], deletedIds: [] }],
])("omits another lender's records from %s", async (url, expectedBody) => {
  const { otherLender } = await setUpTwoLenders();

  expect((await otherLender.get(url)).body).toMatchObject(expectedBody);
});

it('answers 401 without a token', async () => {
  const { server, debt } = await setUpDebt();

  const response = await server.get(`/debts/${debt.id}`);

  expect(response).toMatchObject({ status: 401, body: { code: 'not_signed_in' } });
});
