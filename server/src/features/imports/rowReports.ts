import type { ImportProblemCode, ImportWarningCode } from '@dueleaf/domain';

import { type Cell, formatSample } from './files/sheet';

type ReportCode = ImportProblemCode | ImportWarningCode;

const MESSAGES: Record<ReportCode, string> = {
  already_paid: 'The row is marked as paid',
  cancelled: 'The row is marked as cancelled',
  too_many_cells: 'The row has more cells than the header',
  name_missing: 'debtorName is blank',
  name_too_long: 'debtorName exceeds the maximum length',
  amount_missing: 'amount is blank',
  amount_not_positive: 'amount is zero or negative',
  amount_too_large: "amount exceeds the currency's maximum",
  too_many_decimals: 'amount has more decimals than its currency',
  invalid_amount: 'amount is not a number',
  unknown_currency: 'currency is not a known code or symbol',
  ambiguous_currency: 'currency symbol denotes several currencies',
  currency_mismatch: 'The row names different currencies',
  invalid_date: 'date is not a calendar date with a day, a month and a year',
  due_date_too_early: 'dueDate is before loanDate or startDate',
  unbalanced_expense: "The members' cells do not sum to zero",
  member_owes_nothing: 'The member owes the lender nothing in this currency',
  invalid_email: 'email is not a valid address and is omitted',
  invalid_phone: 'phone is invalid or lacks a calling code, and is omitted',
  title_truncated: 'title exceeds the maximum length and is truncated',
  notes_truncated: 'notes exceeds the maximum length and is truncated',
  amount_rounded: "amount is rounded to the currency's minor unit",
  total_mismatch: 'The total row differs from the sum of the expenses, which is used instead',
};

/** Thrown while a row is read, to exclude that row from the import. */
export class RowError extends Error {
  readonly code: ImportProblemCode;
  readonly cell: Cell;

  constructor(code: ImportProblemCode, cell: Cell = '') {
    super(MESSAGES[code]);
    this.code = code;
    this.cell = cell;
  }
}

/** Builds a problem or a warning about `cell`. */
export function buildRowReport<Code extends ReportCode>(
  rowNumber: number,
  code: Code,
  cell: Cell,
): { rowNumber: number; code: Code; message: string; value: string } {
  const value = formatSample(cell);
  const message = value ? `${MESSAGES[code]}: "${value}"` : MESSAGES[code];
  return { rowNumber, code, message, value };
}
