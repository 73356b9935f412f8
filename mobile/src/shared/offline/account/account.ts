import {
  type Attachment,
  type Changes,
  type Debt,
  type DebtorRecords,
  hasOpenDebtLimit,
  isOpenStatus,
  type Payment,
  type PaymentWithDebt,
  type Plan,
  type Series,
  type StatusActionRecords,
  throwNotFound,
  type User,
} from '@dueleaf/domain';

import type { RecordTables } from '../cache/recordsSlice';

/** The records of the signed-in lender. */
export interface Account extends RecordTables {
  user: User;
}

/** The result of a rule, and the changes to records that no rule in `domain` covers. */
export interface AccountChanges extends Changes {
  newAttachments?: Attachment[];
  deletedAttachmentIds?: string[];
  user?: User;
}

/** Throws `not_found`, as the server does, unless `table` has the record. */
export function getRecord<Item>(table: Record<string, Item>, id: string): Item {
  return table[id] ?? throwNotFound('record', id);
}

/** Counts the open debts. Returns 0 without reading every debt if `plan` has no limit. */
export function countLimitedDebts(account: Account, plan: Plan): number {
  return hasOpenDebtLimit(plan)
    ? Object.values(account.debts).filter(({ status }) => isOpenStatus(status)).length
    : 0;
}

export function getDebtorRecords(account: Account, debtorId: string): DebtorRecords {
  return {
    debtor: getRecord(account.debtors, debtorId),
    debts: Object.values(account.debts).filter((debt) => debt.debtorId === debtorId),
    series: Object.values(account.series).filter((series) => series.debtorId === debtorId),
  };
}

export function findSeriesOfDebt(account: Account, { parentSeriesId }: Debt): Series | undefined {
  return parentSeriesId ? account.series[parentSeriesId] : undefined;
}

export function listClaimedDebts({ debts }: Account, debtorId: string): Debt[] {
  return Object.values(debts).filter(
    (debt) => debt.status === 'claimed' && debt.debtorId === debtorId,
  );
}

function listPaymentsOfDebtor({ debts, payments }: Account, debtorId: string): Payment[] {
  return Object.values(payments).filter(({ debtId }) => debts[debtId]?.debtorId === debtorId);
}

/** The rules read the debtor's other records only if the debt has a claim. */
export function getStatusActionRecords(account: Account, debtId: string): StatusActionRecords {
  const debt = getRecord(account.debts, debtId);
  const { debtorId, claimedAt } = debt;

  return {
    debt,
    series: findSeriesOfDebt(account, debt),
    claimedDebts: claimedAt ? listClaimedDebts(account, debtorId) : [],
    debtorPayments: claimedAt ? listPaymentsOfDebtor(account, debtorId) : [],
  };
}

/** Omits a payment whose debt a queued write has deleted. */
export function joinPaymentsWithDebts(
  payments: Payment[],
  debts: Account['debts'],
): PaymentWithDebt[] {
  return payments.flatMap((payment) => {
    const debt = debts[payment.debtId];
    return debt ? [{ payment, debt }] : [];
  });
}

/** Lists all shares of a lump sum. `id` is its `lumpSumId` or the id of one of its payments. */
export function listLumpSumShares({ debts, payments }: Account, id: string): PaymentWithDebt[] {
  const lumpSumId = payments[id]?.lumpSumId ?? id;
  const shares = Object.values(payments).filter(
    (payment) => (payment.lumpSumId ?? payment.id) === lumpSumId,
  );

  return shares.length > 0 ? joinPaymentsWithDebts(shares, debts) : throwNotFound('payment', id);
}
