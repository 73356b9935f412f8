import { getSubsetSums } from './getSubsetSums';
import { type AmountRow, getAmounts, isCharge, sumAmounts } from './rows';
import type { Sections } from './splitSections';

/**
 * Returns the sum of the tax, service, tip and rounding rows that lead from the items, or from a
 * subtotal, to `totalMinor`. Returns undefined if there are none, as when the prices include tax.
 */
export function findCharges(
  { summaryRows }: Sections,
  itemRows: AmountRow[],
  totalMinor: number | null,
): number | undefined {
  if (totalMinor === null) {
    return undefined;
  }

  const itemSumMinor = sumAmounts(itemRows);
  // A subtotal below `itemSumMinor` is a net amount. One above it indicates an unrecognized item.
  const subtotalRows = summaryRows.filter(
    (row) => row.kind === 'subtotal' && row.amountMinor > itemSumMinor,
  );
  const chargeSums = getSubsetSums(summaryRows.filter(isCharge));

  return [itemSumMinor, ...getAmounts(subtotalRows)]
    .map((baseMinor) => totalMinor - baseMinor)
    .find((chargesMinor) => chargesMinor !== 0 && chargeSums.includes(chargesMinor));
}
