import { randomUUID } from 'node:crypto';

import {
  applyDebtCreation,
  applyDebtDeletion,
  applyDebtEdit,
  applyDisputeDismissal,
  applyManualReminder,
  applyStatusAction,
  type CreateDebtRequest,
  type Debt,
  FREE_OPEN_DEBT_LIMIT,
  type LenderStatusAction,
  type StatusActionRequest,
  type UpdateDebtRequest,
} from '@dueleaf/domain';

import { findDebtor, getDebtor } from './repositories/debtorRepository';
import { countOpenDebts, getDebt } from './repositories/debtRepository';
import { findSeries } from './repositories/seriesRepository';
import { saveChanges, saveDebtChanges } from './saveChanges';
import type { LenderTransaction } from '../../database/lenderTransaction';

export async function createDebt(
  transaction: LenderTransaction,
  { id = randomUUID(), ...request }: CreateDebtRequest & { receiptId?: string },
): Promise<Debt> {
  const debtor = await getDebtor(transaction, request.debtorId);
  const openDebtCount =
    transaction.plan === 'free' ? await countOpenDebts(transaction, FREE_OPEN_DEBT_LIMIT) : 0;

  const changes = applyDebtCreation({ debtor, openDebtCount }, { ...request, id }, transaction);
  await saveChanges(transaction, changes);
  return changes.newDebts[0];
}

export async function editDebt(
  transaction: LenderTransaction,
  id: string,
  request: UpdateDebtRequest,
): Promise<Debt> {
  const debt = await getDebt(transaction, id);
  const debtor = await findDebtor(transaction, request.debtorId ?? debt.debtorId);
  const series = await findSeries(transaction, debt.parentSeriesId);

  const changes = applyDebtEdit({ debt, debtor, series }, request, transaction);
  return saveDebtChanges(transaction, debt, changes);
}

/** The rows that belong to the debt cascade. */
export async function deleteDebt(transaction: LenderTransaction, id: string): Promise<void> {
  const debt = await getDebt(transaction, id);
  const series = await findSeries(transaction, debt.parentSeriesId);
  await saveChanges(transaction, applyDebtDeletion(debt, series));
}

export async function changeDebtStatus(
  transaction: LenderTransaction,
  id: string,
  request: StatusActionRequest & { action: LenderStatusAction },
): Promise<Debt> {
  const debt = await getDebt(transaction, id);
  return saveDebtChanges(transaction, debt, applyStatusAction(debt, request, transaction));
}

export async function dismissDispute(transaction: LenderTransaction, id: string): Promise<Debt> {
  const debt = await getDebt(transaction, id);
  return saveDebtChanges(transaction, debt, applyDisputeDismissal(debt, transaction));
}

export async function requestManualReminder(
  transaction: LenderTransaction,
  id: string,
): Promise<Debt> {
  const debt = await getDebt(transaction, id);
  const debtor = await getDebtor(transaction, debt.debtorId);
  return saveDebtChanges(transaction, debt, applyManualReminder(debt, debtor, transaction));
}
