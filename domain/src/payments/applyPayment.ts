import type { CreatePaymentRequest, Payment } from './paymentSchemas';
import { createFieldError, throwInvalidStatus } from '../api/ApiError';
import type { Debt } from '../debts/debtSchemas';
import { setDebtStatus, updateDebt } from '../debts/debtState';
import { isOpenStatus, isUnpaidStatus } from '../debts/debtStatus';
import { restartInterval } from '../reminders/reminderSchedule';
import type { Changes } from '../rules/changes';
import { deriveRecordId, type RuleContext } from '../rules/ruleContext';

function validatePayment(debt: Debt, payment: Payment, { today }: RuleContext): void {
  const { amountMinor, paidDate } = payment;

  if (!isUnpaidStatus(debt.status)) {
    throwInvalidStatus('recording a payment', debt.status);
  }
  if (amountMinor > debt.outstandingMinor) {
    const message = `amountMinor ${amountMinor} exceeds outstandingMinor ${debt.outstandingMinor}`;
    throw createFieldError('payment_too_large', 'amountMinor', message);
  }
  if (paidDate > today) {
    const message = `paidDate ${paidDate} is after the local date ${today}`;
    throw createFieldError('paid_date_in_future', 'paidDate', message);
  }
}

/** A payment on a claimed debt answers the claim, so that the amount is not counted twice. */
function subtractPayment(debt: Debt, { amountMinor }: Payment, context: RuleContext): Debt {
  const outstandingMinor = debt.outstandingMinor - amountMinor;
  const updatedDebt = updateDebt(debt, { outstandingMinor }, context);

  if (outstandingMinor === 0) {
    return setDebtStatus(updatedDebt, 'paid', context);
  }
  if (debt.status === 'claimed') {
    return restartInterval(setDebtStatus(updatedDebt, 'active', context), context);
  }
  return updatedDebt;
}

export function applyPayment(
  debt: Debt,
  request: CreatePaymentRequest,
  context: RuleContext,
): Changes & { newPayments: [Payment] } {
  const payment: Payment = {
    id: request.id ?? deriveRecordId(`payment/${debt.id}`, context),
    debtId: debt.id,
    amountMinor: request.amountMinor,
    currency: debt.currency,
    paidDate: request.paidDate ?? context.today,
    note: request.note ?? null,
    createdAt: context.now,
  };
  validatePayment(debt, payment, context);

  const updatedDebt = subtractPayment(debt, payment, context);
  const type = updatedDebt.status === 'paid' ? 'paid' : 'payment_recorded';
  return {
    newPayments: [payment],
    updatedDebts: [updatedDebt],
    events: [{ type, actor: 'lender', debt, amountMinor: payment.amountMinor }],
  };
}

export function applyPaymentDeletion(
  debt: Debt,
  { id, amountMinor }: Payment,
  context: RuleContext,
): Changes {
  if (!isOpenStatus(debt.status)) {
    throwInvalidStatus('deleting a payment', debt.status);
  }

  const outstandingMinor = debt.outstandingMinor + amountMinor;
  return {
    deletedPaymentIds: [id],
    updatedDebts: [updateDebt(debt, { outstandingMinor }, context)],
    events: [{ type: 'payment_deleted', actor: 'lender', debt, amountMinor }],
  };
}
