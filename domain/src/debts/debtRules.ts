import type { Debt, DebtFields } from './debtSchemas';
import { type CalendarDate, calendarDateSchema } from '../dates/calendarDate';
import { type InstallmentPlan, MAX_INSTALLMENT_COUNT } from '../installments/installmentPlanSchema';
import { countInstallments, getLastInstallmentDate } from '../installments/installments';
import { sumAmounts } from '../money/balances';
import { getMaxAmountMinor } from '../money/currencies';
import { sortPaymentsByDate } from '../payments/groupPayments';
import type { Payment } from '../payments/paymentSchemas';
import { type ChannelAddresses, getChannelAddress } from '../reminders/reminderSettings';
import { listChangedFields } from '../rules/recordFields';

export const DEBT_VIOLATION_CODES = [
  'amount_too_large',
  'amount_below_payments',
  'currency_locked',
  'debtor_locked',
  'start_date_locked',
  'loan_date_in_future',
  'loan_date_after_payment',
  'start_date_in_past',
  'due_date_too_early',
  'debtor_email_missing',
  'debtor_phone_missing',
  'too_many_installments',
  'installments_with_recurrence',
] as const;

export interface DebtViolation {
  code: (typeof DEBT_VIOLATION_CODES)[number] | 'invalid_input';
  field: keyof DebtFields;
  message: string;
}

export interface DebtRuleContext {
  debtor: ChannelAddresses;
  /** The lender's local date when Save was pressed. */
  submittedDate: CalendarDate;
  /** The stored state of an edited debt. Its start date stays valid after it has passed. */
  previous?: DebtFields & Partial<Pick<Debt, 'paidBeforePlanMinor'>>;
  /** The payments of an edited debt. */
  payments?: readonly Payment[];
}

export type CheckedFields = Pick<
  DebtFields,
  'amountMinor' | 'currency' | 'startDate' | 'dueDate' | 'channels'
> &
  Partial<DebtFields>;

/** Each item is a violation, or a falsy value if its rule holds. */
function listViolations(
  ...items: (DebtViolation | false | '' | null | undefined)[]
): DebtViolation[] {
  return items.flatMap((item) => (item ? [item] : []));
}

function findAmountViolations({ amountMinor, currency }: CheckedFields): DebtViolation[] {
  const maxAmountMinor = getMaxAmountMinor(currency);
  return listViolations(
    amountMinor > maxAmountMinor && {
      code: 'amount_too_large',
      field: 'amountMinor',
      message: `amountMinor ${amountMinor} exceeds the ${currency} maximum of ${maxAmountMinor}`,
    },
  );
}

/** A payment fixes the debt's debtor and currency, and that it has started. */
function findPaymentViolations(
  debt: CheckedFields,
  { previous, payments = [], submittedDate }: DebtRuleContext,
): DebtViolation[] {
  const { debtorId, amountMinor, currency, loanDate = null, startDate } = debt;
  const [firstPayment] = sortPaymentsByDate(payments);
  if (!previous || !firstPayment) {
    return [];
  }

  const paidMinor = sumAmounts(payments);
  return listViolations(
    debtorId !== previous.debtorId && {
      code: 'debtor_locked',
      field: 'debtorId',
      message: `debtorId must stay ${previous.debtorId}, because the debt has payments`,
    },
    currency !== previous.currency && {
      code: 'currency_locked',
      field: 'currency',
      message: `currency ${currency} differs from the payments' currency ${previous.currency}`,
    },
    currency === previous.currency &&
      amountMinor <= paidMinor && {
        code: 'amount_below_payments',
        field: 'amountMinor',
        message: `amountMinor ${amountMinor} does not exceed the payments' sum of ${paidMinor}`,
      },
    startDate !== previous.startDate &&
      startDate > submittedDate && {
        code: 'start_date_locked',
        field: 'startDate',
        message: `startDate ${startDate} is in the future, but the debt has payments`,
      },
    loanDate !== previous.loanDate &&
      (loanDate ?? startDate) > firstPayment.paidDate && {
        code: 'loan_date_after_payment',
        field: 'loanDate',
        message: `The loan's date ${loanDate ?? startDate} is after the first payment's paidDate ${firstPayment.paidDate}`,
      },
  );
}

function findDateViolations(
  debt: CheckedFields,
  { submittedDate, previous }: DebtRuleContext,
): DebtViolation[] {
  const { loanDate, startDate, installmentPlan } = debt;
  const dueDate = installmentPlan?.firstDueDate ?? debt.dueDate;
  const minDueDate = loanDate ?? startDate;

  return listViolations(
    loanDate &&
      loanDate > submittedDate && {
        code: 'loan_date_in_future',
        field: 'loanDate',
        message: `loanDate ${loanDate} is after the local date ${submittedDate}`,
      },
    startDate < submittedDate &&
      startDate !== previous?.startDate && {
        code: 'start_date_in_past',
        field: 'startDate',
        message: `startDate ${startDate} is before the local date ${submittedDate}`,
      },
    dueDate < minDueDate && {
      code: 'due_date_too_early',
      field: installmentPlan ? 'installmentPlan' : 'dueDate',
      message: `${installmentPlan ? 'firstDueDate' : 'dueDate'} ${dueDate} is before ${loanDate ? 'loanDate' : 'startDate'} ${minDueDate}`,
    },
  );
}

/** `plannedMinor` is the sum of the installments. */
export function findPlanLengthViolations(
  plan: InstallmentPlan | null,
  plannedMinor: number,
): DebtViolation[] {
  if (!plan) {
    return [];
  }

  const installmentCount = countInstallments(plan, plannedMinor);
  const isTooLong =
    installmentCount > MAX_INSTALLMENT_COUNT ||
    !calendarDateSchema.safeParse(getLastInstallmentDate(plan, plannedMinor)).success;
  return listViolations(
    isTooLong && {
      code: 'too_many_installments',
      field: 'installmentPlan',
      message: `installmentPlan has ${installmentCount} installments, expected at most ${MAX_INSTALLMENT_COUNT} that end by 2199`,
    },
  );
}

function findPlanViolations(
  debt: CheckedFields,
  { previous, payments = [] }: DebtRuleContext,
): DebtViolation[] {
  const { amountMinor, installmentPlan = null, recurrence = 'none' } = debt;
  const isPlanUnchanged = previous && listChangedFields(previous, { installmentPlan }).length === 0;
  const paidBeforePlanMinor = isPlanUnchanged
    ? (previous.paidBeforePlanMinor ?? 0)
    : sumAmounts(payments);

  return listViolations(
    installmentPlan &&
      recurrence !== 'none' && {
        code: 'installments_with_recurrence',
        field: 'installmentPlan',
        message: `installmentPlan must be null while recurrence is ${recurrence}`,
      },
    ...findPlanLengthViolations(installmentPlan, amountMinor - paidBeforePlanMinor),
  );
}

function findChannelViolations(
  { channels, remindersPaused }: CheckedFields,
  { debtor }: DebtRuleContext,
): DebtViolation[] {
  if (channels.length === 0 && !remindersPaused) {
    const message = 'channels must not be empty unless remindersPaused is true';
    return [{ code: 'invalid_input', field: 'channels', message }];
  }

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
    ...findAmountViolations(debt),
    ...findPaymentViolations(debt, context),
    ...findDateViolations(debt, context),
    ...findPlanViolations(debt, context),
    ...findChannelViolations(debt, context),
  ];
}
