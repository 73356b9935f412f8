import {
  findSummaryIndex,
  getAdjustedAmounts,
  getAdjustedItemSums,
  isPlainItem,
} from './arithmetic';
import { type AmountRow, hasKind } from './rows';

export type Total = { amountMinor: number; rowIndex: number; score: number };

type Candidate = { row: AmountRow; rowIndex: number; rows: readonly AmountRow[] };

const MIN_SCORE = 3;

const EVIDENCE: [weight: number, isPresent: (candidate: Candidate) => boolean][] = [
  [3, hasTotalKeyword],
  [1, isLastSumBeforePayment],
  [3, equalsAdjustedSubtotal],
  [2, equalsAdjustedItemSum],
  [3, equalsNetPayment],
  [1, isRepeated],
  [-6, isIntermediateSum],
  [-3, isSmallerThanItems],
];

export function findTotal(rows: readonly AmountRow[]): Total | null {
  const summaryIndex = findSummaryIndex(rows);
  const totals = rows
    .map((row, rowIndex) => ({ row, rowIndex, rows }))
    .filter(({ row, rowIndex }) => rowIndex >= summaryIndex && canBeTotal(row))
    .map(scoreCandidate)
    .toSorted((left, right) => right.score - left.score);

  const [best] = totals;
  if (!best || best.score < MIN_SCORE) {
    return null;
  }
  const isTied = totals.some(
    (total) => total.score === best.score && total.amountMinor !== best.amountMinor,
  );
  return isTied ? null : best;
}

function canBeTotal(row: AmountRow): boolean {
  return row.amountMinor > 0 && hasKind(row, 'total', 'subtotal', 'tendered', 'item', 'rounding');
}

function scoreCandidate(candidate: Candidate): Total {
  const score = EVIDENCE.reduce(
    (sum, [weight, isPresent]) => sum + (isPresent(candidate) ? weight : 0),
    0,
  );
  return { amountMinor: candidate.row.amountMinor, rowIndex: candidate.rowIndex, score };
}

function hasTotalKeyword({ row }: Candidate): boolean {
  return row.kind === 'total';
}

function isLastSumBeforePayment({ row, rows }: Candidate): boolean {
  const paymentIndex = rows.findIndex((other) => hasKind(other, 'tendered', 'change'));
  const billRows = paymentIndex === -1 ? rows : rows.slice(0, paymentIndex);
  const lastSumRow = billRows.findLast(
    (other) => hasKind(other, 'subtotal', 'total') && other.amountMinor > 0,
  );
  return lastSumRow?.amountMinor === row.amountMinor;
}

function equalsAdjustedSubtotal({ rowIndex, rows }: Candidate): boolean {
  return rows.some((_, baseIndex) => isDerivedFrom(rows, rowIndex, baseIndex));
}

function isIntermediateSum({ row, rows }: Candidate): boolean {
  return rows.some(
    (base, baseIndex) =>
      base.amountMinor === row.amountMinor &&
      rows.some((_, index) => isDerivedFrom(rows, index, baseIndex)),
  );
}

function isDerivedFrom(rows: readonly AmountRow[], rowIndex: number, baseIndex: number): boolean {
  const row = rows[rowIndex];
  const base = rows[baseIndex];
  if (
    !row ||
    !base ||
    baseIndex >= rowIndex ||
    row.amountMinor === base.amountMinor ||
    !canBeTotal(row)
  ) {
    return false;
  }
  const isBase =
    base.amountMinor > 0 &&
    (hasKind(base, 'subtotal', 'total') || baseIndex === findSummaryIndex(rows) - 1);
  return isBase && getAdjustedAmounts(rows, baseIndex, rowIndex).includes(row.amountMinor);
}

function equalsAdjustedItemSum({ row, rowIndex, rows }: Candidate): boolean {
  return getAdjustedItemSums(rows, rowIndex).includes(row.amountMinor);
}

function equalsNetPayment({ row, rows }: Candidate): boolean {
  const changeMinor = rows.find((other) => other.kind === 'change')?.amountMinor ?? 0;
  return rows.some(
    (other, index) =>
      other !== row &&
      (other.kind === 'tendered' || (changeMinor > 0 && rows[index + 1]?.kind === 'change')) &&
      other.amountMinor - changeMinor === row.amountMinor,
  );
}

function isRepeated({ row, rows }: Candidate): boolean {
  return rows.some((other) => other !== row && other.amountMinor === row.amountMinor);
}

function isSmallerThanItems({ row, rows }: Candidate): boolean {
  const itemRows = rows.slice(0, findSummaryIndex(rows)).filter(isPlainItem);
  const hasDiscount = rows.some((other) => other.amountMinor < 0 && other.kind !== 'rounding');
  return (
    !hasDiscount &&
    itemRows.filter((item) => item.amountMinor * 0.9 > row.amountMinor).length * 2 >=
      Math.max(itemRows.length, 1)
  );
}
