import type { InstallmentPlan } from './installmentPlanSchema';
import { addDays, type CalendarDate } from '../dates/calendarDate';
import type { Debt } from '../debts/debtSchemas';
import { getCycleDate } from '../recurrence/cycleDates';
import { sortByKey } from '../text/sortByKey';

/** The fields from which a debt's installments are computed. */
export type InstallmentFields = Pick<
  Debt,
  'amountMinor' | 'outstandingMinor' | 'dueDate' | 'installmentPlan' | 'paidBeforePlanMinor'
>;

export interface Installment {
  index: number;
  dueDate: CalendarDate;
  amountMinor: number;
  /** The part of `amountMinor` that no payment covers. */
  unpaidMinor: number;
}

/** An installment is reminded, and counts in the amount due, from this many days before its date. */
export const INSTALLMENT_NOTICE_DAYS = 3;

export function countInstallments(plan: InstallmentPlan, plannedMinor: number): number {
  return Math.ceil(plannedMinor / plan.amountMinor);
}

export function getInstallmentDate(plan: InstallmentPlan, index: number): CalendarDate {
  return getCycleDate(plan.firstDueDate, plan.cadence, index);
}

export function getLastInstallmentDate(plan: InstallmentPlan, plannedMinor: number): CalendarDate {
  return getInstallmentDate(plan, countInstallments(plan, plannedMinor) - 1);
}

/** The sum of all installments. */
export function getPlannedMinor(debt: Pick<Debt, 'amountMinor' | 'paidBeforePlanMinor'>): number {
  return debt.amountMinor - debt.paidBeforePlanMinor;
}

/** Payments cover installments in order. */
function buildInstallment(
  debt: InstallmentFields,
  plan: InstallmentPlan,
  index: number,
): Installment {
  const remainingMinor = getPlannedMinor(debt) - index * plan.amountMinor;
  const amountMinor = Math.min(plan.amountMinor, remainingMinor);
  const laterInstallmentsMinor = remainingMinor - amountMinor;
  const unpaidMinor = Math.min(
    Math.max(debt.outstandingMinor - laterInstallmentsMinor, 0),
    amountMinor,
  );

  return { index, dueDate: getInstallmentDate(plan, index), amountMinor, unpaidMinor };
}

/** Lists the whole schedule. It is empty for a debt without a plan. */
export function listInstallments(debt: InstallmentFields): Installment[] {
  const plan = debt.installmentPlan;
  if (!plan) {
    return [];
  }
  const length = countInstallments(plan, getPlannedMinor(debt));
  return Array.from({ length }, (_, index) => buildInstallment(debt, plan, index));
}

/** Yields the uncovered installments in order. A debt without a plan counts as one installment. */
export function* iterateUnpaidInstallments(debt: InstallmentFields): Generator<Installment> {
  const { installmentPlan: plan, amountMinor, outstandingMinor, dueDate } = debt;
  if (outstandingMinor === 0) {
    return;
  }
  if (!plan) {
    yield { index: 0, dueDate, amountMinor, unpaidMinor: outstandingMinor };
    return;
  }

  const plannedMinor = getPlannedMinor(debt);
  const coveredCount = Math.floor((plannedMinor - outstandingMinor) / plan.amountMinor);
  for (let index = coveredCount; index < countInstallments(plan, plannedMinor); index += 1) {
    yield buildInstallment(debt, plan, index);
  }
}

export function findNextInstallment(debt: InstallmentFields): Installment | undefined {
  const [installment] = iterateUnpaidInstallments(debt);
  return installment;
}

/** The date of the next uncovered installment, or `dueDate` if there is no plan. */
export function getNextDueDate(debt: InstallmentFields): CalendarDate {
  return (debt.installmentPlan && findNextInstallment(debt)?.dueDate) ?? debt.dueDate;
}

/** Earliest first, and then by `createdAt`. */
export function sortByNextDueDate(debts: readonly Debt[]): Debt[] {
  return sortByKey(debts, (debt) => `${getNextDueDate(debt)} ${debt.createdAt} ${debt.id}`);
}

function sumUnpaidBefore(debt: InstallmentFields, endDate: CalendarDate): number {
  let sumMinor = 0;
  for (const { dueDate, unpaidMinor } of iterateUnpaidInstallments(debt)) {
    if (dueDate >= endDate) {
      break;
    }
    sumMinor += unpaidMinor;
  }
  return sumMinor;
}

export function getArrearsMinor(debt: InstallmentFields, today: CalendarDate): number {
  return sumUnpaidBefore(debt, today);
}

/** What the debtor is asked to pay on `today`. Without a plan, it is `outstandingMinor`. */
export function getAmountDueMinor(debt: InstallmentFields, today: CalendarDate): number {
  if (!debt.installmentPlan) {
    return debt.outstandingMinor;
  }
  const dueSoonMinor = sumUnpaidBefore(debt, addDays(today, INSTALLMENT_NOTICE_DAYS + 1));
  return dueSoonMinor > 0 ? dueSoonMinor : (findNextInstallment(debt)?.unpaidMinor ?? 0);
}

export function isDebtOverdue(
  debt: InstallmentFields & Pick<Debt, 'status'>,
  today: CalendarDate,
): boolean {
  return debt.status === 'active' && getNextDueDate(debt) < today;
}
