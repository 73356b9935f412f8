import type { NotificationType, StoredNotification } from './notificationSchemas';
import type { AuditEvent, AuditEventType } from '../activity/auditEventSchemas';
import type { Instant } from '../dates/calendarDate';
import { addMilliseconds, DAY_MS, getElapsedMs, MINUTE_MS } from '../dates/instants';
import type { Debt } from '../debts/debtSchemas';

type AlertEvent = Pick<AuditEvent, 'type' | 'detail'>;

/** An alert that no device has fetched, with the current replies on its debt. */
export interface UnfetchedAlert
  extends Pick<StoredNotification, 'type' | 'createdAt'>, Pick<Debt, 'claimedAt' | 'disputedAt'> {
  /** The debt's audit events from `createdAt` on, oldest first. */
  events: AlertEvent[];
}

/** The time for a device to fetch an alert, and the delay after a failed alert email. */
export const ALERT_EMAIL_DELAY_MS = 15 * MINUTE_MS;

const ALERT_EMAIL_LIFETIME_MS = 3 * DAY_MS;

const EMAILED_TYPES: NotificationType[] = ['claimed_paid', 'disputed', 'reminder_failed'];

const SUCCESS_TYPES_BY_FAILURE_TYPE: Partial<Record<AuditEventType, AuditEventType>> = {
  reminder_failed: 'reminder_sent',
  notice_failed: 'notice_sent',
};

/** Returns when an alert raised at `now` is emailed, or null if its `type` never is. */
export function getAlertEmailTime(type: NotificationType, now: Instant): Instant | null {
  return EMAILED_TYPES.includes(type) ? addMilliseconds(now, ALERT_EMAIL_DELAY_MS) : null;
}

/** Whether a failed send in `events` has no later success on its channel, which is `detail`. */
function hasUnresolvedFailure(events: AlertEvent[]): boolean {
  return events.some((event, index) => {
    const successType = SUCCESS_TYPES_BY_FAILURE_TYPE[event.type];
    return (
      successType !== undefined &&
      !events
        .slice(index + 1)
        .some(({ type, detail }) => type === successType && detail === event.detail)
    );
  });
}

/**
 * False once `alert` has expired, its claim or dispute is answered or replaced, or its failed
 * message has been sent.
 */
export function isAlertCurrent(alert: UnfetchedAlert, now: Instant): boolean {
  const { type, createdAt, claimedAt, disputedAt, events } = alert;
  const isReplyOpen = (repliedAt: Instant | null): boolean =>
    repliedAt !== null && repliedAt <= createdAt;
  const isOutdated =
    (type === 'claimed_paid' && !isReplyOpen(claimedAt)) ||
    (type === 'disputed' && !isReplyOpen(disputedAt)) ||
    (type === 'reminder_failed' && !hasUnresolvedFailure(events));
  return !isOutdated && getElapsedMs(createdAt, now) <= ALERT_EMAIL_LIFETIME_MS;
}
