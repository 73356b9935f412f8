import {
  applyDebtDeletion,
  applyDebtEdit,
  applyDisputeDismissal,
  applyStatusAction,
  debtFieldsSchema,
  getConfirmedTotalMinor,
  getDebtFields,
  isOpenStatus,
  listDebtsOfClaim,
  listEditedDebtorIds,
  pickFields,
  statusActionSchema,
} from '@dueleaf/domain';

import { getDebtSubject } from './getDebtSubject';
import type { WriteType } from './WriteType';
import { findSeriesOfDebt, getRecord, getStatusActionRecords } from '../account/account';

export const DEBT_EDIT: WriteType<'updateDebt'> = {
  kind: 'edit',
  getIds: ({ recordId, fields }) => ({
    changed: [recordId],
    required: fields.debtorId ? [fields.debtorId] : [],
  }),
  getRequest: ({ recordId, fields, submittedAt, expected, applyToSeries }) => ({
    method: 'PATCH',
    url: `/debts/${recordId}`,
    data: { ...fields, submittedAt, expected, applyToSeries },
  }),
  applyRule({ recordId, fields, submittedAt, expected, applyToSeries }, account, context) {
    const debt = getRecord(account.debts, recordId);
    const series = findSeriesOfDebt(account, debt);
    const debtors = listEditedDebtorIds(debt, series, fields).flatMap(
      (id) => account.debtors[id] ?? [],
    );
    const payments = Object.values(account.payments).filter(({ debtId }) => debtId === recordId);
    const request = { ...fields, submittedAt, expected, applyToSeries };
    return applyDebtEdit({ debt, payments, series, debtors }, request, context);
  },
  getSubject: ({ recordId, fields }, account) =>
    getDebtSubject(account, { ...account.debts[recordId], ...fields }),
  getContent: ({ fields }) => [fields],
  getSnapshot: ({ recordId }, { debts }) => debts[recordId] && getDebtFields(debts[recordId]),
  getCorrection({ recordId, fields, snapshot, idempotencyKey }, { debts }) {
    const debt = debts[recordId];
    if (debt) {
      const isEditable = isOpenStatus(debt.status) || 'notes' in fields;
      return isEditable
        ? { action: 'correct', route: { name: 'DebtEditor', params: { debtId: recordId } } }
        : null;
    }

    // The series of the deleted debt continues, so the new debt starts none by default.
    const { data } = debtFieldsSchema.safeParse({ ...snapshot, recurrence: 'none', ...fields });
    return data
      ? {
          action: 'saveAsNew',
          route: { name: 'DebtEditor', params: {} },
          draft: { type: 'createDebt', recordId: idempotencyKey, fields: data },
        }
      : null;
  },
  getCurrentValues: ({ recordId }, { debts }) => debts[recordId],
};

export const STATUS_ACTION: WriteType<'changeDebtStatus'> = {
  kind: 'action',
  getIds: ({ recordId }) => ({ changed: [recordId] }),
  getRequest: (write) => ({
    method: 'POST',
    url: `/debts/${write.recordId}/${write.action}`,
    data: pickFields(write, statusActionSchema.keyof().options),
  }),
  applyRule: (write, account, context) =>
    applyStatusAction(getStatusActionRecords(account, write.recordId), write, context),
  getSubject: ({ recordId }, account) => getDebtSubject(account, account.debts[recordId]),
  getContent: (write) => [pickFields(write, ['paidDate', 'notifyDebtor', 'reason', 'message'])],
  getCorrection: ({ recordId, action }, { debts }) =>
    action === 'reject' && debts[recordId]?.claimedAt ? { action: 'correct' } : null,
  getCurrentValues: ({ recordId }, { debts }) => debts[recordId],
  getCurrentPreconditions({ recordId, expectedTotalMinor }, account) {
    if (expectedTotalMinor === undefined) {
      return {};
    }

    const { debt, claimedDebts } = getStatusActionRecords(account, recordId);
    return { expectedTotalMinor: getConfirmedTotalMinor(listDebtsOfClaim(debt, claimedDebts)) };
  },
};

export const DISPUTE_DISMISSAL: WriteType<'dismissDispute'> = {
  kind: 'action',
  getIds: ({ recordId }) => ({ changed: [recordId] }),
  getRequest: ({ recordId, expected, message }) => ({
    method: 'POST',
    url: `/debts/${recordId}/dismiss-dispute`,
    data: { expected, message },
  }),
  applyRule: (write, account, context) =>
    applyDisputeDismissal(getRecord(account.debts, write.recordId), write, context),
  getSubject: ({ recordId }, account) => getDebtSubject(account, account.debts[recordId]),
  getContent: ({ message }) => (message ? [{ message }] : []),
  getCorrection: ({ recordId }, { debts }) =>
    debts[recordId]?.disputedAt ? { action: 'correct' } : null,
  getCurrentValues: ({ recordId }, { debts }) => debts[recordId],
};

export const DEBT_DELETION: WriteType<'deleteDebt'> = {
  kind: 'delete',
  getIds: ({ recordId }) => ({ changed: [recordId] }),
  getRequest: ({ recordId, expected, applyToSeries }) => ({
    method: 'DELETE',
    url: `/debts/${recordId}`,
    data: expected || applyToSeries ? { expected, applyToSeries } : undefined,
  }),
  applyRule(write, account) {
    const debt = getRecord(account.debts, write.recordId);
    return applyDebtDeletion({ debt, series: findSeriesOfDebt(account, debt) }, write);
  },
  getSubject: ({ recordId }, account) => getDebtSubject(account, account.debts[recordId]),
  getContent: () => [],
  getCorrection: () => null,
  getCurrentValues: ({ recordId }, { debts }) => debts[recordId],
};
