import type { PaymentWithDebt } from './applyPaymentDeletion';
import type { Payment } from './paymentSchemas';
import type { AuditEventType } from '../activity/auditEventSchemas';
import type { Instant } from '../dates/calendarDate';
import {
  addMilliseconds,
  DAY_MS,
  getElapsedMs,
  getLatestInstant,
  HOUR_MS,
  isDue,
  MINUTE_MS,
} from '../dates/instants';
import type { Debtor } from '../debtors/debtorSchemas';
import type { Debt } from '../debts/debtSchemas';
import { findReachedLimit, type MessageCounts } from '../reminders/dailyLimits';
import { findChannelRestriction } from '../reminders/findChannelRestriction';
import { type AttemptResult, planRetry } from '../reminders/planRetry';
import { isHeldByRefusal } from '../reminders/refusals';
import { getNextDayWindowStart, moveIntoSendWindow } from '../reminders/sendWindow';
import { type Changes, groupEvents, type NewAuditEvent } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

interface NoticeInput {
  debtor: Debtor;
  /** The debtor's payments that have a `noticeAt`, oldest first. */
  pendingItems: PaymentWithDebt[];
  messageCounts: MessageCounts;
}

interface NoticePlan {
  /** The payments of the notice to send now. Empty if there is none. */
  coveredItems: PaymentWithDebt[];
  /** The other due payments, with their notice postponed or discarded. */
  updatedPayments: Payment[];
}

/** Gives the lender time to delete a mistaken payment before its notice is sent. */
const NOTICE_DELAY_MS = 10 * MINUTE_MS;

/** A notice that could not be sent within this time is discarded. */
const NOTICE_LIFETIME_MS = 7 * DAY_MS;

const REFUSAL_RECHECK_DELAY_MS = HOUR_MS;

export const NO_NOTICE = { noticeAt: null, noticeRetry: null } satisfies Partial<Payment>;

export function getPaymentNoticeTime({ now, timeZone }: RuleContext): Instant {
  return moveIntoSendWindow(addMilliseconds(now, NOTICE_DELAY_MS), timeZone);
}

/** Only a debt that Dueleaf reminds by email gets payment notices. */
export function allowsPaymentNotice({ channels, remindersPaused }: Debt): boolean {
  return channels.includes('email') && !remindersPaused;
}

function isNoticePermitted(debt: Debt, debtor: Debtor, context: RuleContext): boolean {
  return (
    allowsPaymentNotice(debt) &&
    debt.status !== 'cancelled' &&
    debtor.email !== null &&
    !findChannelRestriction(debtor, 'email', context)
  );
}

/** Whether a payment on `debt` with `notifyDebtor` leads to a notice. */
export function canSendPaymentNotice(debt: Debt, debtor: Debtor, context: RuleContext): boolean {
  return isNoticePermitted(debt, debtor, context) && !isHeldByRefusal(debtor, 'email');
}

/** Returns `context.now` or a later time for the due notice of `item`, or null to discard it. */
function getSendTime(
  { payment, debt }: PaymentWithDebt,
  { debtor, pendingItems, messageCounts }: NoticeInput,
  context: RuleContext,
): Instant | null {
  const { now, timeZone, isEmailVerified } = context;
  const isExpired = getElapsedMs(payment.createdAt, now) > NOTICE_LIFETIME_MS;

  if (isExpired || !isNoticePermitted(debt, debtor, context)) {
    return null;
  }
  if (isHeldByRefusal(debtor, 'email', payment.noticeRetry)) {
    return moveIntoSendWindow(addMilliseconds(now, REFUSAL_RECHECK_DELAY_MS), timeZone);
  }
  if (findReachedLimit(messageCounts, isEmailVerified)) {
    return getNextDayWindowStart(now, timeZone);
  }

  // Waits for the delay of the debtor's later payments, so that they share one notice.
  const delayEnds = pendingItems.map((item) =>
    addMilliseconds(item.payment.createdAt, NOTICE_DELAY_MS),
  );
  return moveIntoSendWindow(getLatestInstant(now, ...delayEnds), timeZone);
}

/** Checks a debtor's due notices against pauses, opt-outs, refusals, the window and daily limits. */
export function planPaymentNotice(input: NoticeInput, context: RuleContext): NoticePlan {
  const plan: NoticePlan = { coveredItems: [], updatedPayments: [] };
  const dueItems = input.pendingItems.filter(({ payment }) => isDue(payment.noticeAt, context.now));

  for (const item of dueItems) {
    const noticeAt = getSendTime(item, input, context);
    if (isDue(noticeAt, context.now)) {
      plan.coveredItems.push(item);
    } else {
      plan.updatedPayments.push({ ...item.payment, ...(noticeAt ? { noticeAt } : NO_NOTICE) });
    }
  }
  return plan;
}

export function listDistinctDebts(items: PaymentWithDebt[]): Debt[] {
  return [...new Map(items.map(({ debt }) => [debt.id, debt])).values()];
}

/** `items` is the current state of the notice's payments that still exist, oldest first. */
export function applyNoticeResult(
  items: PaymentWithDebt[],
  attempt: AttemptResult,
  context: RuleContext,
): Changes {
  const debts = listDistinctDebts(items);
  const updatePayments = (values: Partial<Payment>): Payment[] =>
    items.map(({ payment }) => ({ ...payment, ...values }));
  const buildEvents = (type: AuditEventType): NewAuditEvent[] =>
    groupEvents(
      debts.map((debt) => ({ type, actor: 'system', debt, detail: 'email' })),
      context,
    );

  if (attempt.result === 'sent') {
    return { updatedPayments: updatePayments(NO_NOTICE), events: buildEvents('notice_sent') };
  }

  const state = items[0]?.payment.noticeRetry ?? { isRetry: false };
  const { failure, alertsLender, nextAttempt } = planRetry(state, attempt, context);
  const alertedDebts = alertsLender ? debts.slice(0, 1) : [];

  return {
    updatedPayments: updatePayments({
      noticeAt: nextAttempt?.sendAt ?? null,
      noticeRetry: nextAttempt,
    }),
    events: failure ? buildEvents('notice_failed') : [],
    alerts: alertedDebts.map((debt) => ({
      type: 'reminder_failed',
      debt,
      channel: 'email',
      failure,
      isAboutNotice: true,
    })),
  };
}
