import { expect, it } from 'vitest';

import {
  catchError,
  createClaimedDebt,
  createSentDebt,
  getUpdatedDebt,
  payDebt,
  START_TIME,
} from '../../../test/builders';

it.each([
  [{ amountMinor: 1000 }, 'claimed'],
  [{ amountMinor: 1000, claimedAt: START_TIME }, 'active'],
  [{ amountMinor: 10_000 }, 'paid'],
])('the payment %j leaves a claimed debt %s', (request, expectedStatus) => {
  expect(getUpdatedDebt(payDebt(createClaimedDebt(6000), request)).status).toBe(expectedStatus);
});

it.each([
  [{ amountMinor: 10_001 }, 'payment_too_large'],
  [{ paidDate: '1999-01-01' }, 'paid_date_before_loan'],
  [{ paidDate: '2027-03-02' }, 'paid_date_in_future'],
  [{ receivedAmountMinor: 500 }, 'invalid_input'],
  [{ claimedAt: START_TIME }, 'invalid_status'],
  [{ expected: { currency: 'USD' } }, 'record_changed'],
])('refuses %j with %s', (request, code) => {
  expect(
    catchError(() => payDebt(createSentDebt(), { amountMinor: 1000, ...request })),
  ).toMatchObject({ code });
});

it.each(['money', 'offset', 'write_off'] as const)(
  'reduces the debt by a payment of kind %s',
  (kind) => {
    expect(
      getUpdatedDebt(payDebt(createSentDebt(), { amountMinor: 1000, kind })).outstandingMinor,
    ).toBe(9000);
  },
);

it.each([
  ['2027-03-01T10:00', '2027-03-01T10:10:00.000Z'],
  ['2027-03-01T19:55', '2027-03-02T09:00:00.000Z'],
])('schedules the notice of a payment at %s for %s', (time, noticeAt) => {
  const changes = payDebt(createSentDebt(), { amountMinor: 1000, notifyDebtor: true }, time);

  expect(changes.newPayments).toMatchObject([{ noticeAt }]);
});

it('schedules no notice by default', () => {
  expect(payDebt(createSentDebt(), { amountMinor: 1000 }).newPayments).toMatchObject([
    { noticeAt: null },
  ]);
});
