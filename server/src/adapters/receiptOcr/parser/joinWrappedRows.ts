import { KEYWORDS } from './keywords';
import { containsName, getWords, matchesKeywords } from './matchKeywords';
import type { TextRow } from './rows';

/**
 * Sets the `label` of each unnamed price to that of the row above it, or else of the row below it.
 */
export function joinWrappedRows(rows: readonly TextRow[]): TextRow[] {
  const usedRows = new Set<TextRow>();

  const joinedRows = rows.map((row, index) => {
    if (!isUnnamedPrice(row)) {
      return row;
    }
    const rowBelow = isWrappedSum(rows, index + 1) ? undefined : rows[index + 1];
    const nameRow = [rows[index - 1], rowBelow].find(
      (neighbor) => neighbor && !usedRows.has(neighbor) && isNameRow(neighbor),
    );
    if (!nameRow) {
      return row;
    }
    usedRows.add(nameRow);
    return { ...row, label: nameRow.label };
  });

  return joinedRows.filter((row) => !usedRows.has(row));
}

function isUnnamedPrice(row: TextRow): boolean {
  return row.amount !== null && !row.amount.isMalformed && !containsName(row.label);
}

/** Whether the row at `index` names a sum whose amount is on the next row. */
function isWrappedSum(rows: readonly TextRow[], index: number): boolean {
  const [row, nextRow] = rows.slice(index, index + 2);
  return (
    !!row && !!nextRow && matchesKeywords(row.label, KEYWORDS.total) && isUnnamedPrice(nextRow)
  );
}

function isNameRow(row: TextRow): boolean {
  const isColumnHeading =
    getWords(row.label).length > 2 && matchesKeywords(row.label, KEYWORDS.columnHeading);
  return row.amount === null && containsName(row.label) && !isColumnHeading;
}
