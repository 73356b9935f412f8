import { countAction } from './replyLimits';
import { ApiError, throwInvalidStatus } from '../api/ApiError';
import type { Instant } from '../dates/calendarDate';
import { addLocalDays } from '../dates/localTime';
import type { DismissDisputeRequest } from '../debts/debtRequestSchemas';
import type { Debt } from '../debts/debtSchemas';
import { NO_DISPUTE } from '../debts/debtState';
import { isOpenStatus } from '../debts/debtStatus';
import { recomputeNextReminder } from '../reminders/reminderSchedule';
import type { Changes } from '../rules/changes';
import { checkExpectedValues } from '../rules/expectedValues';
import type { RuleContext } from '../rules/ruleContext';

const MAX_DISPUTE_HOLD_DAYS = 7;

export function isHeldByDispute({ disputeHoldUntil }: Debt, now: Instant): boolean {
  return disputeHoldUntil !== null && now < disputeHoldUntil;
}

/** The debtor's report that something is wrong. A second open report does not extend the hold. */
export function applyDispute(previous: Debt, message: string, context: RuleContext): Changes {
  const { now, timeZone } = context;
  if (!isOpenStatus(previous.status)) {
    throwInvalidStatus('dispute', previous.status);
  }
  if (message === previous.disputeMessage) {
    return {};
  }

  const disputedDebt = {
    ...countAction(previous, 'dispute', context),
    disputedAt: now,
    disputeMessage: message,
    disputeHoldUntil:
      previous.disputeHoldUntil ?? addLocalDays(now, MAX_DISPUTE_HOLD_DAYS, timeZone),
    deliveries: previous.disputeHoldUntil ? previous.deliveries : [],
  };
  const debt = recomputeNextReminder(disputedDebt, context);
  return {
    updatedDebts: [debt],
    events: [{ type: 'disputed', actor: 'debtor', debt, detail: message }],
    alerts: [{ type: 'disputed', debt }],
  };
}

/** The lender's answer to a dispute. It ends the hold on reminders. */
export function applyDisputeDismissal(
  debt: Debt,
  { expected, message = null }: DismissDisputeRequest,
  context: RuleContext,
): Changes {
  checkExpectedValues(debt, expected);
  if (!debt.disputedAt) {
    if (message) {
      throw new ApiError(
        'invalid_status',
        `debt ${debt.id} has no dispute that message could answer`,
      );
    }
    return {};
  }

  const unsentAnswers = debt.unsentAnswers.filter(({ type }) => type !== 'dispute');
  if (message) {
    unsentAnswers.push({ type: 'dispute', message });
  }
  return {
    updatedDebts: [
      recomputeNextReminder(
        { ...debt, ...NO_DISPUTE, unsentAnswers, nextReminderAt: null },
        context,
      ),
    ],
    events: [{ type: 'dispute_answered', actor: 'lender', debt, detail: message }],
  };
}
