import { describe, expect, it } from 'vitest';

import { createDebt } from '../../../../test/factories';
import { type FixtureOptions, setUpRemindedDebt } from '../../../../test/fixtures';
import { fetchEventTypes, getUnsubscribePath } from '../../../../test/queries';

/** A payment of €20 on a debt of €50 was recorded with `notifyDebtor`, at 10:00 by default. */
async function setUpPayment(fields: object = {}, options?: FixtureOptions) {
  const fixture = await setUpRemindedDebt(options);
  const { server, lender, debt } = fixture;
  const [reminder] = server.emails.splice(0);
  const recordPayment = (overrides: object) =>
    lender.post(`/debts/${debt.id}/payments`, {
      amountMinor: 2000,
      notifyDebtor: true,
      ...overrides,
    });

  async function listEmailsAt(time: string) {
    await server.runJobsAt(`2027-03-01T${time}:00Z`);
    return server.emails;
  }
  return {
    ...fixture,
    reminder,
    payment: (await recordPayment(fields)).body,
    recordPayment,
    listEmailsAt,
  };
}

describe('the text', () => {
  it.each([
    ['money', '€20.00 received on March 1, 2027'],
    ['offset', '€20.00 offset on March 1, 2027 against something you paid for'],
    ['write_off', '€20.00 forgiven on March 1, 2027'],
  ])('states a payment of the kind %s and what is left', async (kind, expectedLine) => {
    const { listEmailsAt } = await setUpPayment({ kind });

    const [email] = await listEmailsAt('10:10');

    expect(email.text).toContain(`${expectedLine}\n€30.00 left to pay`);
  });

  it.each([
    ['money', 'Thank you: you’ve settled “Concert tickets” with Lena Fischer'],
    ['write_off', 'Lena Fischer has forgiven what was left of “Concert tickets”'],
  ])('has its own subject for a last payment of the kind %s', async (kind, subject) => {
    const { listEmailsAt } = await setUpPayment({ kind, amountMinor: 5000 });

    expect(await listEmailsAt('10:10')).toMatchObject([{ subject }]);
  });

  it('states the next installment', async () => {
    const installmentPlan = {
      amountMinor: 1500,
      cadence: 'monthly',
      firstDueDate: '2027-04-01',
    } as const;
    const { listEmailsAt } = await setUpPayment(
      {},
      { lender: { plan: 'pro' }, debt: { installmentPlan } },
    );

    const [email] = await listEmailsAt('10:10');

    expect(email.text).toContain('Next instalment: €10.00, due May 1, 2027');
  });

  it("is in the debtor's language", async () => {
    const { listEmailsAt } = await setUpPayment({}, { debtor: { language: 'de' } });

    expect(await listEmailsAt('10:10')).toMatchObject([
      { subject: 'Lena Fischer hat deine Zahlung für „Concert tickets“ erhalten' },
    ]);
  });
});

describe('the time', () => {
  it('is 10 minutes after the last of several payments, which share one notice', async () => {
    const { server, recordPayment, listEmailsAt } = await setUpPayment();
    await server.runJobsAt('2027-03-01T10:09:00Z');
    await recordPayment({ amountMinor: 500 });

    await server.runJobsAt('2027-03-01T10:18:00Z');

    expect(await listEmailsAt('10:19')).toMatchObject([{ sentAt: '2027-03-01T10:19:00.000Z' }]);
  });

  it('is in the send window', async () => {
    const { server } = await setUpPayment();
    await server.runJobsAt('2027-03-01T21:00:00Z');

    await server.runJobsAt('2027-03-02T09:00:00Z');

    expect(server.emails).toMatchObject([{ sentAt: '2027-03-02T09:00:00.000Z' }]);
  });

  it('is the next day when a daily limit is reached', async () => {
    const { server } = await setUpPayment();
    await server.database.updateTable('dailyMessageCounts').set({ messageCount: 10 }).execute();
    await server.runJobsAt('2027-03-01T10:10:00Z');

    await server.runJobsAt('2027-03-02T09:00:00Z');

    expect(server.emails).toMatchObject([{ sentAt: '2027-03-02T09:00:00.000Z' }]);
  });
});

it('sends one notice for a lump sum', async () => {
  const { server, lender, debtor } = await setUpRemindedDebt();
  await createDebt(lender, { debtorId: debtor.id });
  await lender.post(`/debtors/${debtor.id}/payments`, {
    amountMinor: 10_000,
    currency: 'EUR',
    notifyDebtor: true,
  });

  await server.runJobsAt('2027-03-01T10:10:00Z');

  expect(server.emails.slice(1)).toMatchObject([
    { subject: 'Thank you: you’ve settled “Concert tickets” and 1 more with Lena Fischer' },
  ]);
});

describe('no notice is sent', () => {
  it('for a deleted payment', async () => {
    const { lender, payment, listEmailsAt } = await setUpPayment();

    await lender.delete(`/payments/${payment.id}`);

    expect(await listEmailsAt('10:10')).toEqual([]);
  });

  it('after a pause', async () => {
    const { lender, debt, listEmailsAt } = await setUpPayment();

    await lender.patch(`/debts/${debt.id}`, { remindersPaused: true });

    expect(await listEmailsAt('10:10')).toEqual([]);
  });

  it('after an opt-out', async () => {
    const { server, reminder, listEmailsAt } = await setUpPayment();

    await server.submitForm(getUnsubscribePath(reminder));

    expect(await listEmailsAt('10:10')).toEqual([]);
  });

  it('to a deleted debtor', async () => {
    const { lender, debtor, listEmailsAt } = await setUpPayment({ amountMinor: 5000 });

    await lender.delete(`/debtors/${debtor.id}`);

    expect(await listEmailsAt('10:10')).toEqual([]);
  });

  it('to a refused address', async () => {
    const { server, lender } = await setUpPayment({}, { debtor: { email: 'sam@example.invalid' } });

    await server.runJobsAt('2027-03-01T10:10:00Z');

    expect(await fetchEventTypes(lender)).toEqual([
      'created',
      'reminder_failed',
      'payment_recorded',
    ]);
  });
});

describe('a failed notice', () => {
  async function setUpFailedNotice() {
    const fixture = await setUpPayment();
    fixture.server.outages.email = true;
    await fixture.server.runJobsAt('2027-03-01T10:10:00Z');
    return fixture;
  }

  it('is audited and retried after an hour', async () => {
    const { server, lender } = await setUpFailedNotice();
    server.outages.email = false;

    await server.runJobsAt('2027-03-01T11:10:00Z');

    expect((await fetchEventTypes(lender)).slice(-2)).toEqual(['notice_failed', 'notice_sent']);
  });

  it('alerts the lender when the retry fails', async () => {
    const { server } = await setUpFailedNotice();

    await server.runJobsAt('2027-03-01T11:10:00Z');

    expect(server.pushes).toMatchObject([{ title: 'A payment notice to Sam Carter failed' }]);
  });
});
