import { generateItemCandidates } from './generateItemCandidates';
import { getSubsetSums } from './getSubsetSums';
import {
  type AmountRow,
  isAdjustment,
  isCharge,
  isReliableItem,
  isSum,
  sumAmounts,
  sliceRowsBefore,
} from './rows';
import type { Sections } from './splitSections';

type ItemList = {
  rows: AmountRow[];
  /** True if the sum of `rows` matches a subtotal or the total. */
  isConfirmed: boolean;
};

/**
 * Returns the first candidate whose sum matches the summary, or else the rows in the price column.
 */
export function findItems(sections: Sections, totalMinor: number | null): ItemList {
  const confirmedRows = findConfirmedRows(sections, totalMinor);
  const rows =
    confirmedRows ??
    sections.itemRows.filter(
      (row) => isReliableItem(row) && row.amountMinor <= (totalMinor ?? Infinity),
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

  // `sumsFromTotal` has priority, because a subtotal may include only some of the items.
  const candidates = [...generateItemCandidates(sections)].filter((rows) => rows.length > 0);
  return (
    candidates.find((rows) => sumsFromTotal.includes(sumAmounts(rows))) ??
    candidates.find((rows) => sumsFromSubtotals.includes(sumAmounts(rows)))
  );
}

function getExpectedItemSums(sumMinor: number, rowsAbove: AmountRow[]): number[] {
  return getSubsetSums(rowsAbove.filter(isAdjustment)).map(
    (adjustmentMinor) => sumMinor - adjustmentMinor,
  );
}

/**
 * Appends the discounts of `summaryRows` until the rows and charges sum to `totalMinor`. Any
 * further discount duplicates one in `itemRows`.
 */
function addSummaryDiscounts(
  itemRows: AmountRow[],
  { summaryRows }: Sections,
  totalMinor: number | null,
): AmountRow[] {
  const chargeSums = getSubsetSums(summaryRows.filter(isCharge));
  const discounts = sliceRowsBefore(summaryRows, (row) => row.amountMinor === totalMinor).filter(
    (row) => row.kind === 'discount' && !row.isMalformed && !itemRows.includes(row),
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
