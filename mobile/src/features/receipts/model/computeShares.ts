import { splitAmountEvenly, splitAmountProportionally } from '@dueleaf/domain';

import {
  getTotalMinor,
  LENDER_ID,
  type ReceiptSplit,
  type SplitItem,
  sumAmounts,
} from './receiptSplit';

export interface Share {
  participantId: string;
  amountMinor: number;
}

/**
 * Splits `item.amountMinor` evenly among its participants. The first shares receive the remainder.
 */
function splitItem(item: SplitItem, participantIds: readonly string[]): Share[] {
  const assignedIds = participantIds.filter((id) => item.participantIds.includes(id));
  if (assignedIds.length === 0) {
    return [];
  }
  const parts = splitAmountEvenly(Math.abs(item.amountMinor), assignedIds.length);
  return createShares(
    assignedIds,
    parts.map((part) => part * Math.sign(item.amountMinor)),
  );
}

function createShares(participantIds: readonly string[], amounts: readonly number[]): Share[] {
  return participantIds.map((participantId, index) => ({
    participantId,
    amountMinor: amounts[index] ?? 0,
  }));
}

function splitByItems(split: ReceiptSplit): number[] {
  const itemShares = split.items.flatMap((item) => splitItem(item, split.participantIds));
  const subtotals = split.participantIds.map((id) =>
    Math.max(sumAmounts(itemShares.filter((share) => share.participantId === id)), 0),
  );
  if (!split.sharesDifference || subtotals.every((subtotal) => subtotal === 0)) {
    return subtotals;
  }

  // `unassignedMinor` is an extra weight, so that unassigned items are not distributed like tax. It
  // excludes unassigned discounts, which therefore reduce every share.
  const unassignedMinor = sumAmounts(
    split.items.filter((item) => item.participantIds.length === 0 && item.amountMinor > 0),
  );
  return splitAmountProportionally(getTotalMinor(split), [...subtotals, unassignedMinor]);
}

export function computeShares(split: ReceiptSplit): Share[] {
  const { participantIds, mode } = split;
  if (participantIds.length === 0) {
    return [];
  }
  return createShares(
    participantIds,
    mode === 'even'
      ? splitAmountEvenly(getTotalMinor(split), participantIds.length)
      : splitByItems(split),
  );
}

/** Whether `share` becomes a debt. The lender's own share and an empty share do not. */
export function isDebtShare(share: Share): boolean {
  return share.participantId !== LENDER_ID && share.amountMinor > 0;
}
