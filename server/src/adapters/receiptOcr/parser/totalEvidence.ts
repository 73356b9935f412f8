import { getSubsetSums } from './getSubsetSums';
import {
  type AmountRow,
  getAmounts,
  hasKind,
  isPayment,
  isPlainItem,
  isSum,
  sumAmounts,
  takeRowsUntil,
} from './rows';
import type { Sections } from './splitSections';

/** Rounding may take a total slightly below its only item. */
const ROUNDING_TOLERANCE = 0.95;

// Each exported function returns the amounts that one kind of evidence applies to.

export function getLabelledTotals({ summaryRows }: Sections): number[] {
  return getAmounts(summaryRows.filter((row) => row.kind === 'total'));
}

export function getLastSumBeforePayment({ summaryRows }: Sections): number[] {
  return getAmounts(takeRowsUntil(summaryRows, isPayment).filter(isSum).slice(-1));
}

/** Printed amounts that equal an earlier sum plus charges or discounts between the two. */
export function getDerivedAmounts({ summaryRows }: Sections): number[] {
  return getAmounts(summaryRows.filter(isSum).flatMap((sum) => findDerivedRows(summaryRows, sum)));
}

/** Sums from which a later amount is derived. */
export function getIntermediateSums({ summaryRows }: Sections): number[] {
  return getAmounts(
    summaryRows.filter((row) => isSum(row) && findDerivedRows(summaryRows, row).length > 0),
  );
}

/** Sums above a larger total. They are intermediate even if the charge between is illegible. */
export function getSumsAboveLargerTotal({ summaryRows }: Sections): number[] {
  const billRows = takeRowsUntil(summaryRows, isPayment);
  const lastTotalMinor =
    billRows.findLast((row) => row.kind === 'total' && !row.isUncertain)?.amountMinor ?? 0;
  return getAmounts(billRows.filter(isSum)).filter(
    (amountMinor) => amountMinor < lastTotalMinor && 2 * amountMinor >= lastTotalMinor,
  );
}

/** Printed amounts that equal the items plus charges or discounts. */
export function getAmountsMatchingItems({ itemRows, summaryRows }: Sections): number[] {
  const itemSumMinor = sumAmounts(itemRows.filter(isPlainItem));
  return itemSumMinor > 0 ? getAmounts(findReachableRows(itemSumMinor, summaryRows)) : [];
}

/** Each payment minus the change. */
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

export function getUncertainAmounts({ summaryRows }: Sections): number[] {
  return getAmounts(summaryRows.filter(({ isUncertain }) => isUncertain));
}

/** Compares with the second largest item, because the largest may be misread. */
export function getAmountsBelowAnItem({ itemRows, summaryRows }: Sections): number[] {
  const prices = getAmounts(itemRows.filter(isPlainItem)).toSorted((left, right) => right - left);
  const discounts = [...itemRows, ...summaryRows].filter(({ amountMinor }) => amountMinor < 0);
  const minimumMinor = (prices[1] ?? prices[0] ?? 0) * ROUNDING_TOLERANCE + sumAmounts(discounts);
  return getAmounts(summaryRows).filter((amountMinor) => amountMinor < minimumMinor);
}

function findDerivedRows(summaryRows: AmountRow[], sumRow: AmountRow): AmountRow[] {
  const rowsBelow = summaryRows.slice(summaryRows.indexOf(sumRow) + 1);
  return findReachableRows(sumRow.amountMinor, rowsBelow).filter(
    ({ amountMinor }) => amountMinor !== sumRow.amountMinor,
  );
}

/** Returns the rows that equal `baseMinor` plus some of the adjustments above them. */
function findReachableRows(baseMinor: number, rows: AmountRow[]): AmountRow[] {
  const paymentIndex = takeRowsUntil(rows, isPayment).length;

  // A row without a keyword may be a local tax. Only a tip can follow the payment.
  function canBeAdjustment(row: AmountRow, index: number): boolean {
    return index < paymentIndex ? !isSum(row) : row.kind === 'tip';
  }

  return rows.filter((row, index) => {
    const adjustments = rows.slice(0, index).filter(canBeAdjustment);
    return canBeTotal(row) && getSubsetSums(adjustments).includes(row.amountMinor - baseMinor);
  });
}

/** Some receipts print the total under an order type, a card's name or "Rounding". */
function canBeTotal(row: AmountRow): boolean {
  return hasKind(row, 'total', 'subtotal', 'tendered', 'item', 'rounding');
}
