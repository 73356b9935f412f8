import { getSubsetSums } from './getSubsetSums';
import { proposeItemLists } from './proposeItemLists';
import {
  type AmountRow,
  isAdjustment,
  isCharge,
  isPlainItem,
  isSum,
  sumAmounts,
  takeRowsUntil,
} from './rows';
import type { Sections } from './splitSections';

type ItemList = {
  rows: AmountRow[];
  /** The rows add up to a subtotal or to the total. */
  isConfirmed: boolean;
};

/** Returns the first proposed list that adds up or, if none does, the rows in the price column. */
export function findItems(sections: Sections, totalMinor: number | null): ItemList {
  const confirmedRows = findConfirmedRows(sections, totalMinor);
  const rows =
    confirmedRows ??
    sections.itemRows.filter(
      (row) => isPlainItem(row) && row.amountMinor <= (totalMinor ?? Infinity),
    );
  return {
    rows: addSummaryDiscounts(rows, sections, totalMinor),
    isConfirmed: confirmedRows !== undefined,
  };
}

function findConfirmedRows(sections: Sections, totalMinor: number | null): AmountRow[] | undefined {
  const { summaryRows } = sections;
  const sumsFromTotal = totalMinor === null ? [] : getExpectedItemSums(totalMinor, summaryRows);
  const sumsFromSubtotals = summaryRows.flatMap((row, index) =>
    isSum(row) ? getExpectedItemSums(row.amountMinor, summaryRows.slice(0, index)) : [],
  );

  // The total comes first, because a subtotal may cover only one seat or only the food.
  const proposals = [...proposeItemLists(sections)].filter((rows) => rows.length > 0);
  return (
    proposals.find((rows) => sumsFromTotal.includes(sumAmounts(rows))) ??
    proposals.find((rows) => sumsFromSubtotals.includes(sumAmounts(rows)))
  );
}

function getExpectedItemSums(sumMinor: number, rowsAbove: AmountRow[]): number[] {
  return getSubsetSums(rowsAbove.filter(isAdjustment)).map(
    (adjustmentMinor) => sumMinor - adjustmentMinor,
  );
}

/** Adds discounts from the summary until the total is reached. The rest repeat earlier rows. */
function addSummaryDiscounts(
  itemRows: AmountRow[],
  { summaryRows }: Sections,
  totalMinor: number | null,
): AmountRow[] {
  const chargeSums = getSubsetSums(summaryRows.filter(isCharge));
  const discounts = takeRowsUntil(summaryRows, (row) => row.amountMinor === totalMinor).filter(
    (row) => row.kind === 'discount' && !row.isUncertain && !itemRows.includes(row),
  );

  const rows = [...itemRows];
  for (const discount of discounts) {
    if (totalMinor !== null && chargeSums.includes(totalMinor - sumAmounts(rows))) {
      break;
    }
    rows.push(discount);
  }
  return rows;
}
