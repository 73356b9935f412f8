import { describe, expect, it } from 'vitest';

import {
  catchError,
  changeStatus,
  claimDebts,
  createClaimedDebt,
  createContext,
  createSentDebt,
  createTestPayment,
  editTestDebt,
  getUpdatedDebt,
  payDebt,
  START_TIME,
} from '../../../test/builders';
import { applyStatusAction } from '../applyStatusAction';

it.each(['mark-paid', 'confirm'] as const)('%s records the given paidDate', (action) => {
  const changes = changeStatus(
    [createClaimedDebt(10_000)],
    { action, paidDate: '2027-03-08' },
    '2027-03-11',
  );

  expect(changes.newPayments).toMatchObject([{ paidDate: '2027-03-08' }]);
});

it('confirms no more than is outstanding', () => {
  const debt = getUpdatedDebt(editTestDebt(createClaimedDebt(10_000), { amountMinor: 8000 }));

  expect(changeStatus([debt], { action: 'confirm' }).newPayments).toMatchObject([
    { amountMinor: 8000 },
  ]);
});

it('confirms no more than was claimed after the debt is raised', () => {
  const debt = getUpdatedDebt(editTestDebt(createClaimedDebt(10_000), { amountMinor: 30_000 }));

  expect(changeStatus([debt], { action: 'confirm' }).newPayments).toMatchObject([
    { amountMinor: 10_000 },
  ]);
});

it.each([
  ['not_received', '2027-03-03T09:00:00.000Z'],
  ['already_recorded', '2027-03-09T10:00:00.000Z'],
] as const)('after the answer %s, reminders resume at %s', (reason, nextReminderAt) => {
  const changes = changeStatus(
    [createClaimedDebt(5000)],
    { action: 'reject', reason },
    '2027-03-02',
  );

  expect(getUpdatedDebt(changes)).toMatchObject({
    status: 'active',
    outstandingMinor: 10_000,
    nextReminderAt,
  });
});

it('marks the payment that already_recorded refers to', () => {
  const records = {
    debt: createClaimedDebt(6000),
    claimedDebts: [],
    debtorPayments: [createTestPayment()],
  };

  const changes = applyStatusAction(
    records,
    { action: 'reject', reason: 'already_recorded' },
    createContext(),
  );

  expect(changes.updatedPayments).toMatchObject([{ id: 'payment', claimedAt: START_TIME }]);
});

describe('a claim of €120 over two debts of €100', () => {
  const debts = claimDebts([createSentDebt({ id: 'a' }), createSentDebt({ id: 'b' })], 12_000);

  it('is confirmed once', () => {
    expect(changeStatus(debts, { action: 'confirm' }).newPayments).toMatchObject([
      { debtId: 'a', amountMinor: 10_000 },
      { debtId: 'b', amountMinor: 2000 },
    ]);
  });

  it('is rejected once', () => {
    expect(changeStatus(debts, { action: 'reject' }).updatedDebts).toMatchObject([
      { status: 'active' },
      { status: 'active' },
    ]);
  });

  it('is confirmed in full after an unrelated payment', () => {
    const partlyPaidDebt = getUpdatedDebt(payDebt(debts[0], { amountMinor: 1000 }));

    expect(
      changeStatus([partlyPaidDebt, debts[1]], { action: 'confirm' }).newPayments,
    ).toMatchObject([
      { debtId: 'a', amountMinor: 9000 },
      { debtId: 'b', amountMinor: 3000 },
    ]);
  });

  it('moves the share of a debt that an unrelated payment has closed to the other debt', () => {
    const closedDebt = getUpdatedDebt(payDebt(debts[0], { amountMinor: 10_000 }));

    expect(changeStatus([debts[1], closedDebt], { action: 'confirm' }).newPayments).toMatchObject([
      { debtId: 'b', amountMinor: 10_000 },
    ]);
  });

  it('is separate from a simultaneous claim of the same amount in another currency', () => {
    const dollarDebts = claimDebts(
      [createSentDebt({ id: 'c', currency: 'USD' }), createSentDebt({ id: 'd', currency: 'USD' })],
      12_000,
    );

    expect(
      changeStatus([...debts, ...dollarDebts], { action: 'reject' }).updatedDebts,
    ).toMatchObject([{ id: 'a' }, { id: 'b' }]);
  });

  it('is not confirmed with another expectedTotalMinor', () => {
    const error = catchError(() =>
      changeStatus(debts, { action: 'confirm', expectedTotalMinor: 10_000 }),
    );

    expect(error).toMatchObject({ code: 'record_changed' });
  });
});
