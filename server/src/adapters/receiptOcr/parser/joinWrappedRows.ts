import { KEYWORDS } from './keywords';
import { getWords, matchesKeywords } from './matchKeywords';
import type { TextRow } from './rows';

/** Gives an amount without a name the text of the row above it or, failing that, below it. */
export function joinWrappedRows(rows: readonly TextRow[]): TextRow[] {
  const usedRows = new Set<TextRow>();

  const joinedRows = rows.map((row, index) => {
    if (!row.amount?.isInPriceColumn || hasName(row)) {
      return row;
    }
    const nameRow = [rows[index - 1], rows[index + 1]].find(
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

function hasName({ label }: TextRow): boolean {
  return /..|\p{Script=Han}/u.test(getWords(label).join(''));
}

function isNameRow(row: TextRow): boolean {
  const isColumnHeading =
    getWords(row.label).length > 2 && matchesKeywords(row.label, KEYWORDS.columnHeading);
  return row.amount === null && hasName(row) && !isColumnHeading;
}
