import { expect, it } from 'vitest';

import {
  changeStatus,
  claimDebts,
  createContext,
  createSentDebt,
  createTestDebtor,
  editTestDebt,
  getUpdatedDebt,
  MONTHLY_PLAN,
  payDebt,
} from '../../../test/builders';
import { applyPaymentDeletion } from '../../payments/applyPaymentDeletion';
import { forecastReminders } from '../../reminders/forecastReminders';
import { applyClaimWithdrawal } from '../../replies/applyClaim';
import { applyDispute } from '../../replies/applyDispute';
import { applyPromise } from '../../replies/applyPromise';
import type { Changes } from '../../rules/changes';

const LOAN = createSentDebt({ installmentPlan: MONTHLY_PLAN });

function getNextReminderAt(changes: Changes) {
  return getUpdatedDebt(changes).nextReminderAt;
}

it('reminds 3 days before, on the day after, and then at the interval', () => {
  const input = { debt: LOAN, debtor: createTestDebtor(), otherDebts: [] };

  const reminders = forecastReminders(input, 7, createContext());

  expect(reminders.map(({ sendAt }) => sendAt.slice(5, 10))).toEqual([
    '03-29',
    '04-02',
    '04-09',
    '04-16',
    '04-23',
    '04-28',
    '05-02',
  ]);
});

it.each([
  [1000, '2027-03-29T09:00:00.000Z'],
  [2500, '2027-04-28T09:00:00.000Z'],
  [5000, '2027-05-29T09:00:00.000Z'],
])('after an early payment of %i, reminds at %s', (amountMinor, expectedTime) => {
  expect(getNextReminderAt(payDebt(LOAN, { amountMinor }))).toBe(expectedTime);
});

it('reminds again when the payment of a past installment is deleted', () => {
  const changes = payDebt(LOAN, { amountMinor: 2500 });
  const [payment] = changes.newPayments!;

  const deletion = applyPaymentDeletion(
    [{ payment, debt: getUpdatedDebt(changes) }],
    payment.id,
    createContext('2027-04-10'),
  );

  expect(getNextReminderAt(deletion)).toBe('2027-04-10T10:00:00.000Z');
});

it.each([
  [2500, { action: 'confirm' }, '2027-04-28T09:00:00.000Z'],
  [1000, { action: 'confirm' }, '2027-04-10T10:00:00.000Z'],
  [1000, { action: 'reject', reason: 'already_recorded' }, '2027-04-10T10:00:00.000Z'],
  [2500, { action: 'reject' }, '2027-04-04T09:00:00.000Z'],
] as const)(
  'after a claim of %i and the late answer %j, reminds at %s',
  (amountMinor, request, expectedTime) => {
    const debts = claimDebts([LOAN], amountMinor, '2027-04-01');

    expect(getNextReminderAt(changeStatus(debts, request, '2027-04-03'))).toBe(expectedTime);
  },
);

it('returns to the schedule when a rejected payment arrives after all', () => {
  const debt = getUpdatedDebt(changeStatus(claimDebts([LOAN], 2500), { action: 'reject' }));

  expect(getNextReminderAt(payDebt(debt, { amountMinor: 2500 }))).toBe('2027-04-28T09:00:00.000Z');
});

it.each([
  ['2027-03-10', '2027-03-29T09:00:00.000Z'],
  ['2027-04-10', '2027-04-11T09:00:00.000Z'],
])('after a withdrawal on %s, reminds at %s', (date, expectedTime) => {
  const [debt] = claimDebts([LOAN], 2500, date);

  expect(getNextReminderAt(applyClaimWithdrawal(debt, [], createContext(date)))).toBe(expectedTime);
});

it('waits for a promised date', () => {
  expect(getNextReminderAt(applyPromise(LOAN, '2027-04-10', createContext('2027-03-20')))).toBe(
    '2027-04-10T09:00:00.000Z',
  );
});

it('clears a promise once it is kept', () => {
  const debt = getUpdatedDebt(applyPromise(LOAN, '2027-04-10', createContext('2027-03-20')));

  expect(getUpdatedDebt(payDebt(debt, { amountMinor: 2500 }, '2027-04-09'))).toMatchObject({
    firstPromisedDate: null,
    promiseAlertAt: null,
  });
});

it('waits for the hold of a dispute', () => {
  expect(getNextReminderAt(applyDispute(LOAN, 'Too much', createContext('2027-03-28')))).toBe(
    '2027-04-04T10:00:00.000Z',
  );
});

it.each([
  [{ remindersPaused: true }, null],
  [{ amountMinor: 20_000 }, '2027-03-29T09:00:00.000Z'],
  [{ installmentPlan: null }, '2027-03-08T10:00:00.000Z'],
])('after the edit %j, reminds at %s', (request, expectedTime) => {
  expect(getNextReminderAt(editTestDebt(LOAN, request))).toBe(expectedTime);
});
