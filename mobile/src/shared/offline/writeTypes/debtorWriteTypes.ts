import {
  applyDebtorDeletion,
  applyDebtorEdit,
  applyDebtorMerge,
  buildDebtor,
  debtorFieldsSchema,
  pickFields,
} from '@dueleaf/domain';

import type { WriteType } from './WriteType';
import { type Account, getDebtorRecords, getRecord } from '../account/account';

function getDebtorName(account: Account, debtorId: string): string {
  return account.debtors[debtorId]?.name ?? '';
}

export const DEBTOR_CREATION: WriteType<'createDebtor'> = {
  kind: 'create',
  getIds: ({ recordId }) => ({ created: [recordId] }),
  getRequest: ({ recordId: id, fields }) => ({
    method: 'POST',
    url: '/debtors',
    data: { ...fields, id },
  }),
  applyRule: ({ recordId: id, fields }, _account, context) => ({
    newDebtors: [buildDebtor({ ...fields, id }, context)],
  }),
  getSubject: ({ fields }) => ({ name: fields.name }),
  getContent: ({ fields }) => [fields],
  getCorrection: () => ({ action: 'correct', route: { name: 'DebtorEditor', params: {} } }),
  getCurrentValues: () => undefined,
};

export const DEBTOR_EDIT: WriteType<'updateDebtor'> = {
  kind: 'edit',
  getIds: ({ recordId }) => ({ changed: [recordId] }),
  getRequest: ({ recordId, fields, expected, wasAddressWrong }) => ({
    method: 'PATCH',
    url: `/debtors/${recordId}`,
    data: { ...fields, expected, wasAddressWrong },
  }),
  applyRule({ recordId, fields, expected, wasAddressWrong }, account, context) {
    const request = { ...fields, expected, wasAddressWrong };
    return applyDebtorEdit(getDebtorRecords(account, recordId), request, context);
  },
  getSubject: ({ recordId, fields }, account) => ({
    name: fields.name ?? getDebtorName(account, recordId),
  }),
  getContent: ({ fields }) => [fields],
  getSnapshot: ({ recordId }, { debtors }) =>
    debtors[recordId] && pickFields(debtors[recordId], debtorFieldsSchema.keyof().options),
  getCorrection({ recordId, fields, snapshot, idempotencyKey }, { debtors }) {
    if (recordId in debtors) {
      return { action: 'correct', route: { name: 'DebtorEditor', params: { debtorId: recordId } } };
    }

    const { data } = debtorFieldsSchema.safeParse({ ...snapshot, ...fields });
    return data
      ? {
          action: 'saveAsNew',
          route: { name: 'DebtorEditor', params: {} },
          draft: { type: 'createDebtor', recordId: idempotencyKey, fields: data },
        }
      : null;
  },
  getCurrentValues: ({ recordId }, { debtors }) => debtors[recordId],
};

export const DEBTOR_MERGE: WriteType<'mergeDebtors'> = {
  kind: 'action',
  getIds: ({ recordId, sourceDebtorId }) => ({ changed: [recordId, sourceDebtorId] }),
  getRequest: ({ recordId, sourceDebtorId, expected, sourceExpected }) => ({
    method: 'POST',
    url: `/debtors/${recordId}/merge`,
    data: { sourceDebtorId, expected, sourceExpected },
  }),
  applyRule(write, account, context) {
    const debtor = getRecord(account.debtors, write.recordId);
    const source = getDebtorRecords(account, write.sourceDebtorId);
    return applyDebtorMerge({ debtor, source }, write, context);
  },
  getSubject: ({ recordId, sourceDebtorId }, account) => ({
    name: getDebtorName(account, recordId),
    title: getDebtorName(account, sourceDebtorId),
  }),
  getContent: () => [],
  getCorrection: () => null,
  // A merge of changed debtors needs a new summary, so it cannot be confirmed again.
  getCurrentValues: () => undefined,
};

export const DEBTOR_DELETION: WriteType<'deleteDebtor'> = {
  kind: 'delete',
  getIds: ({ recordId }) => ({ changed: [recordId] }),
  getRequest: ({ recordId, expected }) => ({
    method: 'DELETE',
    url: `/debtors/${recordId}`,
    data: expected && { expected },
  }),
  applyRule: (write, account) =>
    applyDebtorDeletion(getDebtorRecords(account, write.recordId), write),
  getSubject: ({ recordId }, account) => ({ name: getDebtorName(account, recordId) }),
  getContent: () => [],
  getCorrection: () => null,
  getCurrentValues: ({ recordId }, { debtors }) => debtors[recordId],
};
