import {
  type BillSplit,
  buildDebtor,
  createEmptySplit,
  type Currency,
  getDebtFields,
  getSplitTotalMinor,
  pickFields,
  type ReceiptContent,
  type RuleContext,
} from '@dueleaf/domain';

import {
  applyDraftEdit,
  createDrafts,
  type DraftDebt,
  type DraftRecords,
  getGroupSender,
} from './draftDebts';
import { addParticipants, applyReceipt } from './splitEdits';
import type { SplitState } from './splitState';
import type { Write, WriteOfType } from '../../../shared/offline/queue/writes';
import { advanceDates } from '../../debts/model/debtFormValues';

export type SplitWrite = WriteOfType<'createDebtBatch' | 'createReceiptDebts'>;

interface WriteOptions {
  /** Its debt ids are reused, because later writes may refer to them. */
  refusedWrite: SplitWrite | undefined;
  generateUuid: () => string;
}

export function isSplitWrite(write: Write): write is SplitWrite {
  return write.type === 'createDebtBatch' || write.type === 'createReceiptDebts';
}

function getReceiptContent(split: BillSplit, debtorIds: string[]): ReceiptContent {
  return {
    currency: split.currency,
    totalMinor: getSplitTotalMinor(split),
    items: split.items.map(({ label, amountMinor, participantIds }) => ({
      label,
      amountMinor,
      debtorIds: debtorIds.filter((id) => split.mode !== 'items' || participantIds.includes(id)),
    })),
  };
}

export function buildSplitWrite(
  { receiptId, split, newDebtors, settings }: SplitState,
  drafts: DraftDebt[],
  { refusedWrite, generateUuid }: WriteOptions,
): SplitWrite {
  const debts = drafts.map(({ fields }) => {
    const refusedDebt = refusedWrite?.debts.find(({ debtorId }) => debtorId === fields.debtorId);
    return { ...fields, id: refusedDebt?.id ?? generateUuid() };
  });
  const debtorIds = debts.map(({ debtorId }) => debtorId);
  const debtors = newDebtors
    .filter(({ id }) => debtorIds.includes(id))
    .map(({ id, name }) => ({ id, name }));
  const content = { debts, debtors, groupTitle: settings.title, split };

  if (receiptId) {
    const receipt = getReceiptContent(split, debtorIds);
    return { type: 'createReceiptDebts', recordId: receiptId, receipt, ...content };
  }
  return { type: 'createDebtBatch', recordId: generateUuid(), source: 'split', ...content };
}

/** Reconstructs the `split` of a write that has none, with its debts as exact amounts. */
function inferSplit(write: SplitWrite, currency: Currency): BillSplit {
  const emptySplit = createEmptySplit(currency);
  const split = 'receipt' in write ? applyReceipt(emptySplit, write.receipt) : emptySplit;

  return {
    ...addParticipants(
      split,
      write.debts.map(({ debtorId }) => debtorId),
    ),
    mode: 'exact',
    exactAmounts: Object.fromEntries(write.debts.map((debt) => [debt.debtorId, debt.amountMinor])),
  };
}

/** Returns the state from which `createDrafts` reproduces the debts of `write`. */
export function restoreSplitState(
  write: SplitWrite,
  records: DraftRecords,
  context: RuleContext,
): SplitState {
  const debts = write.debts.map((debt) => advanceDates(debt, context.today));
  const [firstDebt] = debts;
  if (!firstDebt) {
    throw new RangeError(`write ${write.recordId} has no debts, expected at least 1`);
  }

  const state: SplitState = {
    step: 'review',
    receiptId: 'receipt' in write ? write.recordId : undefined,
    split: write.split ?? inferSplit(write, firstDebt.currency),
    newDebtors: (write.debtors ?? []).map((debtor) => buildDebtor(debtor, context)),
    settings: {
      ...pickFields(firstDebt, ['startDate', 'dueDate', 'reminderIntervalDays', 'reminderTone']),
      title: write.groupTitle ?? firstDebt.title,
      sender: getGroupSender(debts),
    },
    editsByDebtorId: {},
  };

  return createDrafts(state, records, context).reduce((editedState, draft) => {
    const debt = debts.find(({ debtorId }) => debtorId === draft.fields.debtorId);
    return applyDraftEdit(editedState, draft, getDebtFields({ ...draft.fields, ...debt }));
  }, state);
}
