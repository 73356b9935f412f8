import type { NotificationType, StoredNotification } from './notificationSchemas';
import type { Instant } from '../dates/calendarDate';
import { addMilliseconds, DAY_MS, getElapsedMs, MINUTE_MS } from '../dates/instants';
import type { Debt } from '../debts/debtSchemas';

/** An alert that no device has fetched, with the current replies on its debt. */
export interface UnfetchedAlert
  extends Pick<StoredNotification, 'type' | 'createdAt'>, Pick<Debt, 'claimedAt' | 'disputedAt'> {}

/** The time for a device to fetch an alert, and the delay after a failed alert email. */
export const ALERT_EMAIL_DELAY_MS = 15 * MINUTE_MS;

const ALERT_EMAIL_LIFETIME_MS = 3 * DAY_MS;

const EMAILED_TYPES: NotificationType[] = ['claimed_paid', 'disputed', 'reminder_failed'];

/** Returns when an alert raised at `now` is emailed, or null if its `type` never is. */
export function getAlertEmailTime(type: NotificationType, now: Instant): Instant | null {
  return EMAILED_TYPES.includes(type) ? addMilliseconds(now, ALERT_EMAIL_DELAY_MS) : null;
}

/** False once the claim or problem of `alert` is answered or replaced, or `alert` has expired. */
export function isAlertCurrent(alert: UnfetchedAlert, now: Instant): boolean {
  const { type, createdAt, claimedAt, disputedAt } = alert;
  const isReplyOpen = (repliedAt: Instant | null): boolean =>
    repliedAt !== null && repliedAt <= createdAt;
  const isOutdated =
    (type === 'claimed_paid' && !isReplyOpen(claimedAt)) ||
    (type === 'disputed' && !isReplyOpen(disputedAt));
  return !isOutdated && getElapsedMs(createdAt, now) <= ALERT_EMAIL_LIFETIME_MS;
}
