import {
  getCalculatedTotal,
  getCorrectedTotal,
  getTotalsWithMisreadSymbol,
} from './calculatedTotal';
import type { Sections } from './splitSections';
import * as evidence from './totalEvidence';

type Total = { amountMinor: number | null; score: number; isConfirmed: boolean };

const EVIDENCE_WEIGHTS: [getAmounts: (sections: Sections) => number[], weight: number][] = [
  [evidence.getLabelledTotals, 3],
  [evidence.getDerivedAmounts, 3],
  [evidence.getNetPayments, 3],
  [evidence.getAmountsMatchingItems, 2],
  [getCalculatedTotal, 2],
  [getCorrectedTotal, 2],
  [evidence.getLastSumBeforePayment, 1],
  [evidence.getRepeatedAmounts, 1],
  [evidence.getMalformedAmounts, -1],
  [getTotalsWithMisreadSymbol, -2],
  [evidence.getSumsBeforeLargerTotal, -3],
  [evidence.getAmountsBelowItemPrice, -3],
  [evidence.getIntermediateSums, -8],
];

/** Exceeds every weight in `EVIDENCE_WEIGHTS`, so a total needs at least two kinds of evidence. */
const MIN_SCORE = 4;
/** Exceeds 5, the score of a keyword (3), the last position (1) and a repetition (1). */
const MIN_CONFIRMED_SCORE = 6;

/**
 * Returns the amount with the highest score. `amountMinor` is null on a tie or below `MIN_SCORE`.
 */
export function findTotal(sections: Sections): Total {
  const scoreByAmount = new Map<number, number>();
  for (const [getAmounts, weight] of EVIDENCE_WEIGHTS) {
    for (const amountMinor of new Set(getAmounts(sections))) {
      scoreByAmount.set(amountMinor, (scoreByAmount.get(amountMinor) ?? 0) + weight);
    }
  }

  const [best, secondBest] = [...scoreByAmount]
    .map(([amountMinor, score]) => ({ amountMinor, score }))
    .filter(({ amountMinor, score }) => amountMinor > 0 && score >= MIN_SCORE)
    .toSorted((left, right) => right.score - left.score);
  if (!best || best.score === secondBest?.score) {
    return { amountMinor: null, score: 0, isConfirmed: false };
  }
  return { ...best, isConfirmed: best.score >= MIN_CONFIRMED_SCORE };
}
