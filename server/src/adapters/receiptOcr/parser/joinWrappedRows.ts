import { KEYWORDS } from './keywords';
import { containsName, getWords, matchesKeywords } from './matchKeywords';
import type { TextRow } from './rows';

/** Matches an article code (`MFF350`) or a two-letter tax code (`SR`). */
const CODE_PATTERN = /[A-Z]+\d{3,}|(?<!\p{L})[A-Z]{2}(?!\p{L})/gu;

/** Sets the `label` of each unnamed price to that of the row above it, or else of the row below it. */
export function joinWrappedRows(textRows: readonly TextRow[]): TextRow[] {
  const rows = textRows.filter((row, index) => !isUnitPrice(row, textRows[index + 1]));
  const usedRows = new Set<TextRow>();

  const joinedRows = rows.map((row, index) => {
    if (!isUnnamedPrice(row)) {
      return row;
    }
    const rowBelow = isWrappedSum(rows, index + 1) ? undefined : rows[index + 1];
    const nameRow = [rows[index - 1], rowBelow].find(
      (neighbor) => neighbor && !usedRows.has(neighbor) && canLabelPrice(neighbor, row),
    );
    if (!nameRow) {
      return row;
    }
    usedRows.add(nameRow);
    return { ...nameRow, amount: row.amount };
  });

  return joinedRows.filter((row) => !usedRows.has(row));
}

export function isNameRow({ label, amount }: TextRow): boolean {
  return amount === null && containsName(label) && !isColumnHeading(label);
}

function canLabelPrice(row: TextRow, priceRow: TextRow): boolean {
  // "18% 4.23" below a blank total is a suggested tip.
  if (priceRow.label.includes('%') && matchesKeywords(row.label, KEYWORDS.total)) {
    return false;
  }
  // If `priceRow` has a unit price and a line total, a malformed amount in `row` is an article number.
  const hasArticleNumber = row.amount?.isMalformed && priceRow.amount?.hasOtherAmounts;
  return isNameRow(hasArticleNumber ? { ...row, amount: null } : row);
}

/** Returns true if `row` is an unnamed price left of the price column, above an unnamed line total. */
function isUnitPrice(row: TextRow, nextRow: TextRow | undefined): boolean {
  return (
    row.amount?.isInPriceColumn === false &&
    nextRow?.amount?.isInPriceColumn === true &&
    [row, nextRow].every(isUnnamedPrice)
  );
}

function isUnnamedPrice({ label, amount }: TextRow): boolean {
  if (amount === null || amount.isMalformed) {
    return false;
  }
  return !containsName(amount.hasOtherAmounts ? label.replace(CODE_PATTERN, '') : label);
}

/** Whether the row at `index` names a sum whose amount is on the next row. */
function isWrappedSum(rows: readonly TextRow[], index: number): boolean {
  const [row, nextRow] = rows.slice(index, index + 2);
  return (
    !!row && !!nextRow && matchesKeywords(row.label, KEYWORDS.total) && isUnnamedPrice(nextRow)
  );
}

/** Requires two `columnHeading` words, because "Rice" alone matches the keyword "price". */
function isColumnHeading(label: string): boolean {
  const headingWords = getWords(label).filter((word) =>
    matchesKeywords(word, KEYWORDS.columnHeading),
  );
  return headingWords.length >= 2 || matchesKeywords(label, KEYWORDS.nameHeading);
}
