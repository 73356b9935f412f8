import { describe, expect, it } from 'vitest';

import {
  catchError,
  createClaimedDebt,
  createContext,
  createSentDebt,
  createTestPayment,
  editTestDebt,
  getUpdatedDebt,
  MONTHLY_PLAN,
  START_TIME,
} from '../../../test/builders';
import { applyPromise } from '../../replies/applyPromise';

describe('a debt with a payment', () => {
  it.each([
    [{ debtorId: 'dan' }, 'debtor_locked'],
    [{ currency: 'JPY' }, 'currency_locked'],
    [{ startDate: '2027-03-10' }, 'start_date_locked'],
    [{ amountMinor: 6000 }, 'amount_below_payments'],
    [{ loanDate: '2027-02-02' }, 'loan_date_after_payment'],
    [{ loanDate: null }, 'loan_date_after_payment'],
  ] as const)('refuses %j with %s', (request, code) => {
    const debt = createSentDebt({ loanDate: '2027-01-01', outstandingMinor: 4000 });
    const payments = [createTestPayment({ paidDate: '2027-02-01' })];

    expect(catchError(() => editTestDebt(debt, request, { payments }))).toMatchObject({ code });
  });
});

describe('a change of debtor', () => {
  it('clears everything that belongs to the previous debtor', () => {
    const debt = createClaimedDebt(5000, {
      reminderMessage: 'Hi Ana',
      promisedDate: '2027-03-20',
      disputeMessage: 'Too much',
      acknowledgedAt: START_TIME,
      lastViewedAt: START_TIME,
      unsentAnswers: [{ type: 'dispute', message: 'It is right' }],
    });

    expect(getUpdatedDebt(editTestDebt(debt, { debtorId: 'dan' }))).toMatchObject({
      status: 'active',
      claimMessage: null,
      reminderMessage: null,
      promisedDate: null,
      disputeMessage: null,
      acknowledgedAt: null,
      lastViewedAt: null,
      unsentAnswers: [],
      sentChannels: [],
      disclosedAt: null,
      viewToken: 'newToken',
      recipientVersion: 1,
    });
  });

  it("does not wait for the previous debtor's promise", () => {
    const debt = getUpdatedDebt(applyPromise(createSentDebt(), '2027-03-20', createContext()));

    expect(getUpdatedDebt(editTestDebt(debt, { debtorId: 'dan' })).nextReminderAt).toBe(
      '2027-03-02T10:00:00.000Z',
    );
  });
});

it.each([
  [{ amountMinor: 8000 }, null],
  [{ currency: 'USD' }, null],
  [{ installmentPlan: MONTHLY_PLAN }, null],
  [{ title: 'Cab' }, START_TIME],
] as const)('after the edit %j, acknowledgedAt is %s', (request, expectedTime) => {
  const debt = createSentDebt({ acknowledgedAt: START_TIME });

  expect(getUpdatedDebt(editTestDebt(debt, request)).acknowledgedAt).toBe(expectedTime);
});

it('keeps the claimed amount when the debt is lowered below it', () => {
  const changes = editTestDebt(createClaimedDebt(10_000), { amountMinor: 8000 });

  expect(getUpdatedDebt(changes).claimedAmountMinor).toBe(10_000);
});

it('audits the old and the new value', () => {
  const changes = editTestDebt(createSentDebt(), { amountMinor: 8000, title: 'Taxi' });

  expect(changes.events![0].fieldChanges).toEqual([
    { field: 'amountMinor', oldValue: 10_000, newValue: 8000 },
  ]);
});

it('refuses an empty list of channels without a pause', () => {
  expect(catchError(() => editTestDebt(createSentDebt(), { channels: [] }))).toMatchObject({
    code: 'invalid_input',
  });
});
