import { matchHeader } from './headers';
import { getValueKind } from './valueKinds';
import { isFilledCell, type Sheet, type SheetRow } from '../files/sheet';

export interface Table {
  header: SheetRow | undefined;
  /** The rows below the title rows and the header. They can include total rows. */
  dataRows: SheetRow[];
}

/** A name and an amount. */
const MIN_COLUMN_COUNT = 2;
const MAX_TITLE_ROW_COUNT = 20;

function countFilledCells({ cells }: SheetRow): number {
  return cells.filter(isFilledCell).length;
}

function countKnownHeaders({ cells }: SheetRow): number {
  return new Set(cells.flatMap((cell) => matchHeader(cell)?.field ?? [])).size;
}

export function isDataRow(row: SheetRow): boolean {
  return (
    countFilledCells(row) >= MIN_COLUMN_COUNT &&
    row.cells.some((cell) => getValueKind(cell) === 'amount')
  );
}

export function listLeadingRows({ rows }: Sheet): SheetRow[] {
  return rows.slice(0, MAX_TITLE_ROW_COUNT + 1);
}

function findKnownHeader(rows: SheetRow[]): SheetRow | undefined {
  const counts = rows.map((row) => (isDataRow(row) ? 0 : countKnownHeaders(row)));
  const maxCount = Math.max(...counts);
  return maxCount >= MIN_COLUMN_COUNT ? rows[counts.indexOf(maxCount)] : undefined;
}

/** A header with unknown names is a full row of text directly above the first amount. */
function findUnknownHeader(rows: SheetRow[]): SheetRow | undefined {
  const dataIndex = rows.findIndex(isDataRow);
  const [candidate, firstDataRow] = [rows[dataIndex - 1], rows[dataIndex]];
  const isHeader =
    candidate &&
    firstDataRow &&
    countFilledCells(candidate) >= countFilledCells(firstDataRow) &&
    candidate.cells.every((cell) => ['text', 'currency'].includes(getValueKind(cell)));
  return isHeader ? candidate : undefined;
}

export function findTable(sheet: Sheet): Table {
  const leadingRows = listLeadingRows(sheet);
  const header = findKnownHeader(leadingRows) ?? findUnknownHeader(leadingRows);
  return { header, dataRows: sheet.rows.slice(header ? sheet.rows.indexOf(header) + 1 : 0) };
}
