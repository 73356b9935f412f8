import type { Payment } from './paymentSchemas';
import { throwInvalidStatus } from '../api/ApiError';
import { findPlanLengthViolations } from '../debts/debtRules';
import type { Debt } from '../debts/debtSchemas';
import { isOpenStatus } from '../debts/debtStatus';
import { throwViolations } from '../debts/validateDebt';
import { getPlannedMinor } from '../installments/installments';
import { recomputeNextReminder } from '../reminders/reminderSchedule';
import { type Changes, groupEvents, type NewAuditEvent } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

export interface PaymentWithDebt {
  payment: Payment;
  debt: Debt;
}

/**
 * Returns what deleting the payment `paymentId` deletes: all `shares` of its lump sum if all of their
 * debts are open or `paymentId` is their `lumpSumId`, and otherwise that payment alone.
 */
export function listDeletedShares(shares: PaymentWithDebt[], paymentId: string): PaymentWithDebt[] {
  const areAllOpen = shares.every(({ debt }) => isOpenStatus(debt.status));
  const isLumpSumId = shares.some(({ payment }) => payment.lumpSumId === paymentId);
  return areAllOpen || isLumpSumId
    ? shares
    : shares.filter(({ payment }) => payment.id === paymentId);
}

function restoreAmount({ payment, debt }: PaymentWithDebt, context: RuleContext): Debt {
  if (!isOpenStatus(debt.status)) {
    throwInvalidStatus('deleting a payment', debt.status);
  }

  const isBeforePlan = payment.planVersion < debt.planVersion;
  const restoredDebt = {
    ...debt,
    outstandingMinor: debt.outstandingMinor + payment.amountMinor,
    paidBeforePlanMinor: debt.paidBeforePlanMinor - (isBeforePlan ? payment.amountMinor : 0),
  };
  throwViolations(findPlanLengthViolations(debt.installmentPlan, getPlannedMinor(restoredDebt)));
  return recomputeNextReminder(restoredDebt, context);
}

/** `shares` holds the payment `paymentId` and the other shares of its lump sum. */
export function applyPaymentDeletion(
  shares: PaymentWithDebt[],
  paymentId: string,
  context: RuleContext,
): Changes {
  const deletedShares = listDeletedShares(shares, paymentId);
  const events = deletedShares.map(({ debt, payment }): NewAuditEvent => ({
    type: 'payment_deleted',
    actor: 'lender',
    debt,
    amountMinor: payment.amountMinor,
    paymentKind: payment.kind,
  }));

  return {
    deletedPaymentIds: deletedShares.map(({ payment }) => payment.id),
    updatedDebts: deletedShares.map((share) => restoreAmount(share, context)),
    events: groupEvents(events, context),
  };
}
