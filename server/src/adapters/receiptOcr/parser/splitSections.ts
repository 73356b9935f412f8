import { type AmountRow, isItemOrDiscount, isPlainItem, isSum } from './rows';

export type Sections = {
  itemRows: AmountRow[];
  /** From the first subtotal, charge or total to the end, with the payments. */
  summaryRows: AmountRow[];
};

export function splitSections(rows: readonly AmountRow[]): Sections {
  const firstItemIndex = rows.findIndex(isPlainItem);

  // Above the first item, "Tax invoice 1042" is no tax.
  const summaryIndex = rows.findIndex((row, index) =>
    index < firstItemIndex ? isSum(row) && !row.isUncertain : !isItemOrDiscount(row),
  );
  const endIndex = summaryIndex === -1 ? rows.length : summaryIndex;
  return {
    itemRows: rows.slice(0, endIndex).filter(isItemOrDiscount),
    summaryRows: rows.slice(endIndex),
  };
}
