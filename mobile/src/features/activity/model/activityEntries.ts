import type { AuditEvent, CalendarDate, Instant } from '@dueleaf/domain';

/** One feed row, which stands for one or more consecutive events. */
export interface ActivityEntry {
  id: string;
  /** For one action on several debts, `amountMinor` is the sum. */
  event: AuditEvent;
  eventCount: number;
}

interface ActivityDay {
  key: CalendarDate;
  data: ActivityEntry[];
}

function isRepeatedView(event: AuditEvent, previous: AuditEvent): boolean {
  return (
    event.type === 'viewed' &&
    previous.type === 'viewed' &&
    event.debtId === previous.debtId &&
    event.debtorName === previous.debtorName
  );
}

/** Merges the events that share a `groupId`, and one debtor's consecutive views of a debt. */
export function mergeRelatedEvents(events: readonly AuditEvent[]): ActivityEntry[] {
  const entries: ActivityEntry[] = [];

  for (const event of events) {
    const entry = entries.at(-1);
    if (entry && event.groupId && event.groupId === entry.event.groupId) {
      entry.event = { ...entry.event, amountMinor: entry.event.amountMinor + event.amountMinor };
      entry.eventCount += 1;
    } else if (entry && isRepeatedView(event, entry.event)) {
      entry.eventCount += 1;
    } else {
      entries.push({ id: event.id, event, eventCount: 1 });
    }
  }
  return entries;
}

export function groupEventsByDay(
  events: readonly AuditEvent[],
  getLocalDate: (instant: Instant) => CalendarDate,
): ActivityDay[] {
  const eventsByDate: Record<CalendarDate, AuditEvent[]> = {};
  for (const event of events) {
    (eventsByDate[getLocalDate(event.at)] ??= []).push(event);
  }
  return Object.entries(eventsByDate).map(([date, dayEvents]) => ({
    key: date,
    data: mergeRelatedEvents(dayEvents),
  }));
}
