import { describe, expect, it } from 'vitest';

import { createDebt } from '../../../../test/factories';
import { setUpDebtor } from '../../../../test/fixtures';
import { fetchPageText, loadForm } from '../../../../test/pages';
import { fetchFieldValues, reloadDebt } from '../../../../test/queries';

/** The debtor owes €20.00 for Pizza, due first, and €50.00 for Rent. Both were shared. */
async function setUpStatement() {
  const { server, lender, debtor } = await setUpDebtor({ lender: { plan: 'pro' } });
  const debtorId = debtor.id;
  const pizza = await createDebt(lender, {
    debtorId,
    title: 'Pizza',
    amountMinor: 2000,
    dueDate: '2027-04-01',
  });
  const rent = await createDebt(lender, { debtorId, title: 'Rent' });
  await lender.post(`/debts/${pizza.id}/share`);
  await lender.post(`/debts/${rent.id}/share`);

  const fetchClaimedAmounts = () =>
    Promise.all(
      [pizza, rent].map(async (debt) => (await reloadDebt(lender, debt)).claimedAmountMinor),
    );
  return {
    server,
    lender,
    debtorId,
    pizza,
    rent,
    path: `/s/${debtor.statementToken}`,
    fetchClaimedAmounts,
  };
}

describe('the statement', () => {
  it('sums only the debts that were sent or shared', async () => {
    const { server, lender, debtorId, path } = await setUpStatement();

    await createDebt(lender, { debtorId });

    expect(await fetchPageText(server, path)).toContain('You owe Lena Fischer €70.00 2 open items');
  });

  it('lists a lump sum once, without its note', async () => {
    const { server, lender, debtorId, path } = await setUpStatement();
    await lender.post(`/debtors/${debtorId}/payments`, {
      amountMinor: 3000,
      currency: 'EUR',
      note: 'Late again',
    });

    const text = await fetchPageText(server, path);

    expect(text.match(/Payment received \S+|Late again/g)).toEqual(['Payment received €30.00']);
  });

  it("lists a lump sum's debts by due date", async () => {
    const { server, lender, debtorId, pizza, rent, path } = await setUpStatement();
    const allocations = [rent, pizza].map(({ id }) => ({ debtId: id, amountMinor: 100 }));

    await lender.post(`/debtors/${debtorId}/payments`, {
      amountMinor: 200,
      currency: 'EUR',
      allocations,
    });

    expect(await fetchPageText(server, path)).toContain('Pizza, Rent');
  });

  it('shows the totals of two currencies in one size', async () => {
    const { server, lender, debtorId, path } = await setUpStatement();
    const loan = await createDebt(lender, { debtorId, amountMinor: 100_000, currency: 'GBP' });
    await lender.post(`/debts/${loan.id}/share`);

    const { body } = await server.get(path);

    expect(body.match(/(?<=class="amount amount-)\w+/g)).toEqual(['medium', 'medium']);
  });

  it('omits a debt that was closed over 90 days ago', async () => {
    const { server, lender, pizza, path } = await setUpStatement();
    await lender.post(`/debts/${pizza.id}/mark-paid`);

    server.setTime('2027-06-01T10:00:00Z');

    expect(await fetchPageText(server, path)).not.toContain('Pizza');
  });

  it('leaves what is claimed out of the ways to pay', async () => {
    const { server, lender, path } = await setUpStatement();
    await lender.patch('/me', { paymentMethods: [{ type: 'paypal', handle: 'lena' }] });

    await server.submitForm(`${path}/claim`, { currency: 'EUR', amount: '30' });

    expect((await server.get(path)).body).toContain('https://paypal.me/lena/40.00EUR');
  });

  it('leaves out the whole claim after another payment has closed one of its debts', async () => {
    const { server, lender, pizza, path } = await setUpStatement();
    await lender.patch('/me', { paymentMethods: [{ type: 'paypal', handle: 'lena' }] });
    await server.submitForm(`${path}/claim`, { currency: 'EUR', amount: '30' });

    await lender.post(`/debts/${pizza.id}/payments`, { amountMinor: 2000 });

    expect((await server.get(path)).body).toContain('https://paypal.me/lena/20.00EUR');
  });

  it('alerts once for views of it and of its debts', async () => {
    const { server, rent, path } = await setUpStatement();

    for (const url of [path, path, `/d/${rent.viewToken}`]) {
      await server.get(url);
    }

    expect(server.pushes).toHaveLength(1);
  });

  it('forbids caching, referrers and indexing', async () => {
    const { server, path } = await setUpStatement();

    expect((await server.get(path)).headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
    });
  });

  it('stops reminders', async () => {
    const { server, lender, path } = await setUpStatement();

    await server.submitForm(`${path}/stop-reminders`);

    expect(await fetchFieldValues(lender, '/debtors', 'optedOutChannels')).toEqual([['email']]);
  });
});

describe('a claim on the statement', () => {
  it.each([
    ['30', [2000, 1000]],
    ['', [2000, 5000]],
    ['70.01', [null, null]],
  ])('allocates the amount %j as %j', async (amount, expectedAmounts) => {
    const { server, path, fetchClaimedAmounts } = await setUpStatement();

    await server.submitForm(`${path}/claim`, { currency: 'EUR', amount });

    expect(await fetchClaimedAmounts()).toEqual(expectedAmounts);
  });

  it('does not claim the next debt on a double submit', async () => {
    const { server, path, fetchClaimedAmounts } = await setUpStatement();
    const submitForm = await loadForm(server, path, 'claim');
    await submitForm({ amount: '20' });

    const response = await submitForm({ amount: '20' });

    expect(response.status).toBe(303);
    expect(await fetchClaimedAmounts()).toEqual([2000, null]);
  });

  it('accepts the same amount again from a page that shows the first claim', async () => {
    const { server, path, fetchClaimedAmounts } = await setUpStatement();
    await server.submitForm(`${path}/claim`, { currency: 'EUR', amount: '20' });
    const submitForm = await loadForm(server, path, 'claim');

    await submitForm({ amount: '20' });

    expect(await fetchClaimedAmounts()).toEqual([2000, 2000]);
  });

  it('is refused with its text kept after the total has changed', async () => {
    const { server, lender, rent, path } = await setUpStatement();
    const submitForm = await loadForm(server, path, 'claim');
    await lender.patch(`/debts/${rent.id}`, { amountMinor: 8000 });

    const response = await submitForm({ message: 'Sent it' });

    expect(response).toMatchObject({
      status: 409,
      body: expect.stringMatching(/showed €70\.00.*Sent it<\/textarea>/s),
    });
  });

  it('is withdrawn whole', async () => {
    const { server, path, fetchClaimedAmounts } = await setUpStatement();
    await server.submitForm(`${path}/claim`, { currency: 'EUR' });
    const submitForm = await loadForm(server, path, 'withdraw-claim');

    await submitForm();

    expect(await fetchClaimedAmounts()).toEqual([null, null]);
  });

  it("does not reveal its total, the statement or another debt on a debt's page", async () => {
    const { server, rent, path } = await setUpStatement();

    await server.submitForm(`${path}/claim`, { currency: 'EUR' });

    expect((await server.get(`/d/${rent.viewToken}`)).body).not.toMatch(/70\.?00|\/s\/|Pizza/);
  });
});
