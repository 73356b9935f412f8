import { sumAmounts } from '../money/balances';
import type { Currency } from '../money/currencies';

/** The participant id of the lender, whose share creates no debt. */
export const LENDER_ID = 'lender';

export const SPLIT_MODES = ['even', 'shares', 'exact', 'items'] as const;

export interface SplitItem {
  id: string;
  label: string;
  /** Negative for a discount. An unassigned discount reduces every share. */
  amountMinor: number;
  participantIds: string[];
}

export interface BillSplit {
  currency: Currency;
  /** Excludes `tipMinor`. If it is null, the sum of the bill's parts is used. */
  totalMinor: number | null;
  /** The tax, service and tip that `totalMinor` includes in addition to `items`. */
  chargesMinor: number;
  /** A tip that was paid in addition to `totalMinor`. */
  tipMinor: number;
  items: SplitItem[];
  /** Debtors in the order in which they were added, then the lender. */
  participantIds: string[];
  mode: (typeof SPLIT_MODES)[number];
  /** Mode `shares`: the weight by participant id. The default is 1. */
  shareCounts: Record<string, number>;
  /** Mode `exact`: the amount in minor units by debtor id. */
  exactAmounts: Record<string, number>;
  /** Mode `items`: whether `chargesMinor` and `tipMinor` are shared, or paid by the lender. */
  sharesCharges: boolean;
  /** Mode `items`: whether `getDifferenceMinor` is shared. It may be a recognition error. */
  sharesDifference: boolean;
}

export function createEmptySplit(currency: Currency): BillSplit {
  return {
    currency,
    totalMinor: null,
    chargesMinor: 0,
    tipMinor: 0,
    items: [],
    participantIds: [],
    mode: 'even',
    shareCounts: {},
    exactAmounts: {},
    sharesCharges: true,
    sharesDifference: false,
  };
}

export function listSplitDebtorIds(split: BillSplit): string[] {
  return split.participantIds.filter((id) => id !== LENDER_ID);
}

export function getShareCount(split: BillSplit, participantId: string): number {
  return split.shareCounts[participantId] ?? 1;
}

export function sumExactAmounts(split: BillSplit): number {
  return listSplitDebtorIds(split).reduce((sum, id) => sum + (split.exactAmounts[id] ?? 0), 0);
}

function sumItemsAndCharges(split: BillSplit): number {
  return sumAmounts(split.items) + split.chargesMinor + split.tipMinor;
}

/** Returns what the lender paid, including `tipMinor`. */
export function getSplitTotalMinor(split: BillSplit): number {
  if (split.totalMinor !== null) {
    return split.totalMinor + split.tipMinor;
  }
  return split.mode === 'exact' ? sumExactAmounts(split) : Math.max(sumItemsAndCharges(split), 0);
}

/** Returns the part of the total that no item, charge or tip explains. */
export function getDifferenceMinor(split: BillSplit): number {
  return getSplitTotalMinor(split) - sumItemsAndCharges(split);
}
