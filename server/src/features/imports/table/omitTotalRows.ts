import type { ColumnFields } from '@dueleaf/domain';

import { findHeaderMarker, normalizeHeader } from './headers';
import { type Cell, getCell, isFilledCell, type SheetRow } from '../files/sheet';

const TOTAL_LABEL_PATTERN =
  /^((grand |sub ?)?total(s|es)?|suma?|(gesamt|zwischen|end)?(summe|ergebnis)|gesamt(betrag)?|insgesamt)( (owed|due|amount|outstanding|balance|general|total|pendiente|offen|\d{4}))?$/;

const TRAILING_PARENTHESES_PATTERN = /\([^()]*\):?$/;

function isTotalLabel(cell: Cell): boolean {
  const text = String(cell).replace(TRAILING_PARENTHESES_PATTERN, '');
  return (
    /total|sum|gesamt|ergebnis/i.test(text) &&
    TOTAL_LABEL_PATTERN.test(normalizeHeader(text.replace(findHeaderMarker(text) ?? '', '')))
  );
}

/** A spreadsheet labels the subtotal of Ana's rows `Ana Total` or `Total Ana`. */
function isSubtotalLabel(name: string, previousName: string): boolean {
  const hasPreviousName = name.startsWith(`${previousName} `) || name.endsWith(` ${previousName}`);
  return hasPreviousName && isTotalLabel(name.replace(previousName, ''));
}

/** A total row has a label instead of a name, and no status. */
export function omitTotalRows(rows: SheetRow[], fields: ColumnFields): SheetRow[] {
  function getName(row: SheetRow): string {
    return [fields.indexOf('firstName'), fields.indexOf('debtorName')]
      .map((index) => getCell(row, index))
      .filter(isFilledCell)
      .join(' ');
  }

  function hasTotalLabel(row: SheetRow, previousRow: SheetRow | undefined): boolean {
    const name = getName(row);
    if (!name) {
      return row.cells.some(isTotalLabel);
    }
    return (
      isTotalLabel(name) ||
      (previousRow !== undefined && isSubtotalLabel(name, getName(previousRow)))
    );
  }

  return rows.filter(
    (row, index) =>
      isFilledCell(getCell(row, fields.indexOf('status'))) || !hasTotalLabel(row, rows[index - 1]),
  );
}
