import { deriveRecordId, type RuleContext } from './ruleContext';
import type { AuditEvent } from '../activity/auditEventSchemas';
import type { Debtor } from '../debtors/debtorSchemas';
import type { Debt } from '../debts/debtSchemas';
import type { NotificationType } from '../notifications/notificationSchemas';
import type { Payment } from '../payments/paymentSchemas';
import type { Series } from '../recurrence/seriesSchemas';
import type { SendFailure } from '../reminders/planRetry';
import type { Channel } from '../reminders/reminderSettings';

export interface NewAuditEvent
  extends
    Pick<AuditEvent, 'type' | 'actor'>,
    Partial<Pick<AuditEvent, 'detail' | 'reason' | 'paymentKind' | 'fieldChanges' | 'groupId'>> {
  debt: Debt;
  /** The default is `debt.outstandingMinor`. */
  amountMinor?: number | null;
}

export interface LenderAlert {
  type: NotificationType;
  debt: Debt;
  channel?: Channel;
  /** Set for `reminder_failed`, which also covers payment notices. */
  failure?: SendFailure | null;
  isAboutNotice?: boolean;
}

/** The result of a rule. The server stores it, and the app applies it to its cached records. */
export interface Changes {
  newDebtors?: Debtor[];
  updatedDebtors?: Debtor[];
  deletedDebtorIds?: string[];
  newSeries?: Series[];
  updatedSeries?: Series[];
  deletedSeriesIds?: string[];
  newDebts?: Debt[];
  updatedDebts?: Debt[];
  deletedDebtIds?: string[];
  newPayments?: Payment[];
  updatedPayments?: Payment[];
  deletedPaymentIds?: string[];
  events?: NewAuditEvent[];
  alerts?: LenderAlert[];
}

/** Concatenates each list. No record may be updated by more than one item of `changesList`. */
export function mergeChanges(changesList: Changes[]): Changes {
  const keys = new Set(changesList.flatMap(Object.keys) as (keyof Changes)[]);
  return Object.fromEntries(
    Array.from(keys, (key) => [key, changesList.flatMap<unknown>((changes) => changes[key] ?? [])]),
  );
}

/** Gives `events` one `groupId`, if they record a single action on several debts. */
export function groupEvents(events: NewAuditEvent[], context: RuleContext): NewAuditEvent[] {
  const groupId = events.length > 1 ? deriveRecordId('events', context) : null;
  return events.map((event) => ({ ...event, groupId }));
}
