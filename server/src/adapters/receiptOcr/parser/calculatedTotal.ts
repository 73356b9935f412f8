import getEditDistance from 'leven';

import { removeFirstDigit } from './repairNumbers';
import {
  type AmountRow,
  getAmounts,
  isAdjustment,
  isReliableItem,
  sumAmounts,
  sliceRowsBefore,
} from './rows';
import type { Sections } from './splitSections';

// Evidence functions for `findTotal` that calculate the total, so they need no legible total row.

type Calculation = {
  amountMinor: number;
  hasSubtotal: boolean;
  /** True if the subtotal equals the sum of the items. */
  isVerified: boolean;
  /** The first row after the adjustments, which is expected to contain `amountMinor`. */
  resultRow: AmountRow | undefined;
};

export function getCalculatedTotal(sections: Sections): number[] {
  return [calculateTotal(sections).amountMinor];
}

/** Returns the calculated total if `resultRow` is missing or differs from it by one digit. */
export function getCorrectedTotal(sections: Sections): number[] {
  const { amountMinor, isVerified, resultRow } = calculateTotal(sections);
  const isMisread =
    !resultRow ||
    (!resultRow.isMalformed &&
      getEditDistance(String(resultRow.amountMinor), String(amountMinor)) === 1);
  return isVerified && isMisread
    ? [amountMinor]
    : getTotalsWithMisreadSymbol(sections).map(removeFirstDigit);
}

/** Returns the totals that equal an expected amount prefixed with 3, 5 or 8: a misread `$`. */
export function getTotalsWithMisreadSymbol(sections: Sections): number[] {
  const totals = getAmounts(sections.summaryRows.filter((row) => row.kind === 'total'));
  // Requires `hasSubtotal`, because an unrecognized item could also explain the first digit.
  const calculation = calculateTotal(sections);
  const expectedAmounts = calculation.hasSubtotal ? [calculation.amountMinor, ...totals] : totals;
  return totals.filter(
    (amountMinor) =>
      /^[358]/.test(String(amountMinor)) && expectedAmounts.includes(removeFirstDigit(amountMinor)),
  );
}

/** Returns the last subtotal, or else the item sum, plus the adjustments directly below it. */
function calculateTotal({ itemRows, summaryRows }: Sections): Calculation {
  const itemSumMinor = sumAmounts(itemRows.filter(isReliableItem));
  const subtotalIndex = summaryRows.findLastIndex((row) => row.kind === 'subtotal');
  const subtotalMinor = summaryRows[subtotalIndex]?.amountMinor;
  const rowsBelow = summaryRows.slice(subtotalIndex + 1);
  const adjustments = sliceRowsBefore(rowsBelow, (row) => !isAdjustment(row));
  return {
    amountMinor: (subtotalMinor ?? itemSumMinor) + sumAmounts(adjustments),
    hasSubtotal: subtotalMinor !== undefined,
    isVerified: subtotalMinor === itemSumMinor,
    resultRow: rowsBelow[adjustments.length],
  };
}
