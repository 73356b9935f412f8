import {
  type CalendarDate,
  debtorFieldsSchema,
  emailSchema,
  type ImportRow,
  type ImportWarning,
  type ImportWarningCode,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  multilineTextSchema,
  normalizePhoneNumber,
  singleLineTextSchema,
} from '@dueleaf/domain';

import { isCancelledRecord, isPaidRecord } from './closedRows';
import { readAmountMinor, roundNumberCell } from './readAmount';
import { readCurrency } from './readCurrency';
import type { TableRecord } from './tableRecords';
import { type Cell, isFilledCell, truncateToLength } from '../files/sheet';
import type { ImportContext } from '../importContext';
import { buildRowReport, RowError } from '../rowReports';
import { parseDate } from '../values/dates';

function checkRecord(record: TableRecord): void {
  // An unquoted separator, as in `Ana,12,50`, shifts the cells after it.
  if (record.excessCells.length > 0) {
    throw new RowError('too_many_cells', record.excessCells[0]);
  }
  if (isCancelledRecord(record)) {
    throw new RowError('cancelled');
  }
  if (isPaidRecord(record)) {
    throw new RowError('already_paid');
  }
}

function readDebtorName({ firstName, debtorName }: TableRecord): string {
  const name = singleLineTextSchema.parse(`${firstName} ${debtorName}`);
  if (!debtorFieldsSchema.shape.name.safeParse(name).success) {
    throw new RowError(name ? 'name_too_long' : 'name_missing', name);
  }
  return name;
}

function readDate(cell: Cell, { answers }: ImportContext): CalendarDate | null {
  if (!isFilledCell(cell)) {
    return null;
  }
  const date = parseDate(cell, answers.dateOrder);
  if (!date) {
    throw new RowError('invalid_date', cell);
  }
  return date;
}

/** In either column, a date up to today is the `loanDate`, and a later one is the `startDate`. */
function readDates(
  record: TableRecord,
  context: ImportContext,
): Pick<ImportRow, 'loanDate' | 'startDate' | 'dueDate'> {
  const dates = [record.loanDate, record.startDate].flatMap(
    (cell) => readDate(cell, context) ?? [],
  );
  const loanDate = dates.find((date) => date <= context.today) ?? null;
  const startDate = dates.findLast((date) => date > context.today) ?? null;

  const dueDate = readDate(record.dueDate, context);
  const minDueDate = loanDate ?? startDate;
  if (dueDate && minDueDate && dueDate < minDueDate) {
    throw new RowError('due_date_too_early', record.dueDate);
  }
  return { loanDate, startDate, dueDate };
}

function parseEmail(cell: Cell): string | null {
  return isFilledCell(cell) ? (emailSchema.safeParse(String(cell)).data ?? null) : null;
}

function parsePhone(cell: Cell, regionCode: string | null): string | null {
  return isFilledCell(cell) ? normalizePhoneNumber(String(cell), regionCode) : null;
}

/** Throws a `RowError` if the row cannot be imported. */
export function readRecord(
  record: TableRecord,
  context: ImportContext,
): { row: ImportRow; warnings: ImportWarning[] } {
  checkRecord(record);

  const debtorName = readDebtorName(record);
  const currency = readCurrency(record, context);
  const title = singleLineTextSchema.parse(String(record.title));
  const notes = multilineTextSchema.parse(String(record.notes));
  const row = {
    rowNumber: record.rowNumber,
    debtorName,
    email: parseEmail(record.email),
    phone: parsePhone(record.phone, context.regionCode),
    title: truncateToLength(title, MAX_TITLE_LENGTH).trimEnd() || null,
    amountMinor: readAmountMinor(record, currency, context.answers.decimalSeparator),
    currency,
    ...readDates(record, context),
    notes: truncateToLength(notes, MAX_NOTES_LENGTH) || null,
  };

  const amountCell = record[record.amountField];
  const checks: [code: ImportWarningCode, cell: Cell, isChanged: boolean][] = [
    ['invalid_email', record.email, row.email === null],
    ['invalid_phone', record.phone, row.phone === null],
    ['title_truncated', title, title.length > MAX_TITLE_LENGTH],
    ['notes_truncated', notes, notes.length > MAX_NOTES_LENGTH],
    ['amount_rounded', amountCell, roundNumberCell(amountCell, currency) !== amountCell],
  ];
  const warnings = checks
    .filter(([, cell, isChanged]) => isFilledCell(cell) && isChanged)
    .map(([code, cell]) => buildRowReport(record.rowNumber, code, cell));
  return { row, warnings };
}
