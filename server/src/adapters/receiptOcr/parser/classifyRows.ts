import { KEYWORDS } from './keywords';
import { getWords, matchesKeywords } from './matchKeywords';
import {
  type AmountRow,
  isReliableItem,
  isSum,
  type RowKind,
  sumAmounts,
  type TextRow,
} from './rows';

/** The upper bound of a tax, tip or discount, as a fraction of `billMinor`. */
const MAX_ADJUSTMENT_RATIO = 0.6;

/**
 * Assigns a `kind` to each row. Omits metadata, zero amounts, taxes that are included in the
 * prices, suggested tips and tax tables.
 */
export function classifyRows(textRows: readonly TextRow[]): AmountRow[] {
  const rows: AmountRow[] = [];
  let isBelowTotal = false;
  let isInFooter = false;

  for (const [index, textRow] of textRows.entries()) {
    const { label, amount, indent } = textRow;
    isInFooter ||= isBelowTotal && startsFooter(textRow, textRows.slice(index + 1, index + 3));
    isBelowTotal ||= rows.some(({ isMalformed }) => !isMalformed) && isBlankTotal(textRow);
    if (!amount || amount.amountMinor === 0 || matchesKeywords(label, KEYWORDS.metadata)) {
      continue;
    }
    const kind = findKind(label, amount.amountMinor, rows);
    const isIncludedTax = kind === 'tax' && matchesKeywords(label, KEYWORDS.inclusionQualifier);
    if (!isIncludedTax && (!isInFooter || canFollowFooter(label, kind))) {
      const amountMinor = normalizeSign(amount.amountMinor, kind);
      rows.push({ ...amount, amountMinor, label, indent, kind, rowIndex: index });
      isBelowTotal ||= kind === 'total';
    }
  }
  return rows;
}

/** Returns true if `row`, located below a total, starts the suggested tips or a tax table. */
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

  // "Total tax" and "Total with tax" match the same keywords, so `amountMinor` decides the kind.
  if (sumKind && adjustmentKind) {
    return isWithinAdjustmentRatio(amountMinor, rowsAbove) ? adjustmentKind : sumKind;
  }
  // "Total paid" is a payment if `rowsAbove` contains a subtotal or total.
  if (sumKind && paymentKind) {
    return rowsAbove.some(isSum) ? paymentKind : sumKind;
  }
  return sumKind ?? adjustmentKind ?? paymentKind ?? (amountMinor < 0 ? 'discount' : 'item');
}

function findSumKind(label: string): RowKind | undefined {
  // In "Balance inc VAT", only the first word matches a keyword of `Keywords.labels`.
  const [firstWord = ''] = matchesKeywords(label, KEYWORDS.inclusionQualifier)
    ? getWords(label)
    : [];
  const kind =
    findKeywordKind(label, ['subtotal', 'total']) ?? findKeywordKind(firstWord, ['total']);
  return kind && matchesKeywords(label, KEYWORDS.partialQualifier) ? 'subtotal' : kind;
}

function findKeywordKind(label: string, kinds: Exclude<RowKind, 'item'>[]): RowKind | undefined {
  return kinds.find((kind) => matchesKeywords(label, KEYWORDS[kind]));
}

function isWithinAdjustmentRatio(amountMinor: number, rowsAbove: AmountRow[]): boolean {
  const billMinor =
    rowsAbove.findLast(isSum)?.amountMinor ?? sumAmounts(rowsAbove.filter(isReliableItem));
  return amountMinor < billMinor * MAX_ADJUSTMENT_RATIO;
}

function isBlankTotal({ label, amount }: TextRow): boolean {
  return amount === null && matchesKeywords(label, KEYWORDS.total);
}

/** Makes a discount negative and other kinds positive. A rounding keeps its printed sign. */
function normalizeSign(amountMinor: number, kind: RowKind): number {
  if (kind === 'rounding') {
    return amountMinor;
  }
  return kind === 'discount' ? -Math.abs(amountMinor) : Math.abs(amountMinor);
}
