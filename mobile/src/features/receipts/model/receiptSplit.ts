import { type Currency, getMinorDigits } from '@dueleaf/domain';

/** The participant id of the lender, whose share creates no debt. */
export const LENDER_ID = 'lender';

export interface SplitItem {
  id: string;
  label: string;
  /** Negative for a discount. */
  amountMinor: number;
  participantIds: string[];
}

export interface ReceiptSplit {
  currency: Currency;
  /** Null while no total is known, in which case the items' sum is used. */
  totalMinor: number | null;
  items: SplitItem[];
  /** Debtors in the order in which they were added, then the lender. */
  participantIds: string[];
  mode: 'even' | 'items';
  /**
   * Whether `getDifferenceMinor(split)` is distributed in proportion to the item subtotals.
   * Defaults to false, because the difference may be a recognition error.
   */
  sharesDifference: boolean;
}

export function createEmptySplit(currency: Currency): ReceiptSplit {
  return {
    currency,
    totalMinor: null,
    items: [],
    participantIds: [],
    mode: 'even',
    sharesDifference: false,
  };
}

export function sumAmounts(entries: readonly { amountMinor: number }[]): number {
  return entries.reduce((sum, entry) => sum + entry.amountMinor, 0);
}

export function getTotalMinor(split: ReceiptSplit): number {
  return split.totalMinor ?? Math.max(sumAmounts(split.items), 0);
}

/** Returns the total minus the assignable items, which leaves tax, tip and unassigned discounts. */
export function getDifferenceMinor(split: ReceiptSplit): number {
  const assignableItems = split.items.filter(
    (item) => item.amountMinor > 0 || item.participantIds.length > 0,
  );
  return getTotalMinor(split) - sumAmounts(assignableItems);
}

function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

export function toggleParticipant(split: ReceiptSplit, participantId: string): ReceiptSplit {
  const ids = toggleId(split.participantIds, participantId);
  return {
    ...split,
    participantIds: [
      ...ids.filter((id) => id !== LENDER_ID),
      ...ids.filter((id) => id === LENDER_ID),
    ],
    items: split.items.map((item) => ({
      ...item,
      participantIds: item.participantIds.filter((id) => ids.includes(id)),
    })),
  };
}

/** Replaces the item with the id of `item`, or appends `item`. */
export function upsertItem(split: ReceiptSplit, item: SplitItem): ReceiptSplit {
  const items = split.items.map((otherItem) => (otherItem.id === item.id ? item : otherItem));
  return { ...split, items: items.includes(item) ? items : [...items, item] };
}

export function removeItem(split: ReceiptSplit, itemId: string): ReceiptSplit {
  return { ...split, items: split.items.filter((item) => item.id !== itemId) };
}

export function toggleAssignment(
  split: ReceiptSplit,
  item: SplitItem,
  participantId: string,
): ReceiptSplit {
  return upsertItem(split, {
    ...item,
    participantIds: toggleId(item.participantIds, participantId),
  });
}

/**
 * Changes the currency without conversion. Rescales minor units so that 1200.00 EUR becomes 1200
 * JPY.
 */
export function changeCurrency(split: ReceiptSplit, currency: Currency): ReceiptSplit {
  function rescaleAmount(amountMinor: number): number {
    return Math.round(
      (amountMinor * 10 ** getMinorDigits(currency)) / 10 ** getMinorDigits(split.currency),
    );
  }

  return {
    ...split,
    currency,
    totalMinor: split.totalMinor && rescaleAmount(split.totalMinor),
    items: split.items
      .map((item) => ({ ...item, amountMinor: rescaleAmount(item.amountMinor) }))
      .filter((item) => item.amountMinor !== 0),
  };
}
