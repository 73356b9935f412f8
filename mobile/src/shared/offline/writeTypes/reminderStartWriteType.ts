import { applyReminderStart } from '@dueleaf/domain';

import { joinDebtorNames } from './joinDebtorNames';
import type { WriteType } from './WriteType';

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
