import { MAX_RECEIPT_LABEL_LENGTH } from '@dueleaf/domain';

import { cleanLabel } from './cleanLabel';
import { isNameRow } from './joinWrappedRows';
import { KEYWORDS } from './keywords';
import { matchesKeywords } from './matchKeywords';
import type { AmountRow, TextRow } from './rows';

/** An item with the adjacent rows that have no amount and may be part of its name. */
type ItemBlock = { itemRow: AmountRow; rowsAbove: TextRow[]; rowBelow: TextRow | undefined };

/** The range of a continuation row's relative `indent`. Text beyond it is centred or right-aligned. */
const MIN_CONTINUATION_INDENT = 0.4;
const MAX_CONTINUATION_INDENT = 4;
/** With fewer items, a note below the first item would satisfy `arePricesOnLastRows`. */
const MIN_LAYOUT_ITEM_COUNT = 3;
const LEADING_QUANTITY_PATTERN = /^\d{1,2}(?: ?x)? \p{L}/iu;
const NON_ITEM_KEYWORDS = [KEYWORDS.subtotal, KEYWORDS.total, KEYWORDS.tax, KEYWORDS.metadata];

/** Sets each item's `label` to its cleaned name, including the `textRows` onto which it wraps. */
export function joinItemNames(
  itemRows: readonly AmountRow[],
  textRows: readonly TextRow[],
): AmountRow[] {
  const blocks = itemRows.map((itemRow) => findItemBlock(itemRow, textRows));
  if (!arePricesOnLastRows(blocks)) {
    return blocks.map(joinIndentedRows);
  }

  // The first block's `rowsAbove` may include the receipt's header, so the other blocks limit it.
  const maxRowCount = Math.max(...blocks.slice(1).map(({ rowsAbove }) => rowsAbove.length));
  return blocks.map(({ itemRow, rowsAbove }) => ({
    ...itemRow,
    label: joinLabels([...rowsAbove.slice(-maxRowCount), itemRow]),
  }));
}

function findItemBlock(itemRow: AmountRow, textRows: readonly TextRow[]): ItemBlock {
  const { rowIndex } = itemRow;
  const startIndex = textRows.slice(0, rowIndex).findLastIndex((row) => !isItemText(row)) + 1;
  const nextRow = textRows[rowIndex + 1];
  return {
    itemRow,
    rowsAbove: textRows.slice(startIndex, rowIndex),
    rowBelow: nextRow && isItemText(nextRow) ? nextRow : undefined,
  };
}

function isItemText(row: TextRow): boolean {
  return (
    isNameRow(row) && !NON_ITEM_KEYWORDS.some((keywords) => matchesKeywords(row.label, keywords))
  );
}

/** Returns true if unindented text precedes every price, and no text follows the last price. */
function arePricesOnLastRows(blocks: ItemBlock[]): boolean {
  return (
    blocks.length >= MIN_LAYOUT_ITEM_COUNT &&
    blocks.at(-1)?.rowBelow === undefined &&
    blocks.every(
      ({ itemRow, rowsAbove: [firstRow] }, index) =>
        firstRow && (index === 0 || firstRow.indent - itemRow.indent < MIN_CONTINUATION_INDENT),
    )
  );
}

/** Prepends the rows from a less indented row with a quantity, and appends an indented `rowBelow`. */
function joinIndentedRows({ itemRow, rowsAbove, rowBelow }: ItemBlock): AmountRow {
  const startIndex = rowsAbove.findLastIndex(
    (row) => LEADING_QUANTITY_PATTERN.test(row.label) && isContinuation(itemRow, row),
  );
  const leadingRows = startIndex === -1 ? [] : rowsAbove.slice(startIndex);
  const trailingRows = rowBelow && isContinuation(rowBelow, itemRow) ? [rowBelow] : [];
  return { ...itemRow, label: joinLabels([...leadingRows, itemRow, ...trailingRows]) };
}

function isContinuation(row: { indent: number }, firstRow: { indent: number }): boolean {
  const relativeIndent = row.indent - firstRow.indent;
  return relativeIndent >= MIN_CONTINUATION_INDENT && relativeIndent <= MAX_CONTINUATION_INDENT;
}

/** Separates the labels with commas, because most continuation rows are options: "Steak, rare". */
function joinLabels(rows: { label: string }[]): string {
  return rows
    .map(({ label }) => cleanLabel(label))
    .filter(Boolean)
    .join(', ')
    .slice(0, MAX_RECEIPT_LABEL_LENGTH)
    .trim();
}
