import {
  applyLumpSum,
  type CreateLumpSumRequest,
  listPayableDebts,
  pickFields,
} from '@dueleaf/domain';

import { getDebtSubject } from './getDebtSubject';
import type { WriteType } from './WriteType';
import { getDebtorRecords } from '../account/account';
import type { WriteOfType } from '../queue/writes';

function buildRequest({
  recordId,
  fields,
  allocations,
  claimedAt,
}: WriteOfType<'createLumpSum'>): CreateLumpSumRequest {
  return {
    ...fields,
    id: recordId,
    claimedAt,
    allocations: allocations.map((share) =>
      pickFields(share, ['debtId', 'amountMinor', 'expected']),
    ),
  };
}

export const LUMP_SUM_CREATION: WriteType<'createLumpSum'> = {
  kind: 'create',
  getIds: ({ recordId, debtorId, allocations }) => ({
    created: [recordId],
    changed: allocations.map(({ debtId }) => debtId),
    required: [debtorId],
  }),
  getRequest: (write) => ({
    method: 'POST',
    url: `/debtors/${write.debtorId}/payments`,
    data: buildRequest(write),
  }),
  applyRule(write, account, context) {
    // After a lost response the shares are stored, but none of them has `recordId` as its `id`.
    const isStored = Object.values(account.payments).some(
      ({ lumpSumId }) => lumpSumId === write.recordId,
    );
    return isStored
      ? {}
      : applyLumpSum(getDebtorRecords(account, write.debtorId), buildRequest(write), context);
  },
  getSubject: ({ debtorId, fields }, account) => getDebtSubject(account, { debtorId, ...fields }),
  getContent: ({ fields, allocations }) => [
    fields,
    ...allocations.map((share) => pickFields(share, ['title', 'amountMinor'])),
  ],
  getCorrection(write, { debts, debtors }) {
    // A merge on another device may have moved the debts to another debtor.
    const movedDebt = write.allocations.map(({ debtId }) => debts[debtId]).find(Boolean);
    const debtorId = write.debtorId in debtors ? write.debtorId : movedDebt?.debtorId;
    const debtorDebts = Object.values(debts).filter((debt) => debt.debtorId === debtorId);

    return debtorId && listPayableDebts(debtorDebts, write.fields.currency).length > 0
      ? { action: 'correct', draft: { ...write, debtorId } }
      : null;
  },
  getCurrentValues: () => undefined,
};
