import { type ColumnFields, IMPORT_FIELDS, type ImportField } from '@dueleaf/domain';

import type { Table } from './findTable';
import { findHeaderMarker } from './headers';
import { omitTotalRows } from './omitTotalRows';
import { type Cell, isFilledCell, type SheetRow } from '../files/sheet';
import { splitAmountCell } from '../values/amounts';

/** A data row with its cells by field. A field without a column has a blank cell. */
export interface TableRecord extends Record<ImportField, Cell> {
  rowNumber: number;
  /** The field that holds the row's amount. */
  amountField: 'amount' | 'outstanding';
  /** From the currency column, the amount and the amount's header. */
  currencyMarkers: string[];
  /** The filled cells after the header's last column. */
  excessCells: Cell[];
}

/** What people type in a cell to say that it has no value. */
const PLACEHOLDER_PATTERN = /^([-–—?]+|#?n\/a)$/i;

const TEXT_FIELDS: ImportField[] = ['debtorName', 'title', 'notes'];

function getCellsByField(cells: Cell[], fields: ColumnFields): Record<ImportField, Cell> {
  const entries = IMPORT_FIELDS.map((field) => {
    const cell = cells[fields.indexOf(field)] ?? '';
    const isPlaceholder = !TEXT_FIELDS.includes(field) && PLACEHOLDER_PATTERN.test(String(cell));
    return [field, isPlaceholder ? '' : cell];
  });
  return Object.fromEntries(entries) as Record<ImportField, Cell>;
}

/** Omits total rows and repetitions of the header. */
export function listRecords({ header, dataRows }: Table, fields: ColumnFields): TableRecord[] {
  const headerText = header?.cells.join();
  const headers = getCellsByField(header?.cells ?? [], fields);
  const headerMarkers = {
    amount: findHeaderMarker(headers.amount),
    outstanding: findHeaderMarker(headers.outstanding) ?? findHeaderMarker(headers.amount),
  };

  function buildRecord({ rowNumber, cells }: SheetRow): TableRecord {
    const values = getCellsByField(cells, fields);
    const amountField = isFilledCell(values.outstanding) ? 'outstanding' : 'amount';
    const amountMarkers = [values.amount, values.paid, values.outstanding]
      .filter(isFilledCell)
      .flatMap((cell) => splitAmountCell(cell)?.markers ?? []);
    const markers = [String(values.currency), ...amountMarkers, headerMarkers[amountField] ?? ''];

    return {
      ...values,
      rowNumber,
      amountField,
      currencyMarkers: [...new Set(markers)].filter(isFilledCell),
      excessCells: header ? cells.slice(header.cells.length).filter(isFilledCell) : [],
    };
  }

  return omitTotalRows(dataRows, fields)
    .filter((row) => row.cells.join() !== headerText)
    .map(buildRecord);
}
