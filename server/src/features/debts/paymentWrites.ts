import {
  applyLumpSum,
  applyPayment,
  applyPaymentDeletion,
  createFieldError,
  type CreateLumpSumRequest,
  type CreatePaymentRequest,
  groupPayments,
  type LumpSum,
  type Payment,
  type PaymentWithDebt,
  throwNotFound,
} from '@dueleaf/domain';

import { getDebtor } from './repositories/debtorRepository';
import {
  getDebt,
  listClaimedDebts,
  listDebtsById,
  listOpenDebts,
} from './repositories/debtRepository';
import { findLumpSum, findPayment } from './repositories/paymentRepository';
import { saveChanges } from './saveChanges';
import type { LenderTransaction } from '../../database/lenderTransaction';

export async function recordPayment(
  transaction: LenderTransaction,
  debtId: string,
  request: CreatePaymentRequest,
): Promise<Payment | undefined> {
  const debt = await getDebt(transaction, debtId);
  const claimedDebts = request.claimedAt ? await listClaimedDebts(transaction, debt.debtorId) : [];

  const changes = applyPayment({ debt, claimedDebts }, request, transaction);
  await saveChanges(transaction, changes);
  return changes.newPayments?.[0];
}

export async function recordLumpSum(
  transaction: LenderTransaction,
  debtorId: string,
  request: CreateLumpSumRequest,
): Promise<LumpSum | undefined> {
  const { id, allocations } = request;
  const debtor = await getDebtor(transaction, debtorId);
  const openDebts = await listOpenDebts(transaction, debtorId);
  const allocatedDebts = allocations
    ? await listDebtsById(
        transaction,
        allocations.map(({ debtId }) => debtId),
      )
    : [];
  if (id && (await findLumpSum(transaction, id))) {
    throw createFieldError('id_taken', 'id', `id ${id} is already in use`);
  }

  const debtsById = new Map([...openDebts, ...allocatedDebts].map((debt) => [debt.id, debt]));
  const changes = applyLumpSum({ debtor, debts: [...debtsById.values()] }, request, transaction);
  await saveChanges(transaction, changes);
  return groupPayments(changes.newPayments ?? [])[0];
}

/** `id` is that of a payment or of a lump sum. */
export async function deletePayment(transaction: LenderTransaction, id: string): Promise<void> {
  const lumpSumId = (await findPayment(transaction, id))?.lumpSumId ?? id;
  const lumpSum = (await findLumpSum(transaction, lumpSumId)) ?? throwNotFound('payment', id);

  const debtIds = lumpSum.payments.map(({ debtId }) => debtId);
  const debts = await listDebtsById(transaction, debtIds);
  const debtsById = new Map(debts.map((debt) => [debt.id, debt]));

  const shares = lumpSum.payments.map((payment): PaymentWithDebt => ({
    payment,
    debt: debtsById.get(payment.debtId) ?? throwNotFound('debt', payment.debtId),
  }));
  await saveChanges(transaction, applyPaymentDeletion(shares, id, transaction));
}
