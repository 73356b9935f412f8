import { describe, expect, it } from 'vitest';

import { createDebtor } from '../../../../test/factories';
import { type FixtureOptions, setUpDebt } from '../../../../test/fixtures';
import { fetchPageText, loadForm } from '../../../../test/pages';
import { fetchEventTypes, reloadDebt } from '../../../../test/queries';

/** The page of a debt of €50.00 is open in a tab. */
async function setUpForm(action: string, options?: FixtureOptions) {
  const fixture = await setUpDebt(options);
  const path = `/d/${fixture.debt.viewToken}`;
  return { ...fixture, path, submitForm: await loadForm(fixture.server, path, action) };
}

describe.each([
  ['claim', {}, 'claimed_paid'],
  ['promise', { promisedDate: '2027-03-10' }, 'promised'],
  ['dispute', { message: 'It was 40' }, 'disputed'],
  ['acknowledge', {}, 'acknowledged'],
])('the %s form', (action, fields, eventType) => {
  it.each([{ amountMinor: 8000 }, { currency: 'JPY' }])(
    'is refused after the edit %j',
    async (edit) => {
      const { lender, debt, submitForm } = await setUpForm(action);
      await lender.patch(`/debts/${debt.id}`, edit);

      const response = await submitForm(fields);

      expect(response).toMatchObject({
        status: 409,
        body: expect.stringContaining('changed since this page showed €50.00'),
      });
      expect(await fetchEventTypes(lender)).toEqual(['created', 'viewed', 'edited']);
    },
  );

  it('is refused on a closed debt', async () => {
    const { lender, debt, submitForm } = await setUpForm(action);
    await lender.post(`/debts/${debt.id}/cancel`);

    expect(await submitForm(fields)).toMatchObject({
      status: 409,
      body: expect.stringContaining('This has been closed'),
    });
  });

  it('succeeds twice and is stored once on a double submit', async () => {
    const { lender, submitForm } = await setUpForm(action);

    const responses = await Promise.all([submitForm(fields), submitForm(fields)]);

    expect(responses).toMatchObject([{ status: 303 }, { status: 303 }]);
    expect(await fetchEventTypes(lender)).toEqual(['created', 'viewed', eventType]);
  });
});

describe('typed text', () => {
  it.each([
    ['claim', /already reported a payment.*Second<\/blockquote>/s],
    ['dispute', /A problem was reported.*Second<\/textarea>/s],
  ])('is kept when a second %s from an older tab is refused', async (action, expectedPattern) => {
    const { submitForm } = await setUpForm(action);
    await submitForm({ message: 'First' });

    const response = await submitForm({ message: 'Second' });

    expect(response).toMatchObject({ status: 409, body: expect.stringMatching(expectedPattern) });
  });

  it('is kept when the link was replaced', async () => {
    const { lender, debt, submitForm } = await setUpForm('claim');
    const debtor = await createDebtor(lender, { email: 'dan@example.com' });
    await lender.patch(`/debts/${debt.id}`, { debtorId: debtor.id });

    const response = await submitForm({ message: 'Sent <today>' });

    expect(response).toMatchObject({
      status: 410,
      body: expect.stringContaining('Sent &lt;today&gt;'),
    });
  });
});

describe('a claim', () => {
  it('names both currencies when another one is typed', async () => {
    const { submitForm } = await setUpForm('claim');

    const response = await submitForm({ amount: '£20' });

    expect(response.body).toContain('You typed £, but this is owed in EUR.');
  });

  it('is shown as given, with its excess, after the debt is lowered', async () => {
    const { server, lender, debt, path, submitForm } = await setUpForm('claim');
    await submitForm();

    await lender.patch(`/debts/${debt.id}`, { amountMinor: 4000 });

    expect(await fetchPageText(server, path)).toContain(
      'You reported paying €50.00 That’s €10.00 more',
    );
  });

  it('leaves the ways to pay the rest on the page', async () => {
    const { server, lender, path, submitForm } = await setUpForm('claim');
    await lender.patch('/me', { paymentMethods: [{ type: 'paypal', handle: 'lena' }] });

    await submitForm({ amount: '20' });

    expect((await server.get(path)).body).toContain('https://paypal.me/lena/30.00EUR');
  });
});

describe('withdrawing a claim', () => {
  const options = { debt: { status: 'claimed' } } as const;

  it('succeeds twice and is stored once on a double submit', async () => {
    const { lender, submitForm } = await setUpForm('withdraw-claim', options);

    const responses = await Promise.all([submitForm(), submitForm()]);

    expect(responses).toMatchObject([{ status: 303 }, { status: 303 }]);
    expect(await fetchEventTypes(lender)).toEqual([
      'created',
      'claimed_paid',
      'viewed',
      'claim_withdrawn',
    ]);
  });

  it('is refused after the lender has answered', async () => {
    const { lender, debt, submitForm } = await setUpForm('withdraw-claim', options);
    await lender.post(`/debts/${debt.id}/reject`);

    expect(await submitForm()).toMatchObject({
      status: 409,
      body: expect.stringContaining('already answered'),
    });
  });

  it('keeps a newer claim that the tab did not show', async () => {
    const { server, lender, debt, path, submitForm } = await setUpForm('withdraw-claim', options);
    await lender.post(`/debts/${debt.id}/reject`);
    await server.submitForm(`${path}/claim`, { amount: '20' });

    await submitForm();

    expect((await reloadDebt(lender, debt)).claimedAmountMinor).toBe(2000);
  });
});
