import {
  applyDebtCreation,
  type Changes,
  type CreateDebtRequest,
  hasOpenDebtLimit,
  isOpenStatus,
  mergeChanges,
  type RuleContext,
  sumByCurrency,
} from '@dueleaf/domain';

import { getDebtSubject } from './getDebtSubject';
import type { WriteType } from './WriteType';
import { type Account, getRecord } from '../account/account';

function applyCreation(
  request: CreateDebtRequest & { id: string; receiptId?: string },
  account: Account,
  context: RuleContext,
): Changes {
  const debtor = getRecord(account.debtors, request.debtorId);
  // Counting reads every debt, so it is skipped on a plan that ignores `openDebtCount`.
  const openDebtCount = hasOpenDebtLimit(context.plan)
    ? Object.values(account.debts).filter(({ status }) => isOpenStatus(status)).length
    : 0;
  return applyDebtCreation({ debtor, openDebtCount }, request, context);
}

export const DEBT_CREATION: WriteType<'createDebt'> = {
  kind: 'create',
  getIds: ({ recordId, fields }) => ({ created: [recordId], required: [fields.debtorId] }),
  getRequest: ({ recordId: id, fields, submittedAt }) => ({
    method: 'POST',
    url: '/debts',
    data: { ...fields, id, submittedAt },
  }),
  applyRule: ({ recordId: id, fields, submittedAt }, account, context) =>
    applyCreation({ ...fields, id, submittedAt }, account, context),
  getSubject: ({ fields }, account) => getDebtSubject(account, fields),
  getContent: ({ fields }) => [fields],
  getCorrection: () => ({ action: 'correct', route: { name: 'DebtEditor', params: {} } }),
  getCurrentValues: () => undefined,
};

export const RECEIPT_SPLIT: WriteType<'createReceiptDebts'> = {
  kind: 'create',
  getIds: ({ debts }) => ({
    created: debts.map((debt) => debt.id),
    required: debts.map((debt) => debt.debtorId),
  }),
  getRequest: ({ recordId, receipt, debts, submittedAt }) => ({
    method: 'POST',
    url: `/receipts/${recordId}/debts`,
    data: { ...receipt, debts: debts.map((debt) => ({ ...debt, submittedAt })) },
  }),
  applyRule: ({ recordId: receiptId, debts, submittedAt }, account, context) =>
    mergeChanges(
      debts.map((debt) => applyCreation({ ...debt, receiptId, submittedAt }, account, context)),
    ),
  getSubject: ({ debts }, account) => ({
    name: debts.map((debt) => account.debtors[debt.debtorId]?.name).join(', '),
    amount: sumByCurrency(debts)[0],
  }),
  getContent: ({ receipt, debts }) => [...debts, receipt],
  getCorrection: () => ({ action: 'correct', route: { name: 'Receipt', params: {} } }),
  getCurrentValues: () => undefined,
};
