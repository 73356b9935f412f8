import { type AmountRow, isItemOrDiscount, isReliableItem, isSum } from './rows';

export type Sections = {
  itemRows: AmountRow[];
  /** All rows from the first subtotal, charge or total onwards, including payments. */
  summaryRows: AmountRow[];
};

export function splitSections(rows: readonly AmountRow[]): Sections {
  const firstItemIndex = rows.findIndex(isReliableItem);

  // Before `firstItemIndex` only a sum starts the summary, so "Tax invoice 1042" does not.
  const summaryIndex = rows.findIndex((row, index) =>
    index < firstItemIndex ? isSum(row) && !row.isMalformed : !isItemOrDiscount(row),
  );
  const endIndex = summaryIndex === -1 ? rows.length : summaryIndex;
  return {
    itemRows: rows.slice(0, endIndex).filter(isItemOrDiscount),
    summaryRows: rows.slice(endIndex),
  };
}
