import getEditDistance from 'leven';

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
  /** The calculation started from a subtotal that equals the items. */
  isVerified: boolean;
  /** The row on which the result should be printed. */
  resultRow: AmountRow | undefined;
};

export function getCalculatedTotal(sections: Sections): number[] {
  return [calculateTotal(sections).amountMinor];
}

/** A verified calculation whose printed result is missing, or has one different digit. */
export function getCorrectedTotal(sections: Sections): number[] {
  const { amountMinor, isVerified, resultRow } = calculateTotal(sections);
  const isMisread =
    !resultRow ||
    (!resultRow.isUncertain &&
      getEditDistance(String(resultRow.amountMinor), String(amountMinor)) === 1);
  return isVerified && isMisread ? [amountMinor] : [];
}

/** Amounts of more than twice a verified calculation. */
export function getExcessiveAmounts(sections: Sections): number[] {
  const { amountMinor, isVerified } = calculateTotal(sections);
  return isVerified
    ? getAmounts(sections.summaryRows.filter((row) => row.amountMinor > 2 * amountMinor))
    : [];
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
    isVerified: subtotalMinor === itemSumMinor,
    resultRow: rowsBelow[adjustments.length],
  };
}
