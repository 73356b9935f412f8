import {
  type CalendarDate,
  type DebtFields,
  getInitialStatus,
  type InstallmentPlan,
  pickFields,
} from '@dueleaf/domain';

import type { DebtDraft } from './debtDraft';
import type { Write } from '../../../shared/offline/queue/writes';

/** Returns why a new debt cannot be saved with a positive `repaidMinor`, or null if it can. */
export function findRepaymentError(
  { fields, repaidMinor }: DebtDraft,
  today: CalendarDate,
): 'repaidInFull' | 'repaidBeforeStart' | null {
  if (repaidMinor >= fields.amountMinor) {
    return 'repaidInFull';
  }
  return getInitialStatus(fields.startDate, today) === 'scheduled' ? 'repaidBeforeStart' : null;
}

/**
 * An earlier repayment covers the installments of a plan that has begun. A plan that begins today
 * or later covers only the remainder.
 */
export function isRepaidBeforePlan(
  { firstDueDate }: Pick<InstallmentPlan, 'firstDueDate'>,
  today: CalendarDate,
): boolean {
  return firstDueDate >= today;
}

export function isPlanSetAfterPayment(
  { fields: { installmentPlan }, repaidMinor }: DebtDraft,
  today: CalendarDate,
): boolean {
  return repaidMinor > 0 && installmentPlan !== null && isRepaidBeforePlan(installmentPlan, today);
}

/** Returns the fields of the write that creates the debt of `draft`. */
export function getCreationFields(draft: DebtDraft, today: CalendarDate): DebtFields {
  const { fields } = draft;
  return fields.installmentPlan && isPlanSetAfterPayment(draft, today)
    ? { ...fields, dueDate: fields.installmentPlan.firstDueDate, installmentPlan: null }
    : fields;
}

/**
 * Lists the writes that are queued directly after the creation of a debt. The sync engine holds the
 * first reminder until they are accepted.
 */
export function listFollowUpWrites(
  draft: DebtDraft,
  { debtId, paymentId }: { debtId: string; paymentId: string },
  today: CalendarDate,
): Write[] {
  const { fields, repaidMinor } = draft;
  if (repaidMinor === 0) {
    return [];
  }

  const payment: Write = {
    type: 'createPayment',
    recordId: paymentId,
    debtId,
    fields: { amountMinor: repaidMinor, paidDate: today, note: null },
    expected: pickFields(fields, ['debtorId', 'currency']),
  };
  const planEdit: Write = {
    type: 'updateDebt',
    recordId: debtId,
    fields: pickFields(fields, ['installmentPlan']),
  };

  return isPlanSetAfterPayment(draft, today) ? [payment, planEdit] : [payment];
}
