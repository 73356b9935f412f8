import { describe, expect, it } from 'vitest';

import { createDebtor } from '../../../../test/factories';
import { setUpDebt } from '../../../../test/fixtures';

describe.each([
  ['PATCH', '', { notes: 'Row 12' }, 'active'],
  ['DELETE', '', {}, 'active'],
  ['POST', '/payments', { amountMinor: 100 }, 'active'],
  ['POST', '/mark-paid', {}, 'active'],
  ['POST', '/confirm', {}, 'claimed'],
  ['POST', '/reject', {}, 'claimed'],
  ['POST', '/cancel', {}, 'active'],
  ['POST', '/remind', {}, 'active'],
  ['POST', '/share', {}, 'active'],
  ['POST', '/dismiss-dispute', {}, 'active'],
  ['POST', '/dismiss-failure', {}, 'active'],
] as const)('%s /debts/:id%s', (method, path, body, status) => {
  async function sendWrite(expected: object) {
    const { lender, debt } = await setUpDebt({ debt: { status } });
    return lender.request(method, `/debts/${debt.id}${path}`, { ...body, expected });
  }

  it('is accepted with the stored values', async () => {
    const response = await sendWrite({ amountMinor: 5000, channels: ['email'], notes: null });

    expect(response.status).toBeLessThan(300);
  });

  it('is refused with the field that differs', async () => {
    expect(await sendWrite({ amountMinor: 5000, currency: 'USD' })).toMatchObject({
      status: 409,
      body: {
        code: 'record_changed',
        fieldErrors: { currency: 'currency is "EUR", expected "USD"' },
      },
    });
  });
});

it.each([
  ['PATCH', ''],
  ['DELETE', ''],
  ['POST', '/payments'],
  ['POST', '/merge'],
] as const)('refuses %s /debtors/:id%s with another expected name', async (method, path) => {
  const { lender, debtor } = await setUpDebt();
  const { id: sourceDebtorId } = await createDebtor(lender);
  const body = { amountMinor: 100, currency: 'EUR', sourceDebtorId, expected: { name: 'Ana' } };

  const response = await lender.request(method, `/debtors/${debtor.id}${path}`, body);

  expect(response).toMatchObject({ status: 409, body: { code: 'record_changed' } });
});

it('accepts the repeat of a write that has changed its own expected value', async () => {
  const { lender, debt } = await setUpDebt();
  const body = { amountMinor: 100, expected: { outstandingMinor: 5000 } };
  const sendPayment = () =>
    lender.post(`/debts/${debt.id}/payments`, body, { 'idempotency-key': 'key-1' });
  await sendPayment();

  expect((await sendPayment()).status).toBe(201);
});
