import type { CalendarDate, ColumnFields, ImportField } from '@dueleaf/domain';

import { isClosedStatusText } from './closedRows';
import type { Table } from './findTable';
import { listMentionedFields, matchHeader, normalizeHeader } from './headers';
import { findColumnKind, type ValueKind } from './valueKinds';
import { type Cell, listFilledCells } from '../files/sheet';
import { parseDate } from '../values/dates';

export interface Column {
  header: Cell;
  /** The first cells that are not blank. */
  samples: Cell[];
  kind: ValueKind | undefined;
}

type Assignments = Map<ImportField, Column>;

const SAMPLE_COUNT = 30;

/** In an edited Splitwise export, this column's values would be taken for names. */
const CATEGORY_HEADER_PATTERN = /^[ck]ategor/;

/** The kind of values with which a word of an unknown header is accepted as the column's field. */
const KINDS_BY_FIELD: [ImportField, ValueKind][] = [
  ['email', 'email'],
  ['phone', 'phone'],
  ['phone', 'amount'],
  ['dueDate', 'date'],
  ['paid', 'amount'],
  ['outstanding', 'amount'],
  ['amount', 'amount'],
  ['status', 'text'],
  ['notes', 'text'],
  ['title', 'text'],
  ['debtorName', 'text'],
];

export function listColumns({ header, dataRows }: Table): Column[] {
  const columnCount =
    header?.cells.length ?? Math.max(...dataRows.map(({ cells }) => cells.length));
  return Array.from({ length: columnCount }, (_, index) => {
    const samples = listFilledCells(dataRows, index).slice(0, SAMPLE_COUNT);
    return { header: header?.cells[index] ?? '', samples, kind: findColumnKind(samples) };
  });
}

export function listMissingFields(fields: ColumnFields): ImportField[] {
  const hasName = fields.includes('debtorName') || fields.includes('firstName');
  const hasAmount = fields.includes('amount') || fields.includes('outstanding');
  return [...(hasName ? [] : ['debtorName' as const]), ...(hasAmount ? [] : ['amount' as const])];
}

function findField(assignments: Assignments, column: Column): ImportField | null {
  return [...assignments].find(([, assignedColumn]) => assignedColumn === column)?.[0] ?? null;
}

/** Has no effect if `field` or `column` is already assigned. */
function assignField(assignments: Assignments, field: ImportField, column?: Column): void {
  if (column && !assignments.has(field) && !findField(assignments, column)) {
    assignments.set(field, column);
  }
}

function assignByHeaders(assignments: Assignments, columns: Column[]): void {
  const matches = columns.flatMap((column) => {
    const match = matchHeader(column.header);
    return match ? [{ ...match, column }] : [];
  });
  for (const { field, column } of matches.sort((left, right) => left.rank - right.rank)) {
    // "Due" heads either dates or amounts.
    const isAmountDue = field === 'dueDate' && column.kind === 'amount';
    const hasAmountHeader = matches.some((match) =>
      ['amount', 'outstanding'].includes(match.field),
    );
    assignField(assignments, isAmountDue && !hasAmountHeader ? 'outstanding' : field, column);
  }

  // "Nombre" is the first name if "Apellidos" has been assigned to `debtorName`.
  if (normalizeHeader(assignments.get('debtorName')?.header ?? '').startsWith('apellido')) {
    const firstNameColumn = columns.find(({ header }) => normalizeHeader(header) === 'nombre');
    assignField(assignments, 'firstName', firstNameColumn);
  }
}

function assignByHeaderWords(assignments: Assignments, columns: Column[]): void {
  for (const [field, kind] of KINDS_BY_FIELD) {
    columns
      .filter(
        (column) => column.kind === kind && listMentionedFields(column.header).includes(field),
      )
      .forEach((column) => assignField(assignments, field, column));
  }
}

function isRowCounter({ samples }: Column): boolean {
  return samples.length > 1 && samples.every((cell, index) => String(cell) === String(index + 1));
}

function assignByValues(assignments: Assignments, columns: Column[], today: CalendarDate): void {
  const listUnassignedColumns = (kind: ValueKind): Column[] =>
    columns.filter((column) => column.kind === kind && !findField(assignments, column));
  const missingFields = listMissingFields([...assignments.keys()]);

  for (const field of ['email', 'currency'] as const) {
    assignField(assignments, field, listUnassignedColumns(field)[0]);
  }
  if (missingFields.includes('debtorName')) {
    assignField(assignments, 'debtorName', listUnassignedColumns('text')[0]);
  }
  const amountColumns = listUnassignedColumns('amount').filter((column) => !isRowCounter(column));
  if (missingFields.includes('amount') && amountColumns.length === 1) {
    assignField(assignments, 'amount', amountColumns[0]);
  }

  // If the headers name all required fields, an unknown one such as "Birthday" is not imported.
  if (missingFields.length === 0) {
    return;
  }
  const statusColumn = listUnassignedColumns('text').find(({ samples }) =>
    samples.some(isClosedStatusText),
  );
  assignField(assignments, 'status', statusColumn);
  assignField(assignments, 'phone', listUnassignedColumns('phone')[0]);
  assignField(assignments, 'title', listUnassignedColumns('text')[0]);
  assignField(assignments, 'notes', listUnassignedColumns('text')[0]);

  const [firstDateColumn, secondDateColumn] = listUnassignedColumns('date');
  const hasFutureDate = firstDateColumn?.samples.some((cell) => (parseDate(cell) ?? today) > today);
  assignField(
    assignments,
    hasFutureDate && !secondDateColumn ? 'dueDate' : 'loanDate',
    firstDateColumn,
  );
  assignField(assignments, 'dueDate', secondDateColumn);
}

/** Recognizes each column's field by its header, by a word of its header, or by its values. */
export function assignColumns(columns: Column[], today: CalendarDate): ColumnFields {
  const assignments: Assignments = new Map();
  assignByHeaders(assignments, columns);
  assignByHeaderWords(assignments, columns);
  assignByValues(
    assignments,
    columns.filter(({ header }) => !CATEGORY_HEADER_PATTERN.test(normalizeHeader(header))),
    today,
  );
  return columns.map((column) => findField(assignments, column));
}
