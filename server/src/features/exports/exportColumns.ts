import { type Debt, formatDecimalAmount } from '@dueleaf/domain';

import type { CsvColumns } from './csvStream';
import type { ExportedPayment } from '../debts/repositories/paymentRepository';

export const DEBT_COLUMNS: CsvColumns<Debt> = {
  debtor: (debt) => debt.debtorName,
  title: (debt) => debt.title,
  amount: (debt) => formatDecimalAmount(debt.amountMinor, debt.currency),
  outstanding: (debt) =>
    formatDecimalAmount(debt.status === 'cancelled' ? 0 : debt.outstandingMinor, debt.currency),
  currency: (debt) => debt.currency,
  status: (debt) => debt.status,
  loan_date: (debt) => debt.loanDate,
  start_date: (debt) => debt.startDate,
  due_date: (debt) => debt.dueDate,
  recurrence: (debt) => debt.recurrence,
  notes: (debt) => debt.notes,
  debt_id: (debt) => debt.id,
};

export const PAYMENT_COLUMNS: CsvColumns<ExportedPayment> = {
  debtor: (payment) => payment.debtorName,
  title: (payment) => payment.debtTitle,
  amount: (payment) => formatDecimalAmount(payment.amountMinor, payment.currency),
  currency: (payment) => payment.currency,
  paid_date: (payment) => payment.paidDate,
  note: (payment) => payment.note,
  debt_id: (payment) => payment.debtId,
};
