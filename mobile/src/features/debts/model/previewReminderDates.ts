import {
  addDays,
  type CalendarDate,
  type Debt,
  type DebtFields,
  getDateAtOffset,
  getHourAtOffset,
  type Instant,
  SEND_WINDOW_END_HOUR,
} from '@dueleaf/domain';

type ReminderSettings = Pick<DebtFields, 'startDate' | 'reminderIntervalDays' | 'channels'>;

interface PreviewContext {
  now: Instant;
  utcOffsetMinutes: number;
  /** The stored debt, when `settings` edit one. */
  debt?: Pick<Debt, 'nextReminderAt' | 'reminderIntervalDays'>;
}

/** Predicts the local dates of the next three reminders if the debt is saved now. */
export function previewReminderDates(
  { startDate, reminderIntervalDays, channels }: ReminderSettings,
  { now, utcOffsetMinutes, debt }: PreviewContext,
): CalendarDate[] {
  const today = getDateAtOffset(now, utcOffsetMinutes);
  const hasWindowClosed = getHourAtOffset(now, utcOffsetMinutes) >= SEND_WINDOW_END_HOUR;
  const nextWindowDate = hasWindowClosed ? addDays(today, 1) : today;

  function listDatesFrom(firstDate: CalendarDate): CalendarDate[] {
    return [0, 1, 2].map((index) => addDays(firstDate, index * reminderIntervalDays));
  }

  if (startDate > today) {
    return listDatesFrom(startDate);
  }
  if (debt?.nextReminderAt) {
    const storedDate = getDateAtOffset(debt.nextReminderAt, utcOffsetMinutes);
    const movedDate = addDays(storedDate, reminderIntervalDays - debt.reminderIntervalDays);
    return listDatesFrom(movedDate > nextWindowDate ? movedDate : nextWindowDate);
  }
  // The first email leaves at once, even outside the send window.
  const firstDate = channels.includes('email') ? today : nextWindowDate;
  return [firstDate, ...listDatesFrom(nextWindowDate).slice(1)];
}
