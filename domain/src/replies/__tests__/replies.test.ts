import { describe, expect, it } from 'vitest';

import {
  catchError,
  claimDebts,
  createClaimedDebt,
  createContext,
  createSentDebt,
  createTestPayment,
  getUpdatedDebt,
  START_TIME,
} from '../../../test/builders';
import type { Payment } from '../../payments/paymentSchemas';
import { applyClaim } from '../applyClaim';
import { applyDispute, applyDisputeDismissal } from '../applyDispute';
import { applyPromise } from '../applyPromise';
import { applyView } from '../applyView';
import { findPaymentMatchingClaim } from '../claims';

describe('a claim of €60', () => {
  function findMatchId(payments: Payment[]) {
    return findPaymentMatchingClaim(createClaimedDebt(6000), payments, '2027-03-31')?.id;
  }

  it('matches a payment of 30 days ago on another debt', () => {
    expect(findMatchId([createTestPayment({ debtId: 'other' })])).toBe('payment');
  });

  it('matches a whole lump sum', () => {
    const shares = [2000, 4000].map((amountMinor) =>
      createTestPayment({ amountMinor, lumpSumId: 'lumpSum' }),
    );

    expect(findMatchId(shares)).toBe('lumpSum');
  });

  it.each<Partial<Payment>>([
    { amountMinor: 5000 },
    { currency: 'USD' },
    { paidDate: '2027-02-28' },
    { claimedAt: START_TIME },
    { kind: 'write_off' },
  ])('does not match a payment with %j', (fields) => {
    expect(findMatchId([createTestPayment(fields)])).toBeUndefined();
  });
});

it('raises one alert for a claim over several debts', () => {
  const debts = [createSentDebt({ id: 'a' }), createSentDebt({ id: 'b' })];

  expect(
    applyClaim(debts, { amountMinor: 12_000, message: null }, createContext()).alerts,
  ).toHaveLength(1);
});

it('refuses a second claim', () => {
  expect(catchError(() => claimDebts([createClaimedDebt(500)], 500))).toMatchObject({
    code: 'invalid_status',
  });
});

describe('a dispute', () => {
  const debt = getUpdatedDebt(
    applyDispute(createSentDebt(), 'Too much', createContext('2027-03-05')),
  );

  it('holds reminders for 7 days', () => {
    expect(debt.nextReminderAt).toBe('2027-03-12T10:00:00.000Z');
  });

  it('is not extended by a second report', () => {
    const changes = applyDispute(debt, 'Still too much', createContext('2027-03-10'));

    expect(getUpdatedDebt(changes).nextReminderAt).toBe('2027-03-12T10:00:00.000Z');
  });

  it('stops holding reminders once it is answered', () => {
    const changes = applyDisputeDismissal(debt, {}, createContext('2027-03-06'));

    expect(getUpdatedDebt(changes).nextReminderAt).toBe('2027-03-08T10:00:00.000Z');
  });
});

describe('after 5 promises in a day', () => {
  const debt = ['10', '11', '10', '11', '10'].reduce(
    (previous, day) => getUpdatedDebt(applyPromise(previous, `2027-03-${day}`, createContext())),
    createSentDebt(),
  );

  it('another is refused', () => {
    expect(catchError(() => applyPromise(debt, '2027-03-12', createContext()))).toMatchObject({
      code: 'rate_limited',
    });
  });

  it('another is accepted on the next day', () => {
    expect(
      getUpdatedDebt(applyPromise(debt, '2027-03-12', createContext('2027-03-02'))).promisedDate,
    ).toBe('2027-03-12');
  });

  it('a claim is accepted', () => {
    expect(claimDebts([debt], 500)).toMatchObject([{ status: 'claimed' }]);
  });
});

it.each([
  [9, 1],
  [10, 0],
])('after %i views in a day, a view adds %i events', (viewCount, eventCount) => {
  const debt = createSentDebt({
    dailyActionCounts: { date: '2027-03-01', counts: { view: viewCount } },
  });

  expect(applyView(debt, createContext()).events).toHaveLength(eventCount);
});
