import { applyPayment, applyPaymentDeletion, isUnpaidStatus } from '@dueleaf/domain';

import { getDebtSubject } from './getDebtSubject';
import type { Correction, WriteType } from './WriteType';
import { type Account, getRecord, listClaimedDebts, listLumpSumShares } from '../account/account';
import type { WriteOfType } from '../queue/writes';

/** Offers a payment whose debt is closed or deleted as a lump sum on its debtor's other debts. */
function getLumpSumCorrection(
  { recordId, fields, expected }: WriteOfType<'createPayment'>,
  debts: Account['debts'],
): Correction | null {
  const otherDebt = Object.values(debts).find(
    ({ debtorId, currency, status }) =>
      debtorId === expected?.debtorId && currency === expected.currency && isUnpaidStatus(status),
  );
  if (!otherDebt) {
    return null;
  }

  return {
    action: 'recordElsewhere',
    draft: {
      type: 'createLumpSum',
      recordId,
      debtorId: otherDebt.debtorId,
      fields: { ...fields, currency: otherDebt.currency },
      allocations: [],
      isAllocationCustom: false,
    },
  };
}

export const PAYMENT_CREATION: WriteType<'createPayment'> = {
  kind: 'create',
  getIds: ({ recordId, debtId }) => ({ created: [recordId], changed: [debtId] }),
  getRequest: ({ recordId: id, debtId, fields, expected, claimedAt }) => ({
    method: 'POST',
    url: `/debts/${debtId}/payments`,
    data: { ...fields, id, expected, claimedAt },
  }),
  applyRule({ recordId: id, debtId, fields, expected, claimedAt }, account, context) {
    const debt = getRecord(account.debts, debtId);
    const claimedDebts = claimedAt ? listClaimedDebts(account, debt.debtorId) : [];
    return applyPayment({ debt, claimedDebts }, { ...fields, id, expected, claimedAt }, context);
  },
  getSubject: ({ debtId, fields }, account) =>
    getDebtSubject(account, { ...account.debts[debtId], ...fields }),
  getContent: ({ fields }) => [fields],
  getCorrection(write, { debts }) {
    const debt = debts[write.debtId];
    if (!debt || !isUnpaidStatus(debt.status)) {
      return getLumpSumCorrection(write, debts);
    }

    // The form would show `amountMinor` in the debt's new currency, so 0 leaves it empty.
    const shownCurrency = write.expected?.currency ?? debt.currency;
    const amountMinor = shownCurrency === debt.currency ? write.fields.amountMinor : 0;
    return { action: 'correct', draft: { ...write, fields: { ...write.fields, amountMinor } } };
  },
  getCurrentValues: ({ debtId }, { debts }) => debts[debtId],
};

export const PAYMENT_DELETION: WriteType<'deletePayment'> = {
  kind: 'delete',
  getIds: ({ recordId, debtId }) => ({ changed: [recordId, debtId] }),
  getRequest: ({ recordId }) => ({ method: 'DELETE', url: `/payments/${recordId}` }),
  applyRule: ({ recordId }, account, context) =>
    applyPaymentDeletion(listLumpSumShares(account, recordId), recordId, context),
  getSubject: ({ recordId, debtId }, account) =>
    getDebtSubject(account, { ...account.debts[debtId], ...account.payments[recordId] }),
  getContent: () => [],
  getCorrection: () => null,
  getCurrentValues: () => undefined,
};
