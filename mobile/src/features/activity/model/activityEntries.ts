import type { AuditEvent, CalendarDate, Instant } from '@dueleaf/domain';

/** One feed row. `repeatCount` is the number of consecutive `viewed` events merged into it. */
interface ActivityEntry {
  id: string;
  event: AuditEvent;
  repeatCount: number;
}

interface ActivityDay {
  key: CalendarDate;
  data: ActivityEntry[];
}

/** Merges consecutive `viewed` events with the same `debtId` into one entry. */
export function mergeRepeatedViews(events: readonly AuditEvent[]): ActivityEntry[] {
  const entries: ActivityEntry[] = [];
  for (const event of events) {
    const previousEntry = entries.at(-1);
    const isRepeatedView =
      event.type === 'viewed' &&
      previousEntry?.event.type === 'viewed' &&
      previousEntry.event.debtId === event.debtId;

    if (isRepeatedView) {
      previousEntry.repeatCount += 1;
    } else {
      entries.push({ id: event.id, event, repeatCount: 1 });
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
    data: mergeRepeatedViews(dayEvents),
  }));
}
