import { type DecimalSeparator, singleLineTextSchema } from '@dueleaf/domain';

import { type Cell, formatSample, isFilledCell, type Sheet, type SheetRow } from '../files/sheet';
import { listLeadingRows } from '../table/findTable';
import { getCellDecimalSeparator, splitAmountCell } from '../values/amounts';
import { parseDate } from '../values/dates';

export interface SplitwiseRow {
  rowNumber: number;
  description: Cell;
  currencyCode: string;
  isTotal: boolean;
  /** For each member, what they paid minus their share. */
  memberCells: Cell[];
}

export interface SplitwiseExport {
  /** The header, and any note above it. */
  leadingRowNumbers: number[];
  /** Distinct, in column order. */
  memberNames: string[];
  rows: SplitwiseRow[];
}

/** Date, description, category, cost and currency precede the members' columns. */
const FIXED_COLUMN_COUNT = 5;

/** Below every minor unit, and above the floating-point error of a sum. */
const ZERO_TOLERANCE = 0.0005;

/** Returns signed major units, which can be fractional in any currency, or NaN. Blank is 0. */
export function parseMemberCell(cell: Cell, fileSeparator?: DecimalSeparator): number {
  const parts = splitAmountCell(isFilledCell(cell) ? cell : 0);
  if (!parts) {
    // A spreadsheet can save a number with an exponent.
    return /^-?\d(\.\d+)?e[+-]\d\d?$/i.test(String(cell)) ? Number(cell) : NaN;
  }
  const decimalText = parts.numberText
    .split(getCellDecimalSeparator(cell, fileSeparator))
    .map((digits) => digits.replace(/[.,'’ ]/g, ''))
    .join('.');
  return Number(decimalText) * (parts.isNegative ? -1 : 1);
}

export function hasZeroSum(amounts: number[]): boolean {
  return Math.abs(amounts.reduce((sum, amount) => sum + amount, 0)) < ZERO_TOLERANCE;
}

function hasExpenseShape({ cells: [date = '', , , , currency] }: SheetRow): boolean {
  return /^[a-z]{3}$/i.test(String(currency)) && parseDate(date) !== null;
}

function isBalancedExpense(row: SheetRow): boolean {
  const amounts = row.cells.slice(FIXED_COLUMN_COUNT).map((cell) => parseMemberCell(cell));
  return amounts.some((amount) => amount < 0) && hasZeroSum(amounts.filter(Number.isFinite));
}

/** Removes a suffix such as "(removed)", and numbers the members who share a name. */
function listMemberNames(header: SheetRow): string[] {
  const names = header.cells
    .slice(FIXED_COLUMN_COUNT, header.cells.findLastIndex(isFilledCell) + 1)
    .map((cell) => singleLineTextSchema.parse(formatSample(cell)).replace(/ [([][^([]*[)\]]$/, ''));

  return names.map((name, index) => {
    const earlierCount = names.slice(0, index).filter((other) => other === name).length;
    return earlierCount > 0 ? `${name} (${earlierCount + 1})` : name;
  });
}

function buildRow({ rowNumber, cells }: SheetRow, memberNames: string[]): SplitwiseRow {
  const [, description = '', category = '', cost = '', currency = ''] = cells;
  return {
    rowNumber,
    description,
    currencyCode: String(currency).toUpperCase(),
    isTotal: !isFilledCell(category) && !isFilledCell(cost),
    memberCells: memberNames.map((_, index) => cells[FIXED_COLUMN_COUNT + index] ?? ''),
  };
}

/** Recognizes the export by the shape of its rows, because its header is translated. */
export function findSplitwiseExport(sheet: Sheet): SplitwiseExport | undefined {
  const leadingRows = listLeadingRows(sheet);
  const dataIndex = leadingRows.findIndex(hasExpenseShape);
  const header = leadingRows[dataIndex - 1];
  if (!header || !leadingRows.filter(hasExpenseShape).some(isBalancedExpense)) {
    return undefined;
  }

  const memberNames = listMemberNames(header);
  return {
    leadingRowNumbers: sheet.rows.slice(0, dataIndex).map(({ rowNumber }) => rowNumber),
    memberNames,
    rows: sheet.rows.slice(dataIndex).map((row) => buildRow(row, memberNames)),
  };
}
