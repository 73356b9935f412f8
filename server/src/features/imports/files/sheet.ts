/** Trimmed text, or a workbook's number. A blank cell is '', and a date cell is `YYYY-MM-DD`. */
export type Cell = string | number;

export interface SheetRow {
  /** Starts at 1, and counts blank rows. */
  rowNumber: number;
  cells: Cell[];
}

export interface Sheet {
  /** Null for a text file. */
  name: string | null;
  /** Excludes blank rows. */
  rows: SheetRow[];
}

const MAX_SAMPLE_LENGTH = 80;

export function isFilledCell(cell: Cell): boolean {
  return cell !== '';
}

export function getCell({ cells }: SheetRow, columnIndex: number): Cell {
  return cells[columnIndex] ?? '';
}

export function listFilledCells(rows: SheetRow[], columnIndex: number): Cell[] {
  return rows.map((row) => getCell(row, columnIndex)).filter(isFilledCell);
}

/** Keeps at most `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function truncateToLength(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/\p{Surrogate}$/u, '');
}

export function formatSample(cell: Cell): string {
  return truncateToLength(String(cell), MAX_SAMPLE_LENGTH);
}
