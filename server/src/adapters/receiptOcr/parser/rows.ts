/** A printed line. Its amount is the rightmost one, which is the line total of an item. */
export type TextRow = { label: string; amount: RowAmount | null };

export type RowAmount = {
  amountMinor: number;
  /** The decimal separator was illegible, so the digits may not be an amount at all. */
  isUncertain: boolean;
  isInPriceColumn: boolean;
  hasOtherAmounts: boolean;
};

export type RowKind =
  /** Any row without a keyword. Below the items, it may be a tax or a total by another name. */
  | 'item'
  | 'discount'
  | 'subtotal'
  | 'tax'
  /** A tip or service charge that is part of the total. */
  | 'tip'
  | 'rounding'
  | 'total'
  | 'tendered'
  | 'change'
  /** Not part of the bill: a suggested tip, a tax table, a count or a reference number. */
  | 'note';

export type AmountRow = RowAmount & { label: string; kind: RowKind };

export function hasKind(row: AmountRow, ...kinds: RowKind[]): boolean {
  return kinds.includes(row.kind);
}

export function sumAmounts(rows: readonly AmountRow[]): number {
  return rows.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}

export function isItemOrDiscount(row: AmountRow): boolean {
  return hasKind(row, 'item', 'discount');
}
