import {
  type AmountRow,
  getAmounts,
  isItemOrDiscount,
  isReliableItem,
  isSum,
  sumAmounts,
} from './rows';

/** This many consecutive items above the final sum belong to the item list. */
const MIN_ITEM_RUN_LENGTH = 3;
/** This many consecutive items belong to the item list even if they follow a large sum. */
const LONG_ITEM_RUN_LENGTH = 10;
/** The minimum ratio of the final sum to the largest sum, and to the sum of the items above it. */
const MIN_FINAL_SUM_RATIO = 0.75;

/**
 * Prevents a keyword inside the item list from starting the summary. Reclassifies a product
 * ("Colgate Total") as an item, and removes an intermediate subtotal with its charges.
 */
export function reclassifyRowsAmongItems(rows: AmountRow[]): AmountRow[] {
  const finalSumIndex = rows.findIndex((row, index) => isSum(row) && isFinalSum(row, index, rows));
  const rowsAboveSum = finalSumIndex === -1 ? rows : rows.slice(0, finalSumIndex);
  const firstItemIndex = rows.findIndex(isReliableItem);
  const lastRunIndex = rowsAboveSum.findLastIndex((_, index) =>
    startsItemRun(rows, index, MIN_ITEM_RUN_LENGTH),
  );

  return rows.flatMap((row, index): AmountRow[] => {
    if (index < firstItemIndex || index >= lastRunIndex || isItemOrDiscount(row)) {
      return [row];
    }
    return isProduct(row, index, rows) ? [{ ...row, kind: 'item' }] : [];
  });
}

function isFinalSum({ amountMinor }: AmountRow, index: number, rows: AmountRow[]): boolean {
  const itemSumMinor = sumAmounts(rows.slice(0, index).filter(isReliableItem));
  const billMinor = Math.max(
    itemSumMinor,
    ...getAmounts(rows.filter((row) => isSum(row) && !row.isMalformed)),
  );
  return (
    amountMinor >= billMinor * MIN_FINAL_SUM_RATIO &&
    !startsItemRun(rows, index + 1, LONG_ITEM_RUN_LENGTH)
  );
}

function startsItemRun(rows: AmountRow[], startIndex: number, runLength: number): boolean {
  return rows.slice(startIndex, startIndex + runLength).filter(isReliableItem).length === runLength;
}

/** Returns true if `row` has no adjacent keyword row and is not the sum of the items above it. */
function isProduct(row: AmountRow, index: number, rows: AmountRow[]): boolean {
  const runStartIndex = rows.slice(0, index).findLastIndex((other) => !isItemOrDiscount(other)) + 1;
  const isSubtotal =
    row.kind === 'subtotal' ||
    row.amountMinor === sumAmounts(rows.slice(runStartIndex, index).filter(isReliableItem));
  const adjacentRows = rows.filter((_, otherIndex) => Math.abs(otherIndex - index) === 1);
  return !isSubtotal && adjacentRows.every(isItemOrDiscount);
}
