import { listLeadingRows } from './findTable';
import { normalizeHeader } from './headers';
import { DEBT_SHEET_NAME } from '../../exports/workbookSheets';
import type { Cell, Sheet } from '../files/sheet';

/** The apostrophe that the CSV export writes before text that would start a formula. */
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@＝＋－＠])/;

function hasHeaders(sheet: Sheet, expectedHeaders: string[]): boolean {
  return listLeadingRows(sheet).some(({ cells }) => {
    const headers = cells.map(normalizeHeader);
    return expectedHeaders.every((header) => headers.includes(header));
  });
}

export function isDebtExport(sheet: Sheet): boolean {
  return hasHeaders(sheet, ['debtor', 'outstanding', 'debt id']);
}

export function isPaymentExport(sheet: Sheet): boolean {
  return hasHeaders(sheet, ['debtor', 'paid date', 'debt id']);
}

export function isSpliitExport(sheet: Sheet): boolean {
  return hasHeaders(sheet, ['split mode']);
}

function unescapeCell(cell: Cell): Cell {
  return typeof cell === 'string' ? cell.replace(FORMULA_ESCAPE_PATTERN, '') : cell;
}

/** The exported workbook has no escapes, unlike a CSV export that was saved as a workbook. */
export function removeFormulaEscapes(debtExport: Sheet): Sheet {
  if (debtExport.name === DEBT_SHEET_NAME) {
    return debtExport;
  }
  const rows = debtExport.rows.map((row) => ({ ...row, cells: row.cells.map(unescapeCell) }));
  return { ...debtExport, rows };
}
