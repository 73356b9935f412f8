import { type AmountRow, getAmounts, hasKind, isReliableItem, isSum, sumAmounts } from './rows';

/** On a receipt without a sum keyword, reclassifies the largest repeated total as 'total'. */
export function reclassifyRepeatedAmount(rows: AmountRow[]): AmountRow[] {
  if (rows.some(isSum)) {
    return rows;
  }

  const candidateRows = rows.filter(
    (row) => hasKind(row, 'item', 'discount', 'tendered') && !row.isMalformed,
  );
  const totalMinor = getAmounts(candidateRows)
    .toSorted((left, right) => right - left)
    .find((amountMinor) => isRepeatedTotal(amountMinor, candidateRows));
  return rows.map((row) =>
    row.kind === 'item' && row.amountMinor === totalMinor ? { ...row, kind: 'total' } : row,
  );
}

/**
 * Returns true if `amountMinor` has two distinct labels and equals the sum of the first items, or
 * has three distinct labels and exceeds every item above it.
 */
function isRepeatedTotal(amountMinor: number, rows: AmountRow[]): boolean {
  const labels = new Set(
    rows.filter((row) => row.amountMinor === amountMinor).map(({ label }) => label),
  );
  const firstIndex = rows.findIndex((row) => row.amountMinor === amountMinor);
  const itemsAbove = rows.slice(0, firstIndex).filter(isReliableItem);
  if (labels.size < 2 || itemsAbove.length === 0) {
    return false;
  }

  const equalsItemSum = itemsAbove.some(
    (_, index) => sumAmounts(itemsAbove.slice(0, index + 1)) === amountMinor,
  );
  const exceedsEveryItem = itemsAbove.every((row) => row.amountMinor < amountMinor);
  return equalsItemSum || (labels.size >= 3 && exceedsEveryItem);
}
