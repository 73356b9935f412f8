import { randomUUID } from 'node:crypto';

import {
  applyDebtBatch,
  applyDebtCreation,
  applyDebtDeletion,
  applyDebtEdit,
  type CreateDebtBatchRequest,
  type CreateDebtRequest,
  type Debt,
  type DebtBatch,
  type DeleteDebtRequest,
  FREE_OPEN_DEBT_LIMIT,
  getBatchId,
  hasOpenDebtLimit,
  listEditedDebtorIds,
  type UpdateDebtRequest,
} from '@dueleaf/domain';

import { getDebtor, listDebtorsById } from './repositories/debtorRepository';
import { countOpenDebts, getDebt, listDebtsOfBatch } from './repositories/debtRepository';
import { listPaymentsOfDebt } from './repositories/paymentRepository';
import { findSeries } from './repositories/seriesRepository';
import { saveChanges, saveDebtChanges } from './saveChanges';
import type { OwnerScope } from '../../database/connection';
import type { LenderTransaction } from '../../database/lenderTransaction';

/** Returns 0 without a query if `plan` has no limit. */
async function countLimitedDebts(transaction: LenderTransaction): Promise<number> {
  return hasOpenDebtLimit(transaction.plan) ? countOpenDebts(transaction, FREE_OPEN_DEBT_LIMIT) : 0;
}

export async function createDebt(
  transaction: LenderTransaction,
  { id = randomUUID(), ...request }: CreateDebtRequest,
): Promise<Debt> {
  const debtor = await getDebtor(transaction, request.debtorId);
  const openDebtCount = await countLimitedDebts(transaction);

  const changes = applyDebtCreation({ debtor, openDebtCount }, { ...request, id }, transaction);
  await saveChanges(transaction, changes);
  return changes.newDebts[0];
}

export async function createDebtBatch(
  transaction: LenderTransaction,
  request: CreateDebtBatchRequest & { receiptId?: string },
): Promise<DebtBatch> {
  const debtors = await listDebtorsById(
    transaction,
    request.debts.map((debt) => debt.debtorId),
  );
  const openDebtCount = await countLimitedDebts(transaction);

  const changes = applyDebtBatch({ debtors, openDebtCount }, request, transaction);
  await saveChanges(transaction, changes);

  const { newDebtors = [], updatedDebtors = [], newDebts = [] } = changes;
  const debtorsById = new Map(
    [...newDebtors, ...debtors, ...updatedDebtors].map((debtor) => [debtor.id, debtor]),
  );
  return { id: getBatchId(transaction), debtors: [...debtorsById.values()], debts: newDebts };
}

export async function findDebtBatch(scope: OwnerScope, id: string): Promise<DebtBatch | undefined> {
  const debts = await listDebtsOfBatch(scope, id);
  const debtorIds = debts.map((debt) => debt.debtorId);
  return debts.length > 0
    ? { id, debtors: await listDebtorsById(scope, debtorIds), debts }
    : undefined;
}

export async function editDebt(
  transaction: LenderTransaction,
  id: string,
  request: UpdateDebtRequest,
): Promise<Debt> {
  const debt = await getDebt(transaction, id);
  const payments = await listPaymentsOfDebt(transaction, id);
  const series = await findSeries(transaction, debt.parentSeriesId);
  const debtors = await listDebtorsById(transaction, listEditedDebtorIds(debt, series, request));

  const changes = applyDebtEdit({ debt, payments, series, debtors }, request, transaction);
  return saveDebtChanges(transaction, debt, changes);
}

/** The rows that belong to the debt cascade. */
export async function deleteDebt(
  transaction: LenderTransaction,
  id: string,
  request: DeleteDebtRequest,
): Promise<void> {
  const debt = await getDebt(transaction, id);
  const series = await findSeries(transaction, debt.parentSeriesId);
  await saveChanges(transaction, applyDebtDeletion({ debt, series }, request));
}
