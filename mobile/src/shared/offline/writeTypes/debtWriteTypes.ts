import {
  applyDebtDeletion,
  applyDebtEdit,
  applyDisputeDismissal,
  applyStatusAction,
  listEditedDebtorIds,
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
  getRequest: ({ recordId, fields, submittedAt }) => ({
    method: 'PATCH',
    url: `/debts/${recordId}`,
    data: { ...fields, submittedAt },
  }),
  applyRule({ recordId, fields, submittedAt }, account, context) {
    const debt = getRecord(account.debts, recordId);
    const series = findSeriesOfDebt(account, debt);
    const debtors = listEditedDebtorIds(debt, series, fields).flatMap(
      (id) => account.debtors[id] ?? [],
    );
    const payments = Object.values(account.payments).filter(({ debtId }) => debtId === recordId);
    return applyDebtEdit({ debt, payments, series, debtors }, { ...fields, submittedAt }, context);
  },
  getSubject: ({ recordId, fields }, account) =>
    getDebtSubject(account, { ...account.debts[recordId], ...fields }),
};

export const STATUS_ACTION: WriteType<'changeDebtStatus'> = {
  kind: 'action',
  getIds: ({ recordId }) => ({ changed: [recordId] }),
  getRequest: ({ recordId, action, claimedAt }) => ({
    method: 'POST',
    url: `/debts/${recordId}/${action}`,
    data: { claimedAt },
  }),
  applyRule: (write, account, context) =>
    applyStatusAction(getStatusActionRecords(account, write.recordId), write, context),
  getSubject: ({ recordId }, account) => getDebtSubject(account, account.debts[recordId]),
};

export const DISPUTE_DISMISSAL: WriteType<'dismissDispute'> = {
  kind: 'action',
  getIds: ({ recordId }) => ({ changed: [recordId] }),
  getRequest: ({ recordId }) => ({
    method: 'POST',
    url: `/debts/${recordId}/dismiss-dispute`,
    data: {},
  }),
  applyRule: ({ recordId }, account, context) =>
    applyDisputeDismissal(getRecord(account.debts, recordId), {}, context),
  getSubject: ({ recordId }, account) => getDebtSubject(account, account.debts[recordId]),
};

export const DEBT_DELETION: WriteType<'deleteDebt'> = {
  kind: 'delete',
  getIds: ({ recordId }) => ({ changed: [recordId] }),
  getRequest: ({ recordId }) => ({ method: 'DELETE', url: `/debts/${recordId}` }),
  applyRule({ recordId }, account) {
    const debt = getRecord(account.debts, recordId);
    return applyDebtDeletion({ debt, series: findSeriesOfDebt(account, debt) }, {});
  },
  getSubject: ({ recordId }, account) => getDebtSubject(account, account.debts[recordId]),
};
