import {
  type BillSplit,
  type Currency,
  getMinorDigits,
  getShareCount,
  LENDER_ID,
  type ReceiptContent,
  type SplitItem,
} from '@dueleaf/domain';

export function hasTotalOrItems(split: BillSplit): boolean {
  return split.totalMinor !== null || split.items.length > 0;
}

/** Replaces the total, the charges and the items, with their assignments. */
export function applyReceipt(
  split: BillSplit,
  { currency, totalMinor, items, chargesMinor = 0 }: ReceiptContent & { chargesMinor?: number },
): BillSplit {
  return {
    ...split,
    currency,
    totalMinor,
    chargesMinor,
    sharesDifference: false,
    items: items.map(({ debtorIds: participantIds, ...item }, index) => ({
      ...item,
      id: String(index),
      participantIds,
    })),
  };
}

function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

function setParticipants(split: BillSplit, ids: readonly string[]): BillSplit {
  const debtorIds = new Set(ids.filter((id) => id !== LENDER_ID));
  return {
    ...split,
    participantIds: ids.includes(LENDER_ID) ? [...debtorIds, LENDER_ID] : [...debtorIds],
    items: split.items.map((item) => ({
      ...item,
      participantIds: item.participantIds.filter((id) => ids.includes(id)),
    })),
  };
}

export function toggleParticipant(split: BillSplit, participantId: string): BillSplit {
  return setParticipants(split, toggleId(split.participantIds, participantId));
}

export function addParticipants(split: BillSplit, participantIds: readonly string[]): BillSplit {
  return setParticipants(split, [...split.participantIds, ...participantIds]);
}

/** Transfers the share of `oldId` to `newId`, which must not be a participant yet. */
export function replaceParticipant(split: BillSplit, oldId: string, newId: string): BillSplit {
  function replaceId(ids: string[]): string[] {
    return ids.map((id) => (id === oldId ? newId : id));
  }

  return {
    ...split,
    participantIds: replaceId(split.participantIds),
    items: split.items.map((item) => ({ ...item, participantIds: replaceId(item.participantIds) })),
    shareCounts: { ...split.shareCounts, [newId]: getShareCount(split, oldId) },
    exactAmounts: { ...split.exactAmounts, [newId]: split.exactAmounts[oldId] ?? 0 },
  };
}

/** Replaces the item with the id of `item`, or appends `item`. */
export function upsertItem(split: BillSplit, item: SplitItem): BillSplit {
  const items = split.items.map((otherItem) => (otherItem.id === item.id ? item : otherItem));
  return { ...split, items: items.includes(item) ? items : [...items, item] };
}

export function removeItem(split: BillSplit, itemId: string): BillSplit {
  return { ...split, items: split.items.filter((item) => item.id !== itemId) };
}

export function toggleAssignment(
  split: BillSplit,
  item: SplitItem,
  participantId: string,
): BillSplit {
  return upsertItem(split, {
    ...item,
    participantIds: toggleId(item.participantIds, participantId),
  });
}

/**
 * Changes the currency without conversion. Rescales minor units so that 1200.00 EUR becomes 1200
 * JPY.
 */
export function changeCurrency(split: BillSplit, currency: Currency): BillSplit {
  function rescaleAmount(amountMinor: number): number {
    return Math.round(
      (amountMinor * 10 ** getMinorDigits(currency)) / 10 ** getMinorDigits(split.currency),
    );
  }

  return {
    ...split,
    currency,
    totalMinor: split.totalMinor && rescaleAmount(split.totalMinor),
    chargesMinor: rescaleAmount(split.chargesMinor),
    tipMinor: rescaleAmount(split.tipMinor),
    exactAmounts: Object.fromEntries(
      Object.entries(split.exactAmounts).map(([id, amountMinor]) => [
        id,
        rescaleAmount(amountMinor),
      ]),
    ),
    items: split.items
      .map((item) => ({ ...item, amountMinor: rescaleAmount(item.amountMinor) }))
      .filter((item) => item.amountMinor !== 0),
  };
}
