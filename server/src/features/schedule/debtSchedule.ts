import { getInitialStatus, type Instant } from '@dueleaf/domain';

import { moveIntoSendWindow } from './sendWindow';
import { getLatestInstant } from '../../time/instants';
import { addLocalDays, getLocalDate, getStartOfDay } from '../../time/timeZones';
import type { DebtRow } from '../debts/debtRepository';

interface ScheduleContext {
  now: Instant;
  lender: { timeZone: string };
}

export type ReminderSchedule = Pick<DebtRow, 'nextReminderAt' | 'intervalStartAt'>;

type ReminderHolds = Pick<DebtRow, 'remindersPaused'> & Partial<Pick<DebtRow, 'firstPromisedDate'>>;

/** The fields that determine a debt's next reminder. */
export type ScheduleFields = ReminderSchedule &
  ReminderHolds &
  Pick<DebtRow, 'status' | 'reminderIntervalDays'>;

/** Returns the first time from `dueAt` at which `debt` may be reminded, or null if there is none. */
export function getReminderTime(
  { now, lender }: ScheduleContext,
  { status, remindersPaused, firstPromisedDate }: ReminderHolds & Pick<DebtRow, 'status'>,
  dueAt = now,
): Instant | null {
  if (status !== 'active' || remindersPaused) {
    return null;
  }
  const promisedAt = firstPromisedDate ? getStartOfDay(firstPromisedDate, lender.timeZone) : now;
  return moveIntoSendWindow(getLatestInstant(now, dueAt, promisedAt), lender.timeZone);
}

/** Returns the status and schedule of a debt that has had no reminder. */
export function getInitialSchedule(
  context: ScheduleContext,
  debt: ReminderHolds & Pick<DebtRow, 'startDate'>,
): ReminderSchedule & Pick<DebtRow, 'status' | 'activatesAt'> {
  const { timeZone } = context.lender;
  const status = getInitialStatus(debt.startDate, getLocalDate(context.now, timeZone));
  return {
    status,
    activatesAt: status === 'scheduled' ? getStartOfDay(debt.startDate, timeZone) : null,
    nextReminderAt: getReminderTime(context, { ...debt, status }),
    intervalStartAt: null,
  };
}

/** Applies the debt's current settings and the lender's time zone to its next reminder. */
export function recomputeNextReminder(
  context: ScheduleContext,
  debt: ScheduleFields,
): Instant | null {
  const dueAt = debt.intervalStartAt
    ? addLocalDays(debt.intervalStartAt, debt.reminderIntervalDays, context.lender.timeZone)
    : debt.nextReminderAt;
  return getReminderTime(context, debt, dueAt ?? context.now);
}

/** Returns the schedule for an interval that starts now. */
export function getNewIntervalSchedule(
  context: ScheduleContext,
  debt: ScheduleFields,
): ReminderSchedule {
  const intervalStartAt = context.now;
  return {
    intervalStartAt,
    nextReminderAt: recomputeNextReminder(context, { ...debt, intervalStartAt }),
  };
}

/** Ends the interval and promise that belong to a previous recipient. Other waits remain. */
export function getRestartedSchedule(context: ScheduleContext, debt: DebtRow): ReminderSchedule {
  const dueAt = debt.intervalStartAt || debt.firstPromisedDate ? null : debt.nextReminderAt;
  const nextReminderAt = getReminderTime(
    context,
    { ...debt, firstPromisedDate: null },
    dueAt ?? context.now,
  );
  return { intervalStartAt: null, nextReminderAt };
}
