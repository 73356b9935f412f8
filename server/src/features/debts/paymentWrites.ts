import {
  applyPayment,
  applyPaymentDeletion,
  type CreatePaymentRequest,
  type Payment,
  throwNotFound,
} from '@dueleaf/domain';

import { getDebt } from './repositories/debtRepository';
import { findPayment } from './repositories/paymentRepository';
import { saveChanges } from './saveChanges';
import type { LenderTransaction } from '../../database/lenderTransaction';

export async function recordPayment(
  transaction: LenderTransaction,
  debtId: string,
  request: CreatePaymentRequest,
): Promise<Payment> {
  const debt = await getDebt(transaction, debtId);

  const changes = applyPayment(debt, request, transaction);
  await saveChanges(transaction, changes);
  return changes.newPayments[0];
}

export async function deletePayment(transaction: LenderTransaction, id: string): Promise<void> {
  const payment = (await findPayment(transaction, id)) ?? throwNotFound('payment', id);
  const debt = await getDebt(transaction, payment.debtId);
  await saveChanges(transaction, applyPaymentDeletion(debt, payment, transaction));
}
