import { KEYWORDS } from './keywords';
import { getWords, matchesKeywords } from './matchKeywords';
import { type AmountRow, isPlainItem, isSum, type RowKind, sumAmounts, type TextRow } from './rows';

/** A tax, tip or discount is smaller than this fraction of the bill. */
const MAX_ADJUSTMENT_RATIO = 0.6;

/** Gives each row of the bill its kind. Drops notes, zero amounts, suggested tips and tax tables. */
export function classifyRows(textRows: readonly TextRow[]): AmountRow[] {
  const rows: AmountRow[] = [];
  let isInFooter = false;

  for (const [index, textRow] of textRows.entries()) {
    const { label, amount } = textRow;
    isInFooter ||= hasTotal(rows) && startsFooter(textRow, textRows.slice(index + 1, index + 3));
    if (!amount || amount.amountMinor === 0 || matchesKeywords(label, KEYWORDS.note)) {
      continue;
    }
    const kind = findKind(label, amount.amountMinor, rows);
    if (!isInFooter || canFollowFooter(label, kind)) {
      rows.push({ ...amount, label, kind, amountMinor: applySign(amount.amountMinor, kind) });
    }
  }
  return rows;
}

/** Whether `row`, which is below a total, starts the suggested tips or a tax table. */
function startsFooter(row: TextRow, nextRows: TextRow[]): boolean {
  return (
    matchesKeywords(row.label, KEYWORDS.footerHeading) ||
    (row.amount?.hasOtherAmounts === true && matchesKeywords(row.label, KEYWORDS.total)) ||
    (isTipPercentage(row) && nextRows.some(isTipPercentage))
  );
}

function isTipPercentage({ label }: TextRow): boolean {
  return (
    label.includes('%') && (getWords(label).length === 0 || matchesKeywords(label, KEYWORDS.tip))
  );
}

function canFollowFooter(label: string, kind: RowKind): boolean {
  return (
    kind === 'tendered' || kind === 'change' || matchesKeywords(label, KEYWORDS.finalQualifier)
  );
}

function findKind(label: string, amountMinor: number, rowsAbove: AmountRow[]): RowKind {
  const sumKind = findSumKind(label);
  const adjustmentKind = findKeywordKind(label, ['rounding', 'discount', 'tip', 'tax']);
  const paymentKind = findKeywordKind(label, ['change', 'tendered']);

  // The amount tells "Total tax" from "Total with tax" in every language.
  if (sumKind && adjustmentKind) {
    return isAdjustmentSize(amountMinor, rowsAbove) ? adjustmentKind : sumKind;
  }
  // "Total paid" is the total only if there is no other sum.
  if (sumKind && paymentKind) {
    return rowsAbove.some(isSum) ? paymentKind : sumKind;
  }
  return sumKind ?? adjustmentKind ?? paymentKind ?? (amountMinor < 0 ? 'discount' : 'item');
}

function findSumKind(label: string): RowKind | undefined {
  const kind = findKeywordKind(label, ['subtotal', 'total']);
  return kind && matchesKeywords(label, KEYWORDS.partialQualifier) ? 'subtotal' : kind;
}

function findKeywordKind(label: string, kinds: Exclude<RowKind, 'item'>[]): RowKind | undefined {
  return kinds.find((kind) => matchesKeywords(label, KEYWORDS[kind]));
}

function isAdjustmentSize(amountMinor: number, rowsAbove: AmountRow[]): boolean {
  const billMinor =
    rowsAbove.findLast(isSum)?.amountMinor ?? sumAmounts(rowsAbove.filter(isPlainItem));
  return amountMinor < billMinor * MAX_ADJUSTMENT_RATIO;
}

function hasTotal(rows: AmountRow[]): boolean {
  return rows.some(({ kind }) => kind === 'total');
}

/** Receipts print discounts and payments with or without a minus sign. */
function applySign(amountMinor: number, kind: RowKind): number {
  if (kind === 'rounding') {
    return amountMinor;
  }
  return kind === 'discount' ? -Math.abs(amountMinor) : Math.abs(amountMinor);
}
