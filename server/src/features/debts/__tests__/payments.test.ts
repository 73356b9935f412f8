import { describe, expect, it } from 'vitest';

import type { DebtOptions } from '../../../../test/factories';
import { setUpDebt, setUpRemindedDebt } from '../../../../test/fixtures';
import {
  fetchBalances,
  fetchEventTypes,
  fetchFieldValues,
  fetchLatestEvent,
  reloadDebt,
} from '../../../../test/queries';

/** 80.00 was lent, and 30.00 of it has been paid. */
async function setUpPartPayment(debtOptions?: DebtOptions) {
  const fixture = await setUpRemindedDebt({ debt: { amountMinor: 8000, ...debtOptions } });
  const paymentsUrl = `/debts/${fixture.debt.id}/payments`;
  const { body: payment } = await fixture.lender.post(paymentsUrl, { amountMinor: 3000 });
  return { ...fixture, paymentsUrl, payment };
}

describe('a part payment', () => {
  it('appears in the change feed with its debt', async () => {
    const { lender } = await setUpPartPayment();

    expect((await lender.get('/changes')).body).toMatchObject({
      payments: [{ amountMinor: 3000, currency: 'EUR', paidDate: '2027-03-01', note: null }],
      debts: [{ status: 'active', amountMinor: 8000, outstandingMinor: 5000 }],
    });
  });

  it('lowers the balance', async () => {
    const { lender } = await setUpPartPayment();

    expect(await fetchBalances(lender)).toEqual([{ currency: 'EUR', amountMinor: 5000 }]);
  });

  it('lowers the amount in the next reminder', async () => {
    const { server } = await setUpPartPayment();

    await server.runJobsAt('2027-03-04T10:00:00Z');

    expect(server.emails[1].text).toContain('€50.00');
  });

  it('is audited with its amount', async () => {
    const { lender } = await setUpPartPayment();

    expect(await fetchLatestEvent(lender)).toMatchObject({
      type: 'payment_recorded',
      amountMinor: 3000,
    });
  });

  it('keeps a claim that it does not name', async () => {
    const { lender, debt } = await setUpPartPayment({ status: 'claimed' });

    expect(await reloadDebt(lender, debt)).toMatchObject({
      status: 'claimed',
      claimedAmountMinor: 8000,
    });
  });

  it('is listed by its date', async () => {
    const { lender, paymentsUrl } = await setUpPartPayment({ loanDate: '2027-01-01' });

    await lender.post(paymentsUrl, { amountMinor: 100, paidDate: '2027-02-01' });

    expect(await fetchFieldValues(lender, paymentsUrl, 'paidDate')).toEqual([
      '2027-03-01',
      '2027-02-01',
    ]);
  });

  it.each([
    [{ currency: 'USD' }, 'currency_locked'],
    [{ amountMinor: 3000 }, 'amount_below_payments'],
  ])('forbids the edit %j', async (fields, code) => {
    const { lender, debt } = await setUpPartPayment();

    expect(await lender.patch(`/debts/${debt.id}`, fields)).toMatchObject({
      status: 400,
      body: { code },
    });
  });

  it('leaves no balance when its debt is deleted', async () => {
    const { lender, debt } = await setUpPartPayment();

    await lender.delete(`/debts/${debt.id}`);

    expect(await fetchBalances(lender)).toEqual([]);
  });
});

describe('the outstanding amount', () => {
  it('sets the status to paid', async () => {
    const { lender, debt, paymentsUrl } = await setUpPartPayment();

    await lender.post(paymentsUrl, { amountMinor: 5000 });

    expect(await reloadDebt(lender, debt)).toMatchObject({ status: 'paid', nextReminderAt: null });
  });

  it('is recorded as a payment by mark-paid', async () => {
    const { server, lender, debt, paymentsUrl } = await setUpPartPayment();
    server.setTime('2027-03-02T10:00:00Z');

    await lender.post(`/debts/${debt.id}/mark-paid`);

    expect(await fetchFieldValues(lender, paymentsUrl, 'amountMinor')).toEqual([5000, 3000]);
  });

  it('is never exceeded by concurrent payments', async () => {
    const { lender, paymentsUrl } = await setUpPartPayment();

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => lender.post(paymentsUrl, { amountMinor: 2000 })),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([201, 201, 400, 400, 400]);
  });
});

describe('a refused payment', () => {
  it.each([
    ['active', { amountMinor: 5001 }, 'payment_too_large'],
    ['active', { amountMinor: 1, paidDate: '2027-03-02' }, 'paid_date_in_future'],
    ['scheduled', { amountMinor: 1 }, 'invalid_status'],
    ['cancelled', { amountMinor: 1 }, 'invalid_status'],
  ] as const)('in status %s, %j gets %s', async (status, request, expectedCode) => {
    const { lender, debt } = await setUpDebt({ debt: { status, amountMinor: 5000 } });

    const response = await lender.post(`/debts/${debt.id}/payments`, request);

    expect(response.body.code).toBe(expectedCode);
  });
});

describe('deleting a payment', () => {
  it('restores the balance', async () => {
    const { lender, payment } = await setUpPartPayment();

    await lender.delete(`/payments/${payment.id}`);

    expect(await fetchBalances(lender)).toEqual([{ currency: 'EUR', amountMinor: 8000 }]);
  });

  it('is audited', async () => {
    const { lender, payment } = await setUpPartPayment();

    await lender.delete(`/payments/${payment.id}`);

    expect((await fetchEventTypes(lender)).at(-1)).toBe('payment_deleted');
  });

  it('is refused once the debt is paid', async () => {
    const { lender, debt, payment } = await setUpPartPayment();
    await lender.post(`/debts/${debt.id}/mark-paid`);

    expect((await lender.delete(`/payments/${payment.id}`)).status).toBe(409);
  });
});
