import type { DebtFields } from './debtSchemas';
import type { CalendarDate } from '../dates/calendarDate';
import type { Balance } from '../money/balances';
import { getMaxAmountMinor } from '../money/currencies';
import { type ChannelAddresses, getChannelAddress } from '../reminders/reminderSettings';

export const DEBT_VIOLATION_CODES = [
  'amount_too_large',
  'amount_below_payments',
  'currency_locked',
  'loan_date_in_future',
  'start_date_in_past',
  'due_date_too_early',
  'debtor_email_missing',
  'debtor_phone_missing',
] as const;

interface DebtViolation {
  code: (typeof DEBT_VIOLATION_CODES)[number];
  field: keyof DebtFields;
  message: string;
}

export interface DebtRuleContext {
  debtor: ChannelAddresses;
  /** The lender's local date when Save was pressed. */
  submittedDate: CalendarDate;
  /** The stored start date of an edited debt, which stays valid after it has passed. */
  previousStartDate?: CalendarDate;
  /** The sum of an edited debt's payments, in its stored currency. */
  paid?: Balance;
}

type CheckedFields = Pick<
  DebtFields,
  'amountMinor' | 'currency' | 'startDate' | 'dueDate' | 'channels'
> &
  Partial<Pick<DebtFields, 'loanDate'>>;

function findAmountViolations(
  { amountMinor, currency }: CheckedFields,
  { paid }: DebtRuleContext,
): DebtViolation[] {
  const violations: DebtViolation[] = [];

  const maxAmountMinor = getMaxAmountMinor(currency);
  if (amountMinor > maxAmountMinor) {
    violations.push({
      code: 'amount_too_large',
      field: 'amountMinor',
      message: `amountMinor ${amountMinor} exceeds the ${currency} maximum of ${maxAmountMinor}`,
    });
  }

  if (paid && paid.amountMinor > 0 && currency !== paid.currency) {
    violations.push({
      code: 'currency_locked',
      field: 'currency',
      message: `currency ${currency} differs from the payments' currency ${paid.currency}`,
    });
  } else if (paid && amountMinor <= paid.amountMinor) {
    violations.push({
      code: 'amount_below_payments',
      field: 'amountMinor',
      message: `amountMinor ${amountMinor} does not exceed the payments' sum of ${paid.amountMinor}`,
    });
  }
  return violations;
}

function findDateViolations(
  { loanDate, startDate, dueDate }: CheckedFields,
  { submittedDate, previousStartDate }: DebtRuleContext,
): DebtViolation[] {
  const violations: DebtViolation[] = [];

  if (loanDate && loanDate > submittedDate) {
    violations.push({
      code: 'loan_date_in_future',
      field: 'loanDate',
      message: `loanDate ${loanDate} is after the local date ${submittedDate}`,
    });
  }

  if (startDate < submittedDate && startDate !== previousStartDate) {
    violations.push({
      code: 'start_date_in_past',
      field: 'startDate',
      message: `startDate ${startDate} is before the local date ${submittedDate}`,
    });
  }

  const minDueDate = loanDate ?? startDate;
  if (dueDate < minDueDate) {
    violations.push({
      code: 'due_date_too_early',
      field: 'dueDate',
      message: `dueDate ${dueDate} is before ${loanDate ? 'loanDate' : 'startDate'} ${minDueDate}`,
    });
  }
  return violations;
}

function findChannelViolations(
  { channels }: CheckedFields,
  { debtor }: DebtRuleContext,
): DebtViolation[] {
  return channels
    .filter((channel) => getChannelAddress(debtor, channel) === null)
    .map((channel) => ({
      code: channel === 'email' ? 'debtor_email_missing' : 'debtor_phone_missing',
      field: 'channels',
      message: `channels includes ${channel}, but the debtor has no address for it`,
    }));
}

/** Checks the rules that involve several fields or other records. */
export function findDebtViolations(debt: CheckedFields, context: DebtRuleContext): DebtViolation[] {
  return [
    ...findAmountViolations(debt, context),
    ...findDateViolations(debt, context),
    ...findChannelViolations(debt, context),
  ];
}
