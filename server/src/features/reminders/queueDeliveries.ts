import type { Channel, Instant } from '@dueleaf/domain';

import { insertDeliveries, type NewDelivery } from './deliveryRepository';
import { enqueueJobs } from '../../jobs/jobQueue';
import { addMilliseconds, getElapsedMs, MINUTE_MS } from '../../time/instants';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { type DebtRow, updateDebtRow } from '../debts/debtRepository';
import {
  getNewIntervalSchedule,
  getReminderTime,
  type ReminderSchedule,
  type ScheduleFields,
} from '../schedule/debtSchedule';
import { isInSendWindow, moveIntoSendWindow } from '../schedule/sendWindow';

type RemindedDebt = Pick<DebtRow, 'id' | 'debtorId' | 'channels'>;

interface FirstReminderPlan {
  /** Replaces the debt's initial schedule. */
  schedule: Partial<ReminderSchedule>;
  /** Empty when the reminder is left to the scheduler. */
  deliveries: NewDelivery[];
}

/** A write that arrives later than this after its `submittedAt` was queued offline. */
const OFFLINE_THRESHOLD_MS = 5 * MINUTE_MS;

/** Lets the rest of an offline queue, such as a correction or a payment, arrive first. */
const OFFLINE_REMINDER_DELAY_MS = 5 * MINUTE_MS;

/** Returns a delivery for each channel. Only `immediateChannels` ignore the send window. */
export function buildDeliveries(
  { now, ownerId, lender }: LenderTransaction,
  { id: debtId, debtorId, channels }: RemindedDebt,
  immediateChannels: Channel[] = [],
): NewDelivery[] {
  return channels.map((channel) => {
    const isImmediate = immediateChannels.includes(channel);
    const sendAt = isImmediate ? now : moveIntoSendWindow(now, lender.timeZone);
    return { ownerId, debtId, debtorId, channel, isImmediate, sendAt };
  });
}

/** Queues `deliveries` that the lender started, ahead of the scheduler's jobs. */
export async function queueLenderDeliveries(
  transaction: LenderTransaction,
  deliveries: NewDelivery[],
): Promise<void> {
  await insertDeliveries(transaction, deliveries);
  await enqueueJobs(
    transaction.database,
    'sendReminders',
    deliveries.map(({ ownerId, debtorId, channel }) => ({ ownerId, debtorId, channel })),
  );
}

/** Decides when a debt that the lender has just saved gets its first reminder. */
export function planFirstReminder(
  transaction: LenderTransaction,
  debt: ScheduleFields & RemindedDebt,
  submittedAt: Instant = transaction.now,
): FirstReminderPlan {
  const { now, lender } = transaction;
  if (getElapsedMs(submittedAt, now) > OFFLINE_THRESHOLD_MS) {
    const delayedTime = addMilliseconds(now, OFFLINE_REMINDER_DELAY_MS);
    const nextReminderAt = getReminderTime(transaction, debt, delayedTime);
    return { schedule: { nextReminderAt }, deliveries: [] };
  }

  const isScheduledOrPaused = debt.nextReminderAt === null;
  const canSendNow = debt.channels.includes('email') || isInSendWindow(now, lender.timeZone);
  if (isScheduledOrPaused || !canSendNow) {
    return { schedule: {}, deliveries: [] };
  }
  return {
    schedule: getNewIntervalSchedule(transaction, debt),
    deliveries: buildDeliveries(transaction, debt, ['email']),
  };
}

/** Applies `planFirstReminder` to a debt that is already stored. */
export async function queueFirstReminder(
  transaction: LenderTransaction,
  debt: DebtRow,
  submittedAt?: Instant,
): Promise<void> {
  const { schedule, deliveries } = planFirstReminder(transaction, debt, submittedAt);
  await updateDebtRow(transaction, debt.id, schedule);
  await queueLenderDeliveries(transaction, deliveries);
}
