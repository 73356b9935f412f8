import { describe, expect, it } from 'vitest';

import { isDebtOverdue } from '../../installments/installments';
import { DEBT_STATUSES, getNextStatus } from '../debtStatus';

describe('getNextStatus', () => {
  // Columns: scheduled, active, claimed, paid, cancelled.
  it.each([
    ['claim', [null, 'claimed', null, null, null]],
    ['confirm', [null, null, 'paid', null, null]],
    ['reject', [null, null, 'active', null, null]],
    ['mark-paid', [null, 'paid', 'paid', null, null]],
    ['cancel', ['cancelled', 'cancelled', 'cancelled', null, null]],
  ])('applies %s to each status', (action, expected) => {
    expect(DEBT_STATUSES.map((status) => getNextStatus(status, action))).toEqual(expected);
  });
});

describe('isDebtOverdue', () => {
  it.each([
    ['active', '2027-03-01', true],
    ['active', '2027-03-02', false],
    ['claimed', '2027-03-01', false],
  ])('on 2027-03-02, for a %s debt due %s, is %s', (status, dueDate, expected) => {
    expect(isDebtOverdue({ status, dueDate }, '2027-03-02')).toBe(expected);
  });
});
