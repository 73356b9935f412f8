import type { AuditEvent, CalendarDate, Instant } from '@dueleaf/domain';

/** One row of a feed: an event, and how many consecutive views it stands for. */
interface ActivityEntry {
  id: string;
  event: AuditEvent;
  repeatCount: number;
}

interface ActivityDay {
  key: CalendarDate;
  data: ActivityEntry[];
}

/** Merges consecutive views of one debt into the entry of the first. */
export function mergeRepeatedViews(events: readonly AuditEvent[]): ActivityEntry[] {
  const entries: ActivityEntry[] = [];
  for (const event of events) {
    const previous = entries.at(-1);
    const isRepeatedView =
      event.type === 'viewed' &&
      previous?.event.type === 'viewed' &&
      previous.event.debtId === event.debtId;

    if (isRepeatedView) {
      previous.repeatCount += 1;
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
