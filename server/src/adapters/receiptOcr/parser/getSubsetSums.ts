import type { AmountRow } from './rows';

/** Limits the number of subsets, and so the probability of a coincidental match. */
const MAX_ROW_COUNT = 6;

/**
 * Returns the sum of every subset of `rows`, because a tax or discount may already be included in
 * the prices, or repeat other rows. A rounding counts with either sign.
 */
export function getSubsetSums(rows: readonly AmountRow[]): number[] {
  let sums = [0];
  for (const { kind, amountMinor } of rows.slice(0, MAX_ROW_COUNT)) {
    const terms = kind === 'rounding' ? [0, amountMinor, -amountMinor] : [0, amountMinor];
    sums = sums.flatMap((sum) => terms.map((term) => sum + term));
  }
  return sums;
}
