import {
  type AmountErrorReason,
  type Currency,
  type DecimalSeparator,
  getMinorDigits,
  type ImportProblemCode,
  parseAmount,
} from '@dueleaf/domain';

import { hasPaidAmount } from './closedRows';
import type { TableRecord } from './tableRecords';
import { type Cell, isFilledCell } from '../files/sheet';
import { RowError } from '../rowReports';
import { getCellDecimalSeparator, splitAmountCell } from '../values/amounts';

const PROBLEM_CODES: Partial<Record<AmountErrorReason, ImportProblemCode>> = {
  too_many_decimals: 'too_many_decimals',
  too_large: 'amount_too_large',
};

/** Rounds a number cell, which can hold a formula's result, as a spreadsheet displays it. */
export function roundNumberCell(cell: Cell, currency: Currency): Cell {
  if (typeof cell === 'string') {
    return cell;
  }
  const scale = 10 ** getMinorDigits(currency);
  return Math.round(cell * scale * (1 + Number.EPSILON)) / scale;
}

/** Rewrites `1.250`, which `parseAmount` finds ambiguous, as `1.2500` or as `1250`. */
function disambiguateNumber(numberText: string, decimalSeparator: DecimalSeparator): string {
  const separator = /^\d+([.,])\d{3}$/u.exec(numberText)?.[1];
  if (!separator) {
    return numberText;
  }
  return separator === decimalSeparator ? `${numberText}0` : numberText.replace(separator, '');
}

/** Returns 0 for zero, and throws for a negative amount. */
function parseAmountCell(cell: Cell, currency: Currency, fileSeparator?: DecimalSeparator): number {
  const parts = splitAmountCell(roundNumberCell(cell, currency));
  if (!parts || parts.isNegative) {
    throw new RowError(parts ? 'amount_not_positive' : 'invalid_amount', cell);
  }

  const text = disambiguateNumber(parts.numberText, getCellDecimalSeparator(cell, fileSeparator));
  const result = parseAmount(text, currency, 'en');
  if (result.ok) {
    return result.amountMinor;
  }
  if (result.reason === 'not_positive') {
    return 0;
  }
  throw new RowError(PROBLEM_CODES[result.reason] ?? 'invalid_amount', cell);
}

/** Returns what is still owed. */
export function readAmountMinor(
  record: TableRecord,
  currency: Currency,
  fileSeparator?: DecimalSeparator,
): number {
  const cell = record[record.amountField];
  if (!isFilledCell(cell)) {
    throw new RowError('amount_missing');
  }
  const amountMinor = parseAmountCell(cell, currency, fileSeparator);
  if (amountMinor === 0) {
    throw new RowError('amount_not_positive', cell);
  }
  if (record.amountField === 'outstanding' || !hasPaidAmount(record)) {
    return amountMinor;
  }

  const paidMinor = parseAmountCell(record.paid, currency, fileSeparator);
  if (paidMinor >= amountMinor) {
    throw new RowError('already_paid');
  }
  return amountMinor - paidMinor;
}
