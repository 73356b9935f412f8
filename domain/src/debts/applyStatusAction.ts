import type { Debt, StatusActionRequest } from './debtSchemas';
import { setDebtStatus } from './debtState';
import { getNextStatus, type LenderStatusAction } from './debtStatus';
import { ApiError, throwInvalidStatus } from '../api/ApiError';
import { applyPayment } from '../payments/applyPayment';
import { scheduleReminderAt } from '../reminders/reminderSchedule';
import { getNextWindowStart } from '../reminders/sendWindow';
import type { Changes } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

/** The payment that `confirm` records. The lender may have lowered the amount since the claim. */
export function getConfirmedAmountMinor({ claimedAmountMinor, outstandingMinor }: Debt): number {
  return Math.min(claimedAmountMinor ?? outstandingMinor, outstandingMinor);
}

function rejectClaim(debt: Debt, context: RuleContext): Changes {
  const resumeAt = getNextWindowStart(context.now, context.timeZone);
  const amountMinor = debt.claimedAmountMinor;
  return {
    updatedDebts: [scheduleReminderAt(setDebtStatus(debt, 'active', context), resumeAt, context)],
    events: [{ type: 'claim_rejected', actor: 'lender', debt, amountMinor }],
  };
}

function cancelDebt(debt: Debt, context: RuleContext): Changes {
  return {
    updatedDebts: [setDebtStatus(debt, 'cancelled', context)],
    events: [{ type: 'cancelled', actor: 'lender', debt }],
  };
}

export function applyStatusAction(
  debt: Debt,
  { action, claimedAt }: StatusActionRequest & { action: LenderStatusAction },
  context: RuleContext,
): Changes {
  if (!getNextStatus(debt.status, action)) {
    throwInvalidStatus(action, debt.status);
  }
  if (claimedAt && claimedAt !== debt.claimedAt) {
    const message = `The claim with claimedAt ${claimedAt} is already answered`;
    throw new ApiError('invalid_status', message);
  }

  switch (action) {
    case 'mark-paid':
      return applyPayment(debt, { amountMinor: debt.outstandingMinor }, context);
    case 'confirm':
      return applyPayment(debt, { amountMinor: getConfirmedAmountMinor(debt) }, context);
    case 'reject':
      return rejectClaim(debt, context);
    case 'cancel':
      return cancelDebt(debt, context);
  }
}
