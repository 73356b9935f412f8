import {
  type BillSplit,
  getDifferenceMinor,
  getShareCount,
  getSplitTotalMinor,
  LENDER_ID,
  listSplitDebtorIds,
  type SplitItem,
  sumExactAmounts,
} from './billSplit';
import { sumAmounts } from '../money/balances';
import { splitAmountByWeights, sumWeights } from '../money/splitAmount';

export interface DebtorShare {
  debtorId: string;
  amountMinor: number;
}

export interface SplitShares {
  /** In the order of `participantIds`. */
  debtorShares: DebtorShare[];
  /** The total minus `debtorShares`, so it includes `unassignedMinor`. */
  lenderMinor: number;
  /** The part of the total that is assigned to nobody. Negative if too much is assigned. */
  unassignedMinor: number;
}

interface ModeResult {
  /** Starts with one amount for each of `listSplitDebtorIds`. */
  amounts: number[];
  unassignedMinor: number;
}

function splitByShareCounts(split: BillSplit): ModeResult {
  const totalMinor = getSplitTotalMinor(split);
  const weights = split.participantIds.map((id) => BigInt(getShareCount(split, id)));

  return weights.length > 0
    ? { amounts: splitAmountByWeights(totalMinor, weights), unassignedMinor: 0 }
    : { amounts: [], unassignedMinor: totalMinor };
}

/** If the lender is a participant, a positive remainder is their share. */
function splitByExactAmounts(split: BillSplit): ModeResult {
  const remainderMinor = getSplitTotalMinor(split) - sumExactAmounts(split);
  const includesLender = split.participantIds.includes(LENDER_ID);

  return {
    amounts: listSplitDebtorIds(split).map((id) => split.exactAmounts[id] ?? 0),
    unassignedMinor: includesLender ? Math.min(remainderMinor, 0) : remainderMinor,
  };
}

/** Returns a multiple of every item's participant count. */
function getCommonDenominator(items: SplitItem[]): bigint {
  const counts = new Set(items.map(({ participantIds }) => participantIds.length || 1));
  return [...counts].reduce((product, count) => product * BigInt(count), 1n);
}

/** Returns the exact sum of a participant's items, multiplied by `denominator`. At least 0. */
function getItemWeight(items: SplitItem[], participantId: string, denominator: bigint): bigint {
  const weight = sumWeights(
    items
      .filter((item) => item.participantIds.includes(participantId))
      .map((item) => (BigInt(item.amountMinor) * denominator) / BigInt(item.participantIds.length)),
  );
  return weight > 0n ? weight : 0n;
}

/** Distributes the items and the shared charges in proportion to each participant's items. */
function splitByItems(split: BillSplit): ModeResult {
  const { items } = split;
  const unsharedChargesMinor = split.sharesCharges ? 0 : split.chargesMinor + split.tipMinor;
  const unsharedDifferenceMinor = split.sharesDifference ? 0 : getDifferenceMinor(split);
  const assignableMinor = getSplitTotalMinor(split) - unsharedChargesMinor;
  const distributedMinor = assignableMinor - unsharedDifferenceMinor;

  const denominator = getCommonDenominator(items);
  const unassignedItems = items.filter(
    (item) => item.participantIds.length === 0 && item.amountMinor > 0,
  );
  const unassignedWeight = BigInt(sumAmounts(unassignedItems)) * denominator;
  // The lender pays the unassigned items, so both are one weight and are rounded once.
  const weights = [
    ...listSplitDebtorIds(split).map((id) => getItemWeight(items, id, denominator)),
    getItemWeight(items, LENDER_ID, denominator) + unassignedWeight,
  ];
  const weightSum = sumWeights(weights);
  if (weightSum === 0n || distributedMinor <= 0) {
    return { amounts: [], unassignedMinor: assignableMinor };
  }

  const unassignedItemsMinor = Number((BigInt(distributedMinor) * unassignedWeight) / weightSum);
  return {
    amounts: splitAmountByWeights(distributedMinor, weights),
    unassignedMinor: unassignedItemsMinor + unsharedDifferenceMinor,
  };
}

function splitByMode(split: BillSplit): ModeResult {
  switch (split.mode) {
    case 'even':
      return splitByShareCounts({ ...split, shareCounts: {} });
    case 'shares':
      return splitByShareCounts(split);
    case 'exact':
      return splitByExactAmounts(split);
    case 'items':
      return splitByItems(split);
  }
}

/** Rounds once, on each participant's exact sum, so that the shares add up to the total. */
export function computeShares(split: BillSplit): SplitShares {
  const { amounts, unassignedMinor } = splitByMode(split);
  const debtorShares = listSplitDebtorIds(split).map((debtorId, index) => ({
    debtorId,
    amountMinor: amounts[index] ?? 0,
  }));

  const lenderMinor = getSplitTotalMinor(split) - sumAmounts(debtorShares);
  return { debtorShares, lenderMinor, unassignedMinor };
}
