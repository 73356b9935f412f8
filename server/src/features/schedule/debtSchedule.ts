import { type CalendarDate, getInitialStatus, type Instant } from '@dueleaf/domain';

import { moveIntoSendWindow } from './sendWindow';
import { addLocalDays, getLocalDate, getStartOfDay } from '../../time/timeZones';
import type { DebtRow } from '../debts/debtRepository';

type ReminderSchedule = Pick<DebtRow, 'nextReminderAt' | 'intervalStartAt'>;

/** Returns the status and schedule of a debt that has had no reminder. */
export function getInitialSchedule(
  startDate: CalendarDate,
  now: Instant,
  timeZone: string,
): ReminderSchedule & Pick<DebtRow, 'status' | 'activatesAt'> {
  const status = getInitialStatus(startDate, getLocalDate(now, timeZone));
  return {
    status,
    activatesAt: status === 'scheduled' ? getStartOfDay(startDate, timeZone) : null,
    nextReminderAt: status === 'active' ? moveIntoSendWindow(now, timeZone) : null,
    intervalStartAt: null,
  };
}

export function getScheduleAfterSend(
  sentAt: Instant,
  intervalDays: number,
  timeZone: string,
): ReminderSchedule {
  return {
    intervalStartAt: sentAt,
    nextReminderAt: moveIntoSendWindow(addLocalDays(sentAt, intervalDays, timeZone), timeZone),
  };
}

/** Applies the current interval and `timeZone` to the next reminder. It is never before `now`. */
export function recomputeNextReminder(
  debt: ReminderSchedule & Pick<DebtRow, 'reminderIntervalDays'>,
  now: Instant,
  timeZone: string,
): Instant | null {
  if (debt.nextReminderAt === null) {
    return null;
  }
  const dueAt = debt.intervalStartAt
    ? addLocalDays(debt.intervalStartAt, debt.reminderIntervalDays, timeZone)
    : debt.nextReminderAt;
  return moveIntoSendWindow(dueAt > now ? dueAt : now, timeZone);
}

/** Ends the current interval, because the last reminder went to someone else. Other waits remain. */
export function getRestartedSchedule(
  { nextReminderAt, intervalStartAt }: ReminderSchedule,
  now: Instant,
  timeZone: string,
): ReminderSchedule {
  return {
    intervalStartAt: null,
    nextReminderAt:
      nextReminderAt && intervalStartAt ? moveIntoSendWindow(now, timeZone) : nextReminderAt,
  };
}
