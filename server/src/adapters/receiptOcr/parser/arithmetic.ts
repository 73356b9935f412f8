import { type AmountRow, hasKind, isItemOrDiscount, sumAmounts } from './rows';

/** Bounds the number of subsets, and with it the chance that one matches by coincidence. */
const MAX_ADJUSTMENT_COUNT = 6;

/**
 * Returns the sum of every subset of `rows`, because any of them may already be included in the
 * prices or repeat other rows. A rounding counts with either sign.
 */
export function getSubsetSums(rows: readonly AmountRow[]): number[] {
  let sums = [0];
  const nonZeroRows = rows.filter(({ amountMinor }) => amountMinor !== 0);
  for (const { kind, amountMinor } of nonZeroRows.slice(-MAX_ADJUSTMENT_COUNT)) {
    const terms = kind === 'rounding' ? [0, amountMinor, -amountMinor] : [0, amountMinor];
    sums = sums.flatMap((sum) => terms.map((term) => sum + term));
  }
  return sums;
}

/** Returns the amounts that the row at `baseIndex` can reach with the rows above `endIndex`. */
export function getAdjustedAmounts(
  rows: readonly AmountRow[],
  baseIndex: number,
  endIndex: number,
): number[] {
  const baseMinor = rows[baseIndex]?.amountMinor ?? 0;
  const adjustments = rows.slice(baseIndex + 1, endIndex).filter(canAdjustBill);
  return getSubsetSums(adjustments).map((sum) => baseMinor + sum);
}

/** Returns the amounts that the sum of the items can reach with the rows above `endIndex`. */
export function getAdjustedItemSums(rows: readonly AmountRow[], endIndex: number): number[] {
  const summaryIndex = findSummaryIndex(rows);
  const itemRows = rows.slice(0, summaryIndex).filter(isPlainItem);
  const adjustments = rows.slice(summaryIndex, endIndex).filter(canAdjustBill);
  return getSubsetSums(adjustments).map((sum) => sumAmounts(itemRows) + sum);
}

/** Returns the index of the first row below the items. */
export function findSummaryIndex(rows: readonly AmountRow[]): number {
  const firstItemIndex = rows.findIndex(isPlainItem);
  const summaryIndex = rows.findIndex(
    (row, index) =>
      (hasKind(row, 'subtotal', 'total') && !row.isUncertain) ||
      (hasKind(row, 'subtotal', 'total', 'tax', 'tip', 'rounding') && index > firstItemIndex),
  );
  return summaryIndex === -1 ? rows.length : summaryIndex;
}

export function isPlainItem(row: AmountRow): boolean {
  return isItemOrDiscount(row) && row.isInPriceColumn && !row.isUncertain;
}

function canAdjustBill(row: AmountRow): boolean {
  return hasKind(row, 'tax', 'tip', 'rounding', 'discount', 'item');
}
