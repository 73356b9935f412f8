import { applyFailureDismissal, applyReminderStart, applyShare } from '@dueleaf/domain';

import { getDebtSubject } from './getDebtSubject';
import { joinDebtorNames } from './joinDebtorNames';
import type { WriteType } from './WriteType';
import { getRecord } from '../account/account';

export const DEBT_SHARE: WriteType<'shareDebt'> = {
  kind: 'action',
  getIds: ({ recordId }) => ({ changed: [recordId] }),
  getRequest: ({ recordId, expected }) => ({
    method: 'POST',
    url: `/debts/${recordId}/share`,
    data: { expected },
  }),
  applyRule: (write, account, context) =>
    applyShare(getRecord(account.debts, write.recordId), write, context),
  getSubject: ({ recordId }, account) => getDebtSubject(account, account.debts[recordId]),
  getContent: () => [],
  getCorrection: () => null,
  getCurrentValues: ({ recordId }, { debts }) => debts[recordId],
};

export const FAILURE_DISMISSAL: WriteType<'dismissFailure'> = {
  kind: 'action',
  getIds: ({ recordId }) => ({ changed: [recordId] }),
  getRequest: ({ recordId, expected }) => ({
    method: 'POST',
    url: `/debts/${recordId}/dismiss-failure`,
    data: { expected },
  }),
  applyRule: (write, account, context) =>
    applyFailureDismissal(getRecord(account.debts, write.recordId), write, context),
  getSubject: ({ recordId }, account) => getDebtSubject(account, account.debts[recordId]),
  getContent: () => [],
  getCorrection: () => null,
  getCurrentValues: ({ recordId }, { debts }) => debts[recordId],
};

export const REMINDER_START: WriteType<'startReminders'> = {
  kind: 'action',
  getIds: ({ items }) => ({ changed: items.map(({ id }) => id) }),
  getRequest: ({ items }) => ({
    method: 'POST',
    url: '/debts/start-reminders',
    data: { debts: items },
  }),
  applyRule: ({ items }, { debts, debtors }, context) =>
    applyReminderStart(
      { debts: Object.values(debts), debtors: Object.values(debtors) },
      { debts: items },
      context,
    ),
  getSubject: ({ items }, { debtors }) => ({
    name: joinDebtorNames(items, (id) => debtors[id]?.name),
  }),
  getContent: () => [],
  getCorrection: () => null,
  getCurrentValues: () => undefined,
};
