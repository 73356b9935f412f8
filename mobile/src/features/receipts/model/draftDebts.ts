import type { DebtFields, ReceiptContent } from '@dueleaf/domain';

import { computeShares, isDebtShare } from './computeShares';
import { createEmptySplit, getTotalMinor, LENDER_ID, type ReceiptSplit } from './receiptSplit';

export interface DraftDebt {
  fields: DebtFields;
  /** The computed share. `fields.amountMinor` differs from it after a manual edit. */
  shareMinor: number;
}

/**
 * Returns one draft per debtor with a share. Keeps the edited fields of `previousDrafts`, but
 * resets `amountMinor` when the computed share or the currency changes.
 */
export function createDrafts(
  split: ReceiptSplit,
  previousDrafts: readonly DraftDebt[],
  defaultFields: DebtFields,
): DraftDebt[] {
  return computeShares(split)
    .filter(isDebtShare)
    .map(({ participantId: debtorId, amountMinor }) => {
      const previousDraft = previousDrafts.find((draft) => draft.fields.debtorId === debtorId);
      if (
        previousDraft?.shareMinor === amountMinor &&
        previousDraft.fields.currency === split.currency
      ) {
        return previousDraft;
      }
      const fields = {
        ...(previousDraft?.fields ?? defaultFields),
        debtorId,
        amountMinor,
        currency: split.currency,
      };
      return { fields, shareMinor: amountMinor };
    });
}

export function applyDraftEdit(drafts: readonly DraftDebt[], fields: DebtFields): DraftDebt[] {
  return drafts.map((draft) =>
    draft.fields.debtorId === fields.debtorId
      ? { ...draft, fields: { ...draft.fields, ...fields } }
      : draft,
  );
}

export function getReceiptContent(split: ReceiptSplit): ReceiptContent {
  return {
    currency: split.currency,
    totalMinor: getTotalMinor(split),
    items: split.items.map(({ label, amountMinor, participantIds }) => ({
      label,
      amountMinor,
      debtorIds: (split.mode === 'even' ? split.participantIds : participantIds).filter(
        (id) => id !== LENDER_ID,
      ),
    })),
  };
}

export function restoreSplit(
  { currency, totalMinor, items }: ReceiptContent,
  debtorIds: string[],
): ReceiptSplit {
  return {
    ...createEmptySplit(currency),
    totalMinor,
    participantIds: debtorIds,
    items: items.map(({ debtorIds: participantIds, ...item }, index) => ({
      ...item,
      id: String(index),
      participantIds,
    })),
  };
}
