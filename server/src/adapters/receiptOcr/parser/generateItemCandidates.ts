import { removeFirstDigit } from './repairNumbers';
import { type AmountRow, isReliableItem, isSum } from './rows';
import type { Sections } from './splitSections';

/**
 * Yields candidate item lists, most likely first. Each comment states the candidate's assumption.
 */
export function* generateItemCandidates({
  itemRows,
  summaryRows,
}: Sections): Generator<AmountRow[]> {
  const reliableRows = itemRows.filter(isReliableItem);
  yield reliableRows;

  // Extras are priced outside the price column.
  yield itemRows.filter((row) => !row.isMalformed);
  // Several prices have an unrecognized decimal separator.
  yield itemRows.slice(itemRows.findIndex(isReliableItem)).filter((row) => row.isInPriceColumn);
  // Exactly one row that fails `isReliableItem` is an item.
  yield* itemRows.map((addedRow) =>
    itemRows.filter((row) => row === addedRow || isReliableItem(row)),
  );
  // The items continue below a charge, or below the subtotal of one seat.
  yield* summaryRows
    .filter((row) => row.kind === 'subtotal' || row === summaryRows.find(isSum))
    .map((sumRow) => [
      ...reliableRows,
      ...summaryRows.slice(0, summaryRows.indexOf(sumRow)).filter(isReliableItem),
    ]);

  // The last rows are sums or taxes without a keyword.
  yield* reliableRows.map((_, index) => reliableRows.slice(0, -index - 1));
  // One row is a unit price.
  yield* reliableRows.map((_, index) => reliableRows.toSpliced(index, 1));
  // The first rows are numbers in the header.
  yield* reliableRows.slice(0, -1).map((_, index) => reliableRows.slice(index));

  // Pen marks were read as minus signs.
  yield reliableRows.map((row) => ({ ...row, amountMinor: Math.abs(row.amountMinor) }));
  // One minus sign was not recognized.
  yield* createSingleRowVariants(reliableRows, (amountMinor) => -amountMinor);
  // A currency symbol was read as a digit.
  yield* createSingleRowVariants(
    reliableRows,
    (amountMinor) => removeFirstDigit(amountMinor) || amountMinor,
  );
}

/** Returns one list for each row, in which only that row is changed. */
function createSingleRowVariants(
  rows: AmountRow[],
  transformAmount: (amountMinor: number) => number,
): AmountRow[][] {
  return rows.map((row, index) =>
    rows.with(index, { ...row, amountMinor: transformAmount(row.amountMinor) }),
  );
}
