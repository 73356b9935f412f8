import { reclassifyRepeatedAmount } from './reclassifyRepeatedAmount';
import { reclassifyRowsAmongItems } from './reclassifyRowsAmongItems';
import { type AmountRow, isPayment, isReliableItem, isSum, type RowKind, sumAmounts } from './rows';

/** Corrects each `kind` that was assigned by keyword and is inconsistent with the amounts. */
export function correctKinds(rows: AmountRow[]): AmountRow[] {
  const corrections = [
    reclassifyPaymentsAsItems,
    reclassifyFirstSumAsItem,
    reclassifyRepeatedAmount,
    reclassifyItemAsSubtotal,
    reclassifyRowsAmongItems,
  ];
  return corrections.reduce(
    (correctedRows, applyCorrection) => applyCorrection(correctedRows),
    rows,
  );
}

/**
 * Reclassifies a payment as an item ("Birthday Card") if it precedes the first sum row and does not
 * exceed it.
 */
function reclassifyPaymentsAsItems(rows: AmountRow[]): AmountRow[] {
  const sumIndex = rows.findIndex(isSum);
  const sumMinor = rows[sumIndex]?.amountMinor ?? 0;
  return rows.map((row, index) =>
    index < sumIndex && isPayment(row) && row.amountMinor <= sumMinor
      ? { ...row, kind: 'item' }
      : row,
  );
}

/**
 * Reclassifies `firstSum` as an item ("Total Care Toothpaste") if `secondSum` equals `firstSum`
 * plus the other items.
 */
function reclassifyFirstSumAsItem(rows: AmountRow[]): AmountRow[] {
  const [firstSum, secondSum] = rows.filter(isSum);
  if (!firstSum || !secondSum) {
    return rows;
  }
  const itemSumMinor = sumAmounts(rows.slice(0, rows.indexOf(secondSum)).filter(isReliableItem));
  const isItem = itemSumMinor > 0 && itemSumMinor + firstSum.amountMinor === secondSum.amountMinor;
  return isItem ? setKind(rows, firstSum, 'item') : rows;
}

/**
 * Reclassifies an item as a subtotal if it equals the sum of `itemsAbove`, unless a sum row is at
 * least twice its amount.
 */
function reclassifyItemAsSubtotal(rows: AmountRow[]): AmountRow[] {
  const subtotal = rows.find((row, index) => {
    const rowsAbove = rows.slice(0, index);
    const itemsAbove = rowsAbove.filter(isReliableItem);
    return (
      row.kind === 'item' &&
      !rowsAbove.some(isSum) &&
      itemsAbove.length > 1 &&
      row.amountMinor === sumAmounts(itemsAbove) &&
      !rows.some((other) => isSum(other) && other.amountMinor >= 2 * row.amountMinor)
    );
  });
  return subtotal ? setKind(rows, subtotal, 'subtotal') : rows;
}

function setKind(rows: AmountRow[], row: AmountRow, kind: RowKind): AmountRow[] {
  return rows.with(rows.indexOf(row), { ...row, kind });
}
