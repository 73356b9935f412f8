import {
  type CalendarDate,
  type Currency,
  type Debt,
  formatDecimalAmount,
  getAmountDueMinor,
  getLocalDate,
  isUnpaidStatus,
  type TimeZone,
} from '@dueleaf/domain';

import type { ExportedPayment } from '../debts/repositories/paymentRepository';

/** The type of a column's cells in the workbook. */
export type CellType = 'text' | 'amount' | 'date';

export interface ExportContext {
  today: CalendarDate;
  timeZone: TimeZone;
}

/** `getValue` returns the text of the CSV field. Clients rely on the order: append new columns. */
export type ExportColumn<Item> = [
  header: string,
  type: CellType,
  getValue: (item: Item, context: ExportContext) => string | null,
];

function formatOptionalAmount(
  amountMinor: number | null | undefined,
  currency: Currency | null,
): string | null {
  return amountMinor && currency ? formatDecimalAmount(amountMinor, currency) : null;
}

function formatOutstandingAmount({ status, outstandingMinor, currency }: Debt): string {
  return formatDecimalAmount(status === 'cancelled' ? 0 : outstandingMinor, currency);
}

function formatAmountDue(debt: Debt, { today }: ExportContext): string {
  const amountDueMinor = isUnpaidStatus(debt.status) ? getAmountDueMinor(debt, today) : 0;
  return formatDecimalAmount(amountDueMinor, debt.currency);
}

function formatInstallmentAmount({ installmentPlan, currency }: Debt): string | null {
  return formatOptionalAmount(installmentPlan?.amountMinor, currency);
}

function formatReceivedAmount(payment: ExportedPayment): string | null {
  return formatOptionalAmount(payment.receivedAmountMinor, payment.receivedCurrency);
}

function getAcknowledgedDate({ acknowledgedAt }: Debt, { timeZone }: ExportContext): string | null {
  return acknowledgedAt && getLocalDate(acknowledgedAt, timeZone);
}

export const DEBT_COLUMNS: ExportColumn<Debt>[] = [
  ['debtor', 'text', (debt) => debt.debtorName],
  ['title', 'text', (debt) => debt.title],
  ['amount', 'amount', (debt) => formatDecimalAmount(debt.amountMinor, debt.currency)],
  ['outstanding', 'amount', formatOutstandingAmount],
  ['currency', 'text', (debt) => debt.currency],
  ['status', 'text', (debt) => debt.status],
  ['loan_date', 'date', (debt) => debt.loanDate],
  ['start_date', 'date', (debt) => debt.startDate],
  ['due_date', 'date', (debt) => debt.dueDate],
  ['recurrence', 'text', (debt) => debt.recurrence],
  ['notes', 'text', (debt) => debt.notes],
  ['debt_id', 'text', (debt) => debt.id],
  ['installment_amount', 'amount', formatInstallmentAmount],
  ['installment_cadence', 'text', (debt) => debt.installmentPlan?.cadence ?? null],
  ['installment_first_due_date', 'date', (debt) => debt.installmentPlan?.firstDueDate ?? null],
  ['amount_due', 'amount', formatAmountDue],
  ['reminder_tone', 'text', (debt) => debt.reminderTone],
  ['reminder_message', 'text', (debt) => debt.reminderMessage],
  ['acknowledged_date', 'date', getAcknowledgedDate],
  ['group', 'text', (debt) => debt.groupTitle],
];

export const PAYMENT_COLUMNS: ExportColumn<ExportedPayment>[] = [
  ['debtor', 'text', (payment) => payment.debtorName],
  ['title', 'text', (payment) => payment.debtTitle],
  ['amount', 'amount', (payment) => formatDecimalAmount(payment.amountMinor, payment.currency)],
  ['currency', 'text', (payment) => payment.currency],
  ['paid_date', 'date', (payment) => payment.paidDate],
  ['note', 'text', (payment) => payment.note],
  ['debt_id', 'text', (payment) => payment.debtId],
  ['kind', 'text', (payment) => payment.kind],
  ['received_amount', 'amount', formatReceivedAmount],
  ['received_currency', 'text', (payment) => payment.receivedCurrency],
  ['lump_sum_id', 'text', (payment) => payment.lumpSumId],
];
