import { expect, it } from 'vitest';

import { buildDebtRequest, createDebt } from '../../../../test/factories';
import { setUpDebt, setUpDebtor, setUpLender } from '../../../../test/fixtures';
import { fetchLatestEvent } from '../../../../test/queries';

it('creates an active debt that starts today', async () => {
  const { lender, debtor } = await setUpDebtor();
  const request = buildDebtRequest(debtor.id, { amountMinor: 5000, startDate: '2027-03-01' });

  const response = await lender.post('/debts', request);

  expect(response).toMatchObject({
    status: 201,
    body: {
      ...request,
      status: 'active',
      outstandingMinor: 5000,
      recurrence: 'none',
      viewToken: expect.stringMatching(/^[A-Za-z0-9]{32}$/),
    },
  });
});

it('creates a scheduled debt without a next reminder when it starts later', async () => {
  const { lender } = await setUpLender();

  const debt = await createDebt(lender, { startDate: '2027-03-02' });

  expect(debt).toMatchObject({ status: 'scheduled', nextReminderAt: null });
});

it('audits the creation', async () => {
  const { lender, debt } = await setUpDebt();

  expect(await fetchLatestEvent(lender)).toMatchObject({
    debtId: debt.id,
    type: 'created',
    actor: 'lender',
  });
});

it("takes today from the lender's time zone", async () => {
  const { lender } = await setUpLender({
    now: '2027-09-06T03:30:00Z',
    lender: { timeZone: 'America/Los_Angeles' },
  });

  const debt = await createDebt(lender, { startDate: '2027-09-05', dueDate: '2027-09-05' });

  expect(debt.status).toBe('active');
});

it('validates startDate against submittedAt', async () => {
  const { lender } = await setUpLender({ now: '2027-03-03T10:00:00Z' });

  const debt = await createDebt(lender, {
    startDate: '2027-03-02',
    submittedAt: '2027-03-01T10:00:00Z',
  });

  expect(debt.status).toBe('active');
});

it('treats a submittedAt in the future as now', async () => {
  const { lender } = await setUpLender();

  const debt = await createDebt(lender, {
    startDate: '2027-03-01',
    submittedAt: '2027-03-09T10:00:00Z',
  });

  expect(debt.status).toBe('active');
});

it('ignores a submittedAt that is over 90 days old', async () => {
  const { lender, debtor } = await setUpDebtor();

  const response = await lender.post(
    '/debts',
    buildDebtRequest(debtor.id, { startDate: '2022-01-01', submittedAt: '2022-01-01T10:00:00Z' }),
  );

  expect(response.body.code).toBe('start_date_in_past');
});

it("uses the client's id", async () => {
  const { lender } = await setUpLender();

  const debt = await createDebt(lender, { id: '7B0C1F0E-6A53-4C0B-9E57-0D2F5B7A1C11' });

  expect(debt.id).toBe('7b0c1f0e-6a53-4c0b-9e57-0d2f5b7a1c11');
});

it('refuses an id that is in use', async () => {
  const { lender, debtor, debt } = await setUpDebt();

  const response = await lender.post('/debts', buildDebtRequest(debtor.id, { id: debt.id }));

  expect(response).toMatchObject({ status: 409, body: { code: 'id_taken' } });
});

it.each([
  ['amountMinor', 0, 'invalid_input'],
  ['amountMinor', 12.5, 'invalid_input'],
  ['amountMinor', 1_000_000_001, 'amount_too_large'],
  ['currency', 'XAU', 'invalid_input'],
  ['title', 'a\0b', 'invalid_input'],
  ['loanDate', '2027-03-02', 'loan_date_in_future'],
  ['startDate', '2027-02-28', 'start_date_in_past'],
  ['dueDate', '2027-02-28', 'due_date_too_early'],
  ['dueDate', '2028-02-30', 'invalid_input'],
  ['reminderIntervalDays', 2, 'invalid_input'],
  ['channels', [], 'invalid_input'],
  ['channels', ['fax'], 'invalid_input'],
  ['submittedAt', 'yesterday', 'invalid_input'],
])('refuses %s %j as %s', async (field, value, code) => {
  const { lender, debtor } = await setUpDebtor();

  const response = await lender.post('/debts', buildDebtRequest(debtor.id, { [field]: value }));

  expect(response).toMatchObject({
    status: 400,
    body: { code, fieldErrors: { [field]: expect.any(String) } },
  });
});

it('refuses a channel for which the debtor has no address', async () => {
  const { lender, debtor } = await setUpDebtor({ debtor: { email: null } });

  const response = await lender.post(
    '/debts',
    buildDebtRequest(debtor.id, { channels: ['email'] }),
  );

  expect(response).toMatchObject({ status: 400, body: { code: 'debtor_email_missing' } });
});

it('refuses SMS on a server without a gateway', async () => {
  const { lender, debtor } = await setUpDebtor({
    services: { smsSender: null },
    lender: { plan: 'pro' },
  });

  const response = await lender.post('/debts', buildDebtRequest(debtor.id, { channels: ['sms'] }));

  expect(response).toMatchObject({ status: 400, body: { code: 'sms_unavailable' } });
});

it.each([
  ['2026-06-01', 201],
  ['2026-05-31', 400],
])(
  'responds to a loan of 2026-06-01 that was due on %s with %i',
  async (dueDate, expectedStatus) => {
    const { lender, debtor } = await setUpDebtor();

    const response = await lender.post(
      '/debts',
      buildDebtRequest(debtor.id, { loanDate: '2026-06-01', dueDate }),
    );

    expect(response.status).toBe(expectedStatus);
  },
);
