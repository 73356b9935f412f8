import { type CreatePaymentRequest, isUnpaidStatus } from '@dueleaf/domain';

import { insertPayment } from './paymentRepository';
import { createFieldError, throwIdTaken, throwInvalidStatus } from '../../http/ApiError';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { insertAuditEvent } from '../activity/activityRepository';
import { type DebtRow, getDebtRow } from '../debts/debtRepository';
import { setDebtStatus } from '../debts/setDebtStatus';
import { getNewIntervalSchedule } from '../schedule/debtSchedule';

/** Stores a valid payment. It answers a claim, so that the money is not counted twice. */
export async function applyPayment(
  transaction: LenderTransaction,
  debt: DebtRow,
  request: CreatePaymentRequest,
): Promise<string> {
  const { amountMinor, paidDate = transaction.today } = request;
  const values = { ...request, paidDate, debtId: debt.id, currency: debt.currency };
  const id = (await insertPayment(transaction, values)) ?? throwIdTaken(request.id);

  const isFinal = amountMinor === debt.outstandingMinor;
  if (isFinal) {
    await setDebtStatus(transaction, debt, 'paid');
  } else if (debt.status === 'claimed') {
    const schedule = getNewIntervalSchedule(transaction, { ...debt, status: 'active' });
    await setDebtStatus(transaction, debt, 'active', schedule);
  }

  const type = isFinal ? 'paid' : 'payment_recorded';
  await insertAuditEvent(transaction, debt, { type, actor: 'lender', amountMinor });
  return id;
}

export async function recordPayment(
  transaction: LenderTransaction,
  debtId: string,
  request: CreatePaymentRequest,
): Promise<string> {
  const { amountMinor, paidDate } = request;
  const debt = await getDebtRow(transaction, debtId);
  if (!isUnpaidStatus(debt.status)) {
    throwInvalidStatus('recording a payment', debt.status);
  }
  if (amountMinor > debt.outstandingMinor) {
    const message = `amountMinor ${amountMinor} exceeds outstandingMinor ${debt.outstandingMinor}`;
    throw createFieldError('payment_too_large', 'amountMinor', message);
  }
  if (paidDate && paidDate > transaction.today) {
    const message = `paidDate ${paidDate} is after the local date ${transaction.today}`;
    throw createFieldError('paid_date_in_future', 'paidDate', message);
  }
  return applyPayment(transaction, debt, request);
}
