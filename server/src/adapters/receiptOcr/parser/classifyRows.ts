import { KEYWORDS } from './keywords';
import { matchesKeywords } from './matchKeywords';
import {
  type AmountRow,
  hasKind,
  isItemOrDiscount,
  type RowAmount,
  type RowKind,
  sumAmounts,
  type TextRow,
} from './rows';

const ADJUSTMENT_KINDS = ['rounding', 'discount', 'tip', 'tax'] as const;
/** An adjustment is smaller than this fraction of the bill. */
const MAX_ADJUSTMENT_RATIO = 0.6;

/** Gives each row that has an amount its kind, from its keywords and its position. */
export function classifyRows(textRows: readonly TextRow[]): AmountRow[] {
  const rows: AmountRow[] = [];
  let isInFooter = false;

  for (const { label, amount } of textRows) {
    isInFooter ||= rows.some((row) => hasKind(row, 'total')) && startsFooter(label, amount);
    if (amount) {
      const kind = applyPosition(findKeywordKind(label, amount, rows), rows, isInFooter);
      rows.push({ ...amount, label, kind, amountMinor: applySign(amount.amountMinor, kind) });
    }
  }
  return rows;
}

/** Suggested tips and tax tables have a heading, or a row with a total beside other amounts. */
function startsFooter(label: string, amount: RowAmount | null): boolean {
  return (
    matchesKeywords(label, KEYWORDS.footerHeading) ||
    (amount?.hasOtherAmounts === true && matchesKeywords(label, KEYWORDS.total))
  );
}

function findKeywordKind(label: string, amount: RowAmount, rowsAbove: AmountRow[]): RowKind {
  function findMatch(kinds: readonly (RowKind & keyof typeof KEYWORDS)[]): RowKind | undefined {
    return kinds.find((kind) => matchesKeywords(label, KEYWORDS[kind]));
  }
  const sumKind = findMatch(['subtotal', 'total']);
  const adjustmentKind = findMatch(ADJUSTMENT_KINDS);

  // Only the amount tells "Total tax" from "Total with tax" in every language.
  if (sumKind && adjustmentKind) {
    return isAdjustmentSize(amount.amountMinor, rowsAbove) ? adjustmentKind : sumKind;
  }
  const paymentKind = findMatch(['change', 'tendered']);
  // "Total paid" is the total only if there is no other.
  if (sumKind && paymentKind) {
    return rowsAbove.some((row) => hasKind(row, 'total')) ? paymentKind : sumKind;
  }
  return findMatch(['note']) ?? sumKind ?? adjustmentKind ?? paymentKind ?? 'item';
}

function isAdjustmentSize(amountMinor: number, rowsAbove: AmountRow[]): boolean {
  const sumRow = rowsAbove.findLast((row) => hasKind(row, 'subtotal', 'total'));
  const billMinor =
    sumRow?.amountMinor ||
    sumAmounts(rowsAbove.filter((row) => isItemOrDiscount(row) && !row.isUncertain));
  return amountMinor < billMinor * MAX_ADJUSTMENT_RATIO;
}

function applyPosition(kind: RowKind, rowsAbove: AmountRow[], isInFooter: boolean): RowKind {
  if (kind === 'tendered' || kind === 'change') {
    // Among the items, "Card" or "Bar" is part of a product's name.
    return rowsAbove.some((row) => hasKind(row, 'subtotal', 'tax', 'total')) ? kind : 'item';
  }
  return isInFooter ? 'note' : kind;
}

/** Receipts print discounts and payments with or without a minus sign. */
function applySign(amountMinor: number, kind: RowKind): number {
  if (kind === 'item' || kind === 'rounding') {
    return amountMinor;
  }
  return kind === 'discount' ? -Math.abs(amountMinor) : Math.abs(amountMinor);
}
