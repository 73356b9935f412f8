import getEditDistance from 'leven';

import { removeFirstDigit } from './repairNumbers';
import {
  type AmountRow,
  getAmounts,
  isAdjustment,
  isPlainItem,
  sumAmounts,
  takeRowsUntil,
} from './rows';
import type { Sections } from './splitSections';

// Evidence from calculating the total, which also holds when the printed total is illegible.

type Calculation = {
  amountMinor: number;
  hasSubtotal: boolean;
  /** The calculation started from a subtotal that equals the items. */
  isVerified: boolean;
  /** The row on which the result should be printed. */
  resultRow: AmountRow | undefined;
};

export function getCalculatedTotal(sections: Sections): number[] {
  return [calculateTotal(sections).amountMinor];
}

/** What the printed total should be, if it is missing or has one misread character. */
export function getCorrectedTotal(sections: Sections): number[] {
  const { amountMinor, isVerified, resultRow } = calculateTotal(sections);
  const isMisread =
    !resultRow ||
    (!resultRow.isUncertain &&
      getEditDistance(String(resultRow.amountMinor), String(amountMinor)) === 1);
  return isVerified && isMisread
    ? [amountMinor]
    : getTotalsWithMisreadSymbol(sections).map(removeFirstDigit);
}

/** Totals that are an expected amount after a dollar sign that was read as 3, 5 or 8. */
export function getTotalsWithMisreadSymbol(sections: Sections): number[] {
  const totals = getAmounts(sections.summaryRows.filter((row) => row.kind === 'total'));
  // The items alone are no basis, because an illegible item may account for the first digit.
  const calculation = calculateTotal(sections);
  const expectedAmounts = calculation.hasSubtotal ? [calculation.amountMinor, ...totals] : totals;
  return totals.filter(
    (amountMinor) =>
      /^[358]/.test(String(amountMinor)) && expectedAmounts.includes(removeFirstDigit(amountMinor)),
  );
}

/** Adds the charges and discounts that directly follow the last subtotal, or else the items. */
function calculateTotal({ itemRows, summaryRows }: Sections): Calculation {
  const itemSumMinor = sumAmounts(itemRows.filter(isPlainItem));
  const subtotalIndex = summaryRows.findLastIndex((row) => row.kind === 'subtotal');
  const subtotalMinor = summaryRows[subtotalIndex]?.amountMinor;
  const rowsBelow = summaryRows.slice(subtotalIndex + 1);
  const adjustments = takeRowsUntil(rowsBelow, (row) => !isAdjustment(row));
  return {
    amountMinor: (subtotalMinor ?? itemSumMinor) + sumAmounts(adjustments),
    hasSubtotal: subtotalMinor !== undefined,
    isVerified: subtotalMinor === itemSumMinor,
    resultRow: rowsBelow[adjustments.length],
  };
}
