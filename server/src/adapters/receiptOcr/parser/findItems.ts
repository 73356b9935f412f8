import { findSummaryIndex, getSubsetSums, isPlainItem } from './arithmetic';
import type { Total } from './findTotal';
import { type AmountRow, hasKind, isItemOrDiscount, sumAmounts } from './rows';

export type ItemList = { rows: AmountRow[]; isConfirmed: boolean };

export function findItems(rows: readonly AmountRow[], total: Total | null): ItemList {
  const billRows = total ? rows.slice(0, total.rowIndex + 1) : rows;
  const summaryIndex = findSummaryIndex(rows);
  const expectedSums = new Set(
    billRows.flatMap((row, index) =>
      hasKind(row, 'subtotal', 'total') || index === total?.rowIndex
        ? getSumsBeforeCharges(rows, index)
        : [],
    ),
  );
  const nonZero = (row: AmountRow): boolean => row.amountMinor !== 0;
  const headRows = rows.slice(0, summaryIndex).filter(isItemOrDiscount).filter(nonZero);
  const plainRows = headRows.filter(isPlainItem);
  const proposals = [
    plainRows,
    headRows.filter((row) => !row.isUncertain),
    billRows.slice(0, -1).filter(isPlainItem).filter(nonZero),
    ...headRows.map((added) => headRows.filter((row) => row === added || isPlainItem(row))),
    ...plainRows.map((_, index) => plainRows.slice(0, -index - 1)),
    ...plainRows.map((_, index) => plainRows.toSpliced(index, 1)),
    plainRows.map((row) => ({ ...row, amountMinor: Math.abs(row.amountMinor) })),
    ...plainRows.map((row, index) =>
      plainRows.with(index, { ...row, amountMinor: -row.amountMinor }),
    ),
  ];
  const confirmedRows = proposals.find(
    (proposal) => proposal.length > 0 && expectedSums.has(sumAmounts(proposal)),
  );
  const itemRows = confirmedRows ?? plainRows;
  const discounts = billRows
    .slice(summaryIndex)
    .filter((row) => row.kind === 'discount' && nonZero(row) && !itemRows.includes(row));
  const needsDiscounts =
    !total || !getSumsBeforeCharges(rows, total.rowIndex).includes(sumAmounts(itemRows));
  return {
    rows: needsDiscounts ? [...itemRows, ...discounts] : itemRows,
    isConfirmed: confirmedRows !== undefined,
  };
}

function getSumsBeforeCharges(rows: readonly AmountRow[], rowIndex: number): number[] {
  const charges = rows.slice(0, rowIndex).filter((row) => hasKind(row, 'tax', 'tip', 'rounding'));
  return getSubsetSums(charges).map((sum) => (rows[rowIndex]?.amountMinor ?? 0) - sum);
}
