import { applyDebtCreation } from '@dueleaf/domain';

import { getDebtSubject } from './getDebtSubject';
import type { WriteType } from './WriteType';
import { countLimitedDebts, getRecord } from '../account/account';

export const DEBT_CREATION: WriteType<'createDebt'> = {
  kind: 'create',
  getIds: ({ recordId, fields }) => ({ created: [recordId], required: [fields.debtorId] }),
  getRequest: ({ recordId: id, fields, submittedAt }) => ({
    method: 'POST',
    url: '/debts',
    data: { ...fields, id, submittedAt },
  }),
  applyRule: ({ recordId: id, fields, submittedAt }, account, context) => {
    const records = {
      debtor: getRecord(account.debtors, fields.debtorId),
      openDebtCount: countLimitedDebts(account, context.plan),
    };
    return applyDebtCreation(records, { ...fields, id, submittedAt }, context);
  },
  getSubject: ({ fields }, account) => getDebtSubject(account, fields),
  getContent: ({ fields }) => [fields],
  getCorrection: () => ({ action: 'correct', route: { name: 'DebtEditor', params: {} } }),
  getCurrentValues: () => undefined,
};
