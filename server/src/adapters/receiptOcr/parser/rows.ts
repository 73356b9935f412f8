import { getSum } from '../statistics';

/** A printed line. Its amount is the rightmost one, which is the line total of an item. */
export type TextRow = {
  label: string;
  amount: RowAmount | null;
  /** The x at which `label` starts, in median box heights. */
  indent: number;
};

type RowAmount = {
  amountMinor: number;
  /** The decimal separator was illegible, so the digits may not be an amount at all. */
  isMalformed: boolean;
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
  | 'change';

export type AmountRow = RowAmount &
  Omit<TextRow, 'amount'> & {
    kind: RowKind;
    /** The index of the `TextRow` from which this row was created. */
    rowIndex: number;
  };

export function hasKind(row: AmountRow, ...kinds: RowKind[]): boolean {
  return kinds.includes(row.kind);
}

export function isItemOrDiscount(row: AmountRow): boolean {
  return hasKind(row, 'item', 'discount');
}

/** Returns true for an item or discount with a well-formed amount in the price column. */
export function isReliableItem(row: AmountRow): boolean {
  return isItemOrDiscount(row) && row.isInPriceColumn && !row.isMalformed;
}

export function isCharge(row: AmountRow): boolean {
  return hasKind(row, 'tax', 'tip', 'rounding');
}

export function isAdjustment(row: AmountRow): boolean {
  return isCharge(row) || row.kind === 'discount';
}

export function isSum(row: AmountRow): boolean {
  return hasKind(row, 'subtotal', 'total');
}

export function isPayment(row: AmountRow): boolean {
  return hasKind(row, 'tendered', 'change');
}

export function getAmounts(rows: readonly AmountRow[]): number[] {
  return rows.map(({ amountMinor }) => amountMinor);
}

export function sumAmounts(rows: readonly AmountRow[]): number {
  return getSum(getAmounts(rows));
}

export function sliceRowsBefore(
  rows: AmountRow[],
  isEnd: (row: AmountRow) => boolean,
): AmountRow[] {
  const endIndex = rows.findIndex(isEnd);
  return endIndex === -1 ? rows : rows.slice(0, endIndex);
}
