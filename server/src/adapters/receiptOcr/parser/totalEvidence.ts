import { getSubsetSums } from './getSubsetSums';
import {
  type AmountRow,
  getAmounts,
  hasKind,
  isPayment,
  isReliableItem,
  isSum,
  sumAmounts,
  sliceRowsBefore,
} from './rows';
import type { Sections } from './splitSections';

/** The minimum ratio of a total to an item's price. It is below 1 to allow for cash rounding. */
const MIN_TOTAL_TO_ITEM_RATIO = 0.95;

// Evidence functions for `findTotal`. Each returns the amounts that receive its weight.

export function getLabelledTotals({ summaryRows }: Sections): number[] {
  return getAmounts(summaryRows.filter((row) => row.kind === 'total'));
}

export function getLastSumBeforePayment({ summaryRows }: Sections): number[] {
  return getAmounts(sliceRowsBefore(summaryRows, isPayment).filter(isSum).slice(-1));
}

/** Returns the amounts that equal an earlier sum plus adjustments between the two rows. */
export function getDerivedAmounts({ summaryRows }: Sections): number[] {
  return getAmounts(summaryRows.filter(isSum).flatMap((sum) => findDerivedRows(summaryRows, sum)));
}

/** Returns the sums from which a later amount is derived. */
export function getIntermediateSums({ summaryRows }: Sections): number[] {
  return getAmounts(
    summaryRows.filter((row) => isSum(row) && findDerivedRows(summaryRows, row).length > 0),
  );
}

/** Returns the sums from 50% to below 100% of `lastTotalMinor`, which are presumably subtotals. */
export function getSumsBeforeLargerTotal({ summaryRows }: Sections): number[] {
  const billRows = sliceRowsBefore(summaryRows, isPayment);
  const lastTotalMinor =
    billRows.findLast((row) => row.kind === 'total' && !row.isMalformed)?.amountMinor ?? 0;
  return getAmounts(billRows.filter(isSum)).filter(
    (amountMinor) => amountMinor < lastTotalMinor && 2 * amountMinor >= lastTotalMinor,
  );
}

/** Returns the amounts that equal `itemSumMinor` plus a subset of the adjustments. */
export function getAmountsMatchingItems({ itemRows, summaryRows }: Sections): number[] {
  const itemSumMinor = sumAmounts(itemRows.filter(isReliableItem));
  return itemSumMinor > 0
    ? getAmounts(findRowsMatchingAdjustedBase(itemSumMinor, summaryRows))
    : [];
}

/** Returns each payment minus `changeMinor`. */
export function getNetPayments({ summaryRows }: Sections): number[] {
  const changeIndex = summaryRows.findIndex((row) => row.kind === 'change');
  const changeMinor = summaryRows[changeIndex]?.amountMinor ?? 0;
  // The row above the change is a payment, even if its label is unknown.
  const payments = summaryRows.filter(
    (row, index) => row.kind === 'tendered' || (row.kind === 'item' && index === changeIndex - 1),
  );
  return getAmounts(payments).map((amountMinor) => amountMinor - changeMinor);
}

export function getRepeatedAmounts({ summaryRows }: Sections): number[] {
  const amounts = getAmounts(summaryRows.filter(canBeTotal));
  return amounts.filter((amountMinor, index) => amounts.indexOf(amountMinor) !== index);
}

export function getMalformedAmounts({ summaryRows }: Sections): number[] {
  return getAmounts(summaryRows.filter(({ isMalformed }) => isMalformed));
}

/** Returns the amounts below the second largest item price. The largest price may be misread. */
export function getAmountsBelowItemPrice({ itemRows, summaryRows }: Sections): number[] {
  const prices = getAmounts(itemRows.filter(isReliableItem)).toSorted(
    (left, right) => right - left,
  );
  const discounts = [...itemRows, ...summaryRows].filter(({ amountMinor }) => amountMinor < 0);
  const minimumMinor =
    (prices[1] ?? prices[0] ?? 0) * MIN_TOTAL_TO_ITEM_RATIO + sumAmounts(discounts);
  return getAmounts(summaryRows).filter((amountMinor) => amountMinor < minimumMinor);
}

function findDerivedRows(summaryRows: AmountRow[], sumRow: AmountRow): AmountRow[] {
  const rowsBelow = summaryRows.slice(summaryRows.indexOf(sumRow) + 1);
  return findRowsMatchingAdjustedBase(sumRow.amountMinor, rowsBelow).filter(
    ({ amountMinor }) => amountMinor !== sumRow.amountMinor,
  );
}

/** Returns the rows that equal `baseMinor` plus some of the adjustments above them. */
function findRowsMatchingAdjustedBase(baseMinor: number, rows: AmountRow[]): AmountRow[] {
  const paymentIndex = sliceRowsBefore(rows, isPayment).length;

  // Before `paymentIndex`, any row except a sum may be a tax. After it, only a tip is added.
  function canBeAdjustment(row: AmountRow, index: number): boolean {
    return index < paymentIndex ? !isSum(row) : row.kind === 'tip';
  }

  return rows.filter((row, index) => {
    const adjustments = rows.slice(0, index).filter(canBeAdjustment);
    return canBeTotal(row) && getSubsetSums(adjustments).includes(row.amountMinor - baseMinor);
  });
}

/**
 * Includes other kinds than 'total', because a total may be labelled "Takeaway", "Visa" or
 * "Rounding".
 */
function canBeTotal(row: AmountRow): boolean {
  return hasKind(row, 'total', 'subtotal', 'tendered', 'item', 'rounding');
}
