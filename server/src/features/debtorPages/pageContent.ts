import {
  type Answer,
  type CalendarDate,
  getLocalDate,
  type Instant,
  isOpenStatus,
  isWithinDuration,
  MINUTE_MS,
  type Payment,
} from '@dueleaf/domain';

import type { PageLink } from './linkRepository';
import { listPageEvents, type PageEvent } from './pageEventRepository';
import { getReminderState, type ReminderState } from './reminderState';
import type { ReplyAction } from './replyForm';
import type { ServerContext } from '../../services';
import { getTimeZone } from '../../time/timeZones';
import { findDebtor } from '../debts/repositories/debtorRepository';
import { listPaymentsOfDebts } from '../debts/repositories/paymentRepository';

/** The stored state from which a debt page or statement is rendered. */
export interface PageContent<Link extends PageLink = PageLink> {
  link: Link;
  payments: Payment[];
  /** Newest first. */
  events: PageEvent[];
  reminderState: ReminderState;
  now: Instant;
  today: CalendarDate;
}

const CONFIRMATION_LIFETIME_MS = 5 * MINUTE_MS;

const ACTIONS_BY_EVENT_TYPE: Partial<Record<PageEvent['type'], ReplyAction>> = {
  claimed_paid: 'claim',
  claim_withdrawn: 'withdraw-claim',
  promised: 'promise',
  disputed: 'dispute',
  acknowledged: 'acknowledge',
  opted_out: 'stop-reminders',
};

/** Events of these types do not outdate the lender's answer. */
const UNRELATED_EVENT_TYPES: PageEvent['type'][] = ['opted_out', 'opted_in'];

export async function loadPageContent<Link extends PageLink>(
  { database, clock, smsSender }: ServerContext,
  link: Link,
): Promise<PageContent<Link>> {
  const { lender, debts, debtorId } = link;
  const now = clock.getTime();
  const today = getLocalDate(now, getTimeZone(lender.timeZone));
  const scope = { database, ownerId: lender.id, now };

  const debtor = await findDebtor(scope, debtorId);
  const payments = await listPaymentsOfDebts(scope, debts);
  const events = await listPageEvents(scope, debts);

  const context = { plan: lender.plan, isSmsAvailable: smsSender !== null, now, today };
  return {
    link,
    payments,
    events,
    reminderState: getReminderState(debts, debtor, context),
    now,
    today,
  };
}

/** Returns `submitted` only while it is the latest event and recent, so a reload confirms nothing old. */
export function findConfirmedAction(
  { events: [event], now }: PageContent,
  submitted?: string,
): ReplyAction | undefined {
  const isRecent = event && isWithinDuration(event.at, CONFIRMATION_LIFETIME_MS, now);
  const action = isRecent ? ACTIONS_BY_EVENT_TYPE[event.type] : undefined;
  return action === submitted ? action : undefined;
}

/** Returns the lender's latest answer, unless a reply or payment has followed it. */
export function findCurrentAnswer({ link, events }: PageContent): Answer | undefined {
  const event = events.find(({ type }) => !UNRELATED_EVENT_TYPES.includes(type));
  const isDebtOpen = link.debts.some(
    ({ id, status }) => id === event?.debtId && isOpenStatus(status),
  );
  if (!event || !isDebtOpen) {
    return undefined;
  }

  if (event.type === 'claim_rejected') {
    return { type: event.reason ?? 'not_received', message: event.detail };
  }
  return event.type === 'dispute_answered' ? { type: 'dispute', message: event.detail } : undefined;
}
