import {
  applyDebtBatch,
  type Changes,
  type CreateDebtBatchRequest,
  type RuleContext,
  sumByCurrency,
} from '@dueleaf/domain';

import type { FieldValues } from './fieldValues';
import { joinDebtorNames } from './joinDebtorNames';
import type { Correction, WriteIds, WriteType } from './WriteType';
import { type Account, countLimitedDebts } from '../account/account';
import type { BatchContent, BatchSource, SubmittedWrite, WriteSubject } from '../queue/writes';

type SubmittedBatch = SubmittedWrite<'createDebtBatch' | 'createReceiptDebts'>;

const BATCH_CORRECTIONS: Record<BatchSource, Correction> = {
  import: { action: 'correct', route: { name: 'Import', params: {} } },
  split: { action: 'correct', route: { name: 'Split', params: {} } },
};

function getBatchIds({ debtors = [], debts }: BatchContent): WriteIds {
  const newDebtorIds = new Set(debtors.map(({ id }) => id));
  return {
    created: [...newDebtorIds, ...debts.map(({ id }) => id)],
    required: debts.map(({ debtorId }) => debtorId).filter((id) => !newDebtorIds.has(id)),
  };
}

function buildBatchRequest(write: SubmittedBatch): CreateDebtBatchRequest {
  const { debtors, debts, groupTitle, submittedAt } = write;
  const addedAddresses = write.type === 'createDebtBatch' ? write.addedAddresses : undefined;
  return {
    debts: debts.map((debt) => ({ ...debt, submittedAt })),
    debtors,
    groupTitle,
    addedAddresses,
  };
}

function applyBatch(write: SubmittedBatch, account: Account, context: RuleContext): Changes {
  const records = {
    debtors: Object.values(account.debtors),
    openDebtCount: countLimitedDebts(account, context.plan),
  };
  const receiptId = write.type === 'createReceiptDebts' ? write.recordId : undefined;
  return applyDebtBatch(records, { ...buildBatchRequest(write), receiptId }, context);
}

function getBatchSubject(
  { debtors = [], debts, groupTitle }: BatchContent,
  account: Account,
): WriteSubject {
  const sums = sumByCurrency(debts);

  return {
    name: joinDebtorNames(
      debts,
      (id) => (account.debtors[id] ?? debtors.find((debtor) => debtor.id === id))?.name,
    ),
    title: groupTitle,
    amount: sums.length === 1 ? sums[0] : undefined,
  };
}

function getBatchContent({ debtors = [], debts, groupTitle }: BatchContent): FieldValues[] {
  return [{ groupTitle }, ...debts, ...debtors];
}

export const DEBT_BATCH: WriteType<'createDebtBatch'> = {
  kind: 'create',
  getIds: getBatchIds,
  getRequest: (write) => ({ method: 'POST', url: '/debts/batch', data: buildBatchRequest(write) }),
  applyRule: applyBatch,
  getSubject: getBatchSubject,
  getContent: getBatchContent,
  getCorrection: ({ source }) => BATCH_CORRECTIONS[source],
  getCurrentValues: () => undefined,
};

export const RECEIPT_SPLIT: WriteType<'createReceiptDebts'> = {
  kind: 'create',
  getIds: getBatchIds,
  getRequest: (write) => ({
    method: 'POST',
    url: `/receipts/${write.recordId}/debts`,
    data: { ...write.receipt, ...buildBatchRequest(write) },
  }),
  applyRule: applyBatch,
  getSubject: getBatchSubject,
  getContent: (write) => [...getBatchContent(write), write.receipt],
  getCorrection: () => BATCH_CORRECTIONS.split,
  getCurrentValues: () => undefined,
};
