import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  catchError,
  createContext,
  createSentDebt,
  createTestPayment,
  editTestDebt,
  getUpdatedDebt,
  MONTHLY_PLAN,
  payDebt,
} from '../../../test/builders';
import { addDays } from '../../dates/calendarDate';
import { sumAmounts } from '../../money/balances';
import { CURRENCIES, getMaxAmountMinor } from '../../money/currencies';
import { applyPaymentDeletion } from '../../payments/applyPaymentDeletion';
import type { Changes } from '../../rules/changes';
import { INSTALLMENT_CADENCES } from '../installmentPlanSchema';
import {
  getAmountDueMinor,
  getArrearsMinor,
  getInstallmentDate,
  isDebtOverdue,
  listInstallments,
} from '../installments';

const loanArbitrary = fc
  .record({
    currency: fc.constantFrom(...CURRENCIES),
    randomNumber: fc.maxSafeNat(),
    count: fc.integer({ min: 1, max: 60 }),
    cadence: fc.constantFrom(...INSTALLMENT_CADENCES),
    firstDueDate: fc.nat(400).map((dayCount) => addDays('2027-03-01', dayCount)),
  })
  .map(({ currency, randomNumber, count, ...plan }) => {
    const amountMinor = (randomNumber % getMaxAmountMinor(currency)) + 1;
    return createSentDebt({
      currency,
      amountMinor,
      installmentPlan: { ...plan, amountMinor: Math.ceil(amountMinor / count) },
    });
  });

function listAmounts(changes: Changes) {
  return listInstallments(getUpdatedDebt(changes)).map(({ amountMinor }) => amountMinor);
}

it('sums to the planned amount in every currency', () => {
  fc.assert(
    fc.property(loanArbitrary, (debt) => {
      expect(sumAmounts(listInstallments(debt))).toBe(debt.amountMinor);
    }),
  );
});

it('never finds a debtor overdue who pays on each due date', () => {
  fc.assert(
    fc.property(loanArbitrary, (loan) => {
      let debt = loan;
      for (const { dueDate, amountMinor } of listInstallments(loan)) {
        expect(isDebtOverdue(debt, dueDate)).toBe(false);
        debt = getUpdatedDebt(payDebt(debt, { amountMinor }, dueDate));
      }
    }),
  );
});

it('continues 31 January on the last day of February and on 31 March', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2027, max: 2099 }), (year) => {
      const plan = { ...MONTHLY_PLAN, firstDueDate: `${year}-01-31` };

      expect([getInstallmentDate(plan, 1), getInstallmentDate(plan, 2)]).toEqual([
        `${year}-02-${year % 4 === 0 ? 29 : 28}`,
        `${year}-03-31`,
      ]);
    }),
  );
});

describe.each([
  ['2027-03-01', 0, 0, 2500],
  ['2027-04-01', 1000, 0, 1500],
  ['2027-04-02', 1000, 1500, 1500],
  ['2027-04-27', 0, 2500, 2500],
  ['2027-04-28', 0, 2500, 5000],
  ['2027-04-28', 6000, 0, 1500],
  ['2027-08-01', 0, 10_000, 10_000],
])('on %s with %i paid', (today, paidMinor, arrearsMinor, dueMinor) => {
  const debt = createSentDebt({
    installmentPlan: MONTHLY_PLAN,
    outstandingMinor: 10_000 - paidMinor,
  });

  it(`has arrears of ${arrearsMinor}`, () => {
    expect(getArrearsMinor(debt, today)).toBe(arrearsMinor);
  });

  it(`has ${dueMinor} due`, () => {
    expect(getAmountDueMinor(debt, today)).toBe(dueMinor);
  });
});

it.each([
  [11_000, '2027-08-01'],
  [5000, '2027-05-01'],
])('ends the plan of a debt changed to %i on %s', (amountMinor, expectedDate) => {
  const changes = editTestDebt(createSentDebt({ installmentPlan: MONTHLY_PLAN }), { amountMinor });

  expect(getUpdatedDebt(changes).dueDate).toBe(expectedDate);
});

describe('a plan that is set after a payment', () => {
  const payment = createTestPayment();
  const changes = editTestDebt(
    createSentDebt({ outstandingMinor: 4000 }),
    { installmentPlan: MONTHLY_PLAN },
    { payments: [payment] },
  );

  it('covers what is outstanding', () => {
    expect(listAmounts(changes)).toEqual([2500, 1500]);
  });

  it('grows when that payment is deleted', () => {
    const shares = [{ payment, debt: getUpdatedDebt(changes) }];

    expect(listAmounts(applyPaymentDeletion(shares, payment.id, createContext()))).toEqual([
      2500, 2500, 2500, 2500,
    ]);
  });
});

it.each([
  [{ amountMinor: 360 * 2500 + 1 }, 'too_many_installments'],
  [{ recurrence: 'monthly' }, 'installments_with_recurrence'],
  [{ installmentPlan: { ...MONTHLY_PLAN, firstDueDate: '2027-02-01' } }, 'due_date_too_early'],
] as const)('refuses the edit %j with %s', (request, code) => {
  const debt = createSentDebt({ installmentPlan: MONTHLY_PLAN });

  expect(catchError(() => editTestDebt(debt, request))).toMatchObject({ code });
});
