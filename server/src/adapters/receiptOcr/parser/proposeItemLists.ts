import { removeFirstDigit } from './repairNumbers';
import { type AmountRow, isPlainItem, isSum } from './rows';
import type { Sections } from './splitSections';

/** Yields possible lists of items, from the most to the least likely. */
export function* proposeItemLists({ itemRows, summaryRows }: Sections): Generator<AmountRow[]> {
  const plainRows = itemRows.filter(isPlainItem);
  yield plainRows;

  // Extras are priced outside the price column.
  yield itemRows.filter((row) => !row.isUncertain);
  // Several prices lost their decimal separator.
  yield itemRows.slice(itemRows.findIndex(isPlainItem)).filter((row) => row.isInPriceColumn);
  // Only one of those rows is an item.
  yield* itemRows.map((added) => itemRows.filter((row) => row === added || isPlainItem(row)));
  // The items continue below a charge, or below the subtotal of one seat.
  yield* summaryRows
    .filter((row) => row.kind === 'subtotal' || row === summaryRows.find(isSum))
    .map((sumRow) => [
      ...plainRows,
      ...summaryRows.slice(0, summaryRows.indexOf(sumRow)).filter(isPlainItem),
    ]);

  // The last rows are sums or taxes without a keyword.
  yield* plainRows.map((_, index) => plainRows.slice(0, -index - 1));
  // One row is a unit price.
  yield* plainRows.map((_, index) => plainRows.toSpliced(index, 1));
  // The first rows are numbers in the header.
  yield* plainRows.slice(0, -1).map((_, index) => plainRows.slice(index));

  // Pen marks were read as minus signs.
  yield plainRows.map((row) => ({ ...row, amountMinor: Math.abs(row.amountMinor) }));
  // A minus sign was lost.
  yield* changeEachAmount(plainRows, (amountMinor) => -amountMinor);
  // A currency symbol was read as a digit.
  yield* changeEachAmount(plainRows, (amountMinor) => removeFirstDigit(amountMinor) || amountMinor);
}

/** Returns one list for each row, in which only that row is changed. */
function changeEachAmount(
  rows: AmountRow[],
  changeAmount: (amountMinor: number) => number,
): AmountRow[][] {
  return rows.map((row, index) =>
    rows.with(index, { ...row, amountMinor: changeAmount(row.amountMinor) }),
  );
}
