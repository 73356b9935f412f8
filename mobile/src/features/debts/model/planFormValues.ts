import {
  type CalendarDate,
  type Currency,
  type Debt,
  type DebtFields,
  getCycleDate,
  getNextDueDate,
  type InstallmentPlan,
  MAX_INSTALLMENT_COUNT,
  normalizeDigits,
  parseAmount,
} from '@dueleaf/domain';

import { formatInitialAmountText } from '../../../shared/forms/amountText';

export interface PlanFormValues {
  isEnabled: boolean;
  /** Which of `amountText` and `countText` sets the amount of each installment. */
  basis: 'amount' | 'count';
  amountText: string;
  countText: string;
  cadence: InstallmentPlan['cadence'];
  firstDueDate: CalendarDate;
}

export function createPlanFormValues(
  {
    installmentPlan: plan,
    currency,
    startDate,
  }: Pick<DebtFields, 'installmentPlan' | 'currency' | 'startDate'>,
  locale: string,
  today: CalendarDate,
): PlanFormValues {
  const defaultDueDate = getCycleDate(startDate > today ? startDate : today, 'monthly', 1);

  return {
    isEnabled: Boolean(plan),
    basis: 'amount',
    amountText: formatInitialAmountText(plan?.amountMinor ?? 0, currency, locale),
    countText: '',
    cadence: plan?.cadence ?? 'monthly',
    firstDueDate: plan?.firstDueDate ?? defaultDueDate,
  };
}

/** Returns null unless `text` is an integer from 1 to `MAX_INSTALLMENT_COUNT`. */
export function parseInstallmentCount(text: string): number | null {
  const digits = normalizeDigits(text).trim();
  const count = /^\d+$/.test(digits) ? Number(digits) : 0;
  return count >= 1 && count <= MAX_INSTALLMENT_COUNT ? count : null;
}

/** Returns the plan that covers `plannedMinor`, or null if it is disabled or incomplete. */
export function readInstallmentPlan(
  { isEnabled, basis, amountText, countText, cadence, firstDueDate }: PlanFormValues,
  { plannedMinor, currency }: { plannedMinor: number; currency: Currency },
  locale: string,
): InstallmentPlan | null {
  if (!isEnabled || plannedMinor <= 0) {
    return null;
  }
  if (basis === 'count') {
    const count = parseInstallmentCount(countText);
    return count ? { amountMinor: Math.ceil(plannedMinor / count), cadence, firstDueDate } : null;
  }

  const amount = parseAmount(amountText, currency, locale);
  return amount.ok ? { amountMinor: amount.amountMinor, cadence, firstDueDate } : null;
}

/**
 * Returns the `firstDueDate` for edited terms of `debt`'s plan. New terms cover only what is
 * outstanding, so they start at the next uncovered installment. Any other selected date is kept.
 */
export function getReplacementFirstDate(
  { basis, amountText, cadence, firstDueDate }: PlanFormValues,
  debt: Debt,
  locale: string,
): CalendarDate {
  const plan = debt.installmentPlan;
  const nextDueDate = getNextDueDate(debt);
  if (!plan || ![plan.firstDueDate, nextDueDate].includes(firstDueDate)) {
    return firstDueDate;
  }

  const amount = parseAmount(amountText, debt.currency, locale);
  const hasSameAmount = basis === 'amount' && amount.ok && amount.amountMinor === plan.amountMinor;
  return hasSameAmount && cadence === plan.cadence ? plan.firstDueDate : nextDueDate;
}
