import { type AmountRow, isPayment, isPlainItem, isSum, type RowKind, sumAmounts } from './rows';

/** Lets the amounts overrule the keywords about where the items end. */
export function correctKinds(rows: AmountRow[]): AmountRow[] {
  return markUnlabelledSubtotal(restoreItemNamedTotal(restoreItemsNamedPayment(rows)));
}

/** "Birthday Card" is no payment, because the first sum is below it and includes it. */
function restoreItemsNamedPayment(rows: AmountRow[]): AmountRow[] {
  const sumIndex = rows.findIndex(isSum);
  const sumMinor = rows[sumIndex]?.amountMinor ?? 0;
  return rows.map((row, index) =>
    index < sumIndex && isPayment(row) && row.amountMinor <= sumMinor
      ? { ...row, kind: 'item' }
      : row,
  );
}

/** "Total Care Toothpaste" is no sum, because the next sum adds it to the other items. */
function restoreItemNamedTotal(rows: AmountRow[]): AmountRow[] {
  const [firstSum, secondSum] = rows.filter(isSum);
  if (!firstSum || !secondSum) {
    return rows;
  }
  const itemSumMinor = sumAmounts(rows.slice(0, rows.indexOf(secondSum)).filter(isPlainItem));
  const isItem = itemSumMinor > 0 && itemSumMinor + firstSum.amountMinor === secondSum.amountMinor;
  return isItem ? setKind(rows, firstSum, 'item') : rows;
}

/** A row that equals the items above it is their subtotal, unless a sum is large enough for both. */
function markUnlabelledSubtotal(rows: AmountRow[]): AmountRow[] {
  const subtotal = rows.find((row, index) => {
    const rowsAbove = rows.slice(0, index);
    const itemsAbove = rowsAbove.filter(isPlainItem);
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
