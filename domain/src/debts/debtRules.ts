import type { DebtFields } from './debtSchemas';
import type { CalendarDate } from '../dates/calendarDate';
import { getMaxAmountMinor } from '../money/currencies';
import { type ChannelAddresses, getChannelAddress } from '../reminders/reminderSettings';

export const DEBT_VIOLATION_CODES = [
  'amount_too_large',
  'start_date_in_past',
  'due_date_too_early',
  'debtor_email_missing',
  'debtor_phone_missing',
] as const;

export interface DebtViolation {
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
}

/** Checks the rules that involve several fields or other records. */
export function findDebtViolations(
  debt: Pick<DebtFields, 'amountMinor' | 'currency' | 'startDate' | 'dueDate' | 'channels'>,
  { debtor, submittedDate, previousStartDate }: DebtRuleContext,
): DebtViolation[] {
  const violations: DebtViolation[] = [];

  const maxAmountMinor = getMaxAmountMinor(debt.currency);
  if (debt.amountMinor > maxAmountMinor) {
    violations.push({
      code: 'amount_too_large',
      field: 'amountMinor',
      message: `amountMinor ${debt.amountMinor} exceeds the ${debt.currency} maximum of ${maxAmountMinor}`,
    });
  }

  if (debt.startDate < submittedDate && debt.startDate !== previousStartDate) {
    violations.push({
      code: 'start_date_in_past',
      field: 'startDate',
      message: `startDate ${debt.startDate} is before the local date ${submittedDate}`,
    });
  }

  if (debt.dueDate < debt.startDate) {
    violations.push({
      code: 'due_date_too_early',
      field: 'dueDate',
      message: `dueDate ${debt.dueDate} is before startDate ${debt.startDate}`,
    });
  }

  for (const channel of debt.channels) {
    if (getChannelAddress(debtor, channel) === null) {
      violations.push({
        code: channel === 'email' ? 'debtor_email_missing' : 'debtor_phone_missing',
        field: 'channels',
        message: `channels includes ${channel}, but the debtor has no address for it`,
      });
    }
  }

  return violations;
}
