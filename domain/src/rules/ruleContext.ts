import { v5 as createNameBasedUuid } from 'uuid';

import type { CalendarDate, Instant } from '../dates/calendarDate';
import type { TimeZone } from '../dates/localTime';
import type { Plan } from '../plans/planLimits';

/** The last parameter of every rule: all of its inputs other than records and the request. */
export interface RuleContext {
  ownerId: string;
  plan: Plan;
  isEmailVerified: boolean;
  isSmsAvailable: boolean;
  now: Instant;
  /** The lender's local date. */
  today: CalendarDate;
  timeZone: TimeZone;
  /** The request's idempotency key, or a random value if it has none. */
  writeKey: string;
  /** The sending device has further queued changes to the write's debts or their debtors. */
  hasQueuedChanges?: boolean;
  createLinkToken: () => string;
}

const RECORD_ID_NAMESPACE = '6f1d3c52-8a47-4b0e-9c35-d2e7a41b90f8';

/**
 * Returns the id of a record that a rule creates. `name` must be unique within the write. The app
 * and the server derive the same id, so a queued write can refer to a record that is not sent yet.
 */
export function deriveRecordId(name: string, { ownerId, writeKey }: RuleContext): string {
  return createNameBasedUuid(`${ownerId}/${writeKey}/${name}`, RECORD_ID_NAMESPACE);
}
