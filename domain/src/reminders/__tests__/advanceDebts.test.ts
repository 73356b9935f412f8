import { describe, expect, it } from 'vitest';

import {
  createContext,
  createSentDebt,
  createUnsentDebt,
  getUpdatedDebt,
  MONTHLY_PLAN,
} from '../../../test/builders';
import { addDays } from '../../dates/calendarDate';
import type { Debt } from '../../debts/debtSchemas';
import { editOpenDebt } from '../../debts/editOpenDebt';
import { applyPromise } from '../../replies/applyPromise';
import { advanceDebts } from '../advanceDebts';

const REMINDED_BY_LENDER = { channels: [], remindersPaused: true };

describe("another debt's scheduled reminder", () => {
  function isCovered(fields: Partial<Debt>) {
    const debt = createSentDebt({
      id: 'other',
      nextReminderAt: '2027-03-11T10:00:00.000Z',
      ...fields,
    });
    const { updatedDebts = [] } = advanceDebts(
      [createSentDebt(), debt],
      createContext('2027-03-08'),
    );
    return updatedDebts.some(({ id, deliveries }) => id === 'other' && deliveries.length > 0);
  }

  it.each<Partial<Debt>>([
    { reminderIntervalDays: 7 },
    { reminderIntervalDays: 3, nextReminderAt: '2027-03-08T18:00:00.000Z' },
    { promisedDate: '2027-03-05' },
  ])('covers a debt with %j', (fields) => {
    expect(isCovered(fields)).toBe(true);
  });

  it.each<Partial<Debt>>([
    { debtorId: 'dan' },
    { reminderIntervalDays: 14 },
    { channels: ['email', 'sms'] },
    { sentChannels: [] },
    { remindersPaused: true, nextReminderAt: null },
    { promisedDate: '2027-03-11' },
    { disputeHoldUntil: '2027-03-11T10:00:00.000Z' },
    { installmentPlan: MONTHLY_PLAN },
  ])('omits a debt with %j', (fields) => {
    expect(isCovered(fields)).toBe(false);
  });
});

describe('alerts', () => {
  /** Advances `initialDebt` once a day for 150 days. */
  function listAlerts(initialDebt: Debt) {
    const alerts: string[] = [];
    let debt = initialDebt;
    for (let dayIndex = 0; dayIndex < 150; dayIndex += 1) {
      const date = addDays('2027-03-01', dayIndex);
      const changes = advanceDebts([debt], createContext(date));
      alerts.push(...changes.alerts!.map(({ type }) => `${date} ${type}`));
      debt = getUpdatedDebt(changes) ?? debt;
    }
    return alerts;
  }

  it('tell a lender who sends the reminders once, on the due date', () => {
    expect(listAlerts(createUnsentDebt(REMINDED_BY_LENDER))).toEqual(['2027-06-01 debt_due']);
  });

  it('tell that lender of each uncovered installment', () => {
    const debt = createUnsentDebt({
      ...REMINDED_BY_LENDER,
      installmentPlan: MONTHLY_PLAN,
      outstandingMinor: 5000,
    });

    expect(listAlerts(debt)).toEqual(['2027-06-01 debt_due', '2027-07-01 debt_due']);
  });

  it('report a missed promise once, on the next day', () => {
    const debt = getUpdatedDebt(applyPromise(createSentDebt(), '2027-03-20', createContext()));

    expect(listAlerts(debt)).toEqual(['2027-03-21 promise_missed']);
  });

  it('report no missed promise once a plan starts after the promised date', () => {
    const debt = getUpdatedDebt(applyPromise(createSentDebt(), '2027-03-20', createContext()));

    const plannedDebt = editOpenDebt(debt, { installmentPlan: MONTHLY_PLAN }, createContext());

    expect(listAlerts(plannedDebt)).toEqual([]);
  });
});
