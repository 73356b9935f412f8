import { findPaymentMatchingClaim, listDebtsOfClaim } from './claims';
import type { StatusActionRecords } from '../debts/applyStatusAction';
import type { StatusActionRequest } from '../debts/debtRequestSchemas';
import { resumeAfterInterval, resumeAtNextWindow } from '../reminders/reminderSchedule';
import { type Changes, groupEvents, type NewAuditEvent } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

type Rejection = Pick<StatusActionRequest, 'reason' | 'message'>;

/** Returns the debts of the claim on `debt` to active. */
export function applyClaimRejection(
  { debt, claimedDebts, debtorPayments }: StatusActionRecords,
  { reason = 'not_received', message = null }: Rejection,
  context: RuleContext,
): Changes {
  const debts = listDebtsOfClaim(debt, claimedDebts);
  const isAlreadyRecorded = reason === 'already_recorded';
  const resumeReminders = isAlreadyRecorded ? resumeAfterInterval : resumeAtNextWindow;
  const matchingPayment = isAlreadyRecorded
    ? findPaymentMatchingClaim(debt, debtorPayments, context.today)
    : undefined;

  const events = debts.map((claimedDebt): NewAuditEvent => ({
    type: 'claim_rejected',
    actor: 'lender',
    debt: claimedDebt,
    amountMinor: claimedDebt.claimedAmountMinor,
    reason,
    detail: message,
  }));
  return {
    updatedDebts: debts.map((claimedDebt) => ({
      ...resumeReminders(claimedDebt, context),
      unsentAnswers: [...claimedDebt.unsentAnswers, { type: reason, message }],
    })),
    updatedPayments: matchingPayment?.payments.map((payment) => ({
      ...payment,
      claimedAt: debt.claimedAt,
    })),
    events: groupEvents(events, context),
  };
}
