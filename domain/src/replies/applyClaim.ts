import { listDebtsOfClaim, removeClaimAnswer } from './claims';
import { countAction } from './replyLimits';
import { throwInvalidStatus } from '../api/ApiError';
import { addMilliseconds, DAY_MS } from '../dates/instants';
import type { Debt } from '../debts/debtSchemas';
import { setDebtStatus } from '../debts/debtState';
import { getNextStatus } from '../debts/debtStatus';
import { getArrearsMinor } from '../installments/installments';
import { allocateAmount } from '../payments/allocateAmount';
import { resumeAfterInterval, resumeAtNextWindow } from '../reminders/reminderSchedule';
import { type Changes, groupEvents, type NewAuditEvent } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

const UNANSWERED_ALERT_DELAY_MS = 3 * DAY_MS;

/** The debtor's "I've paid". `amountMinor` is allocated over `activeDebts`, which share a currency. */
export function applyClaim(
  activeDebts: Debt[],
  { amountMinor, message }: { amountMinor: number; message: string | null },
  context: RuleContext,
): Changes {
  const inactiveDebt = activeDebts.find(({ status }) => !getNextStatus(status, 'claim'));
  if (inactiveDebt) {
    throwInvalidStatus('claim', inactiveDebt.status);
  }

  const shares = allocateAmount(activeDebts, amountMinor);
  const claimAlertAt = addMilliseconds(context.now, UNANSWERED_ALERT_DELAY_MS);
  const debts = shares.map((share, index) => ({
    ...setDebtStatus(countAction(share.debt, 'claim', context), 'claimed', context),
    claimedAt: context.now,
    claimedAmountMinor: share.amountMinor,
    claimTotalMinor: shares.length > 1 ? amountMinor : null,
    claimMessage: message,
    // One claim raises one alert.
    claimAlertAt: index === 0 ? claimAlertAt : null,
    unsentAnswers: removeClaimAnswer(share.debt.unsentAnswers),
  }));

  const events = debts.map((debt): NewAuditEvent => ({
    type: 'claimed_paid',
    actor: 'debtor',
    debt,
    detail: message,
    amountMinor: debt.claimedAmountMinor,
  }));
  return {
    updatedDebts: debts,
    events: groupEvents(events, context),
    alerts: debts.slice(0, 1).map((debt) => ({ type: 'claimed_paid', debt })),
  };
}

/** Withdraws the whole claim that covers `debt`. */
export function applyClaimWithdrawal(
  debt: Debt,
  debtorDebts: Debt[],
  context: RuleContext,
): Changes {
  if (debt.status !== 'claimed') {
    throwInvalidStatus('withdraw-claim', debt.status);
  }

  const debts = listDebtsOfClaim(debt, debtorDebts);
  const events = debts.map((claimedDebt): NewAuditEvent => ({
    type: 'claim_withdrawn',
    actor: 'debtor',
    debt: claimedDebt,
    amountMinor: claimedDebt.claimedAmountMinor,
  }));
  return {
    updatedDebts: debts.map((claimedDebt) =>
      claimedDebt.installmentPlan && getArrearsMinor(claimedDebt, context.today) === 0
        ? resumeAfterInterval(claimedDebt, context)
        : resumeAtNextWindow(claimedDebt, context),
    ),
    events: groupEvents(events, context),
  };
}
