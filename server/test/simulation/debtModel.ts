import type { Channel, Debt } from '@dueleaf/domain';

import { getLoanReminderTime, type LoanModel } from './loanModel';

// A reference model of the reminder rules. It shares no code with the scheduler: it works on local
// wall-clock times from Intl, as milliseconds, and never computes when a send window opens.

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

interface PendingSend {
  earliestTime: number;
  kind: 'scheduled' | 'immediate' | 'retry';
}

export interface DebtModel extends Pick<
  Debt,
  | 'id'
  | 'debtorId'
  | 'remindersPaused'
  | 'viewToken'
  | 'status'
  | 'startDate'
  | 'channels'
  | 'reminderIntervalDays'
> {
  /** The last reminder, or null when `resumeTime` determines the next one. */
  lastReminderTime: number | null;
  resumeTime: number;
  pendingSends: Map<Channel, PendingSend>;
  hasFirstNotice: boolean;
  pendingPaymentNotice: PendingSend | null;
  /** Set for a debt with an installment plan. */
  loan?: LoanModel;
}

export function getWallTime(instant: string, timeZone: string) {
  const localText = new Date(instant).toLocaleString('sv-SE', { timeZone });
  return Date.parse(`${localText.replace(' ', 'T')}Z`);
}

export function getWallDate(wallTime: number) {
  return new Date(wallTime).toISOString().slice(0, 10);
}

export function isInWindow(wallTime: number) {
  const hour = new Date(wallTime).getUTCHours();
  return hour >= 9 && hour < 20;
}

export function createDebtModel(debt: Debt, wallTime: number): DebtModel {
  const status = debt.startDate > getWallDate(wallTime) ? 'scheduled' : 'active';
  return {
    ...debt,
    status,
    lastReminderTime: null,
    resumeTime: 0,
    pendingSends: new Map(),
    hasFirstNotice: false,
    pendingPaymentNotice: null,
  };
}

function getNextMorning(wallTime: number) {
  const windowStartTime = Date.parse(`${getWallDate(wallTime)}T09:00Z`);
  return wallTime < windowStartTime ? windowStartTime : windowStartTime + DAY_MS;
}

export function setStatus(model: DebtModel, status: DebtModel['status'], wallTime: number) {
  model.status = status;
  model.lastReminderTime = null;
  model.resumeTime = getNextMorning(wallTime);
  model.pendingSends.clear();
}

export function startReminder(model: DebtModel, wallTime: number, immediateChannels: Channel[]) {
  model.lastReminderTime = wallTime;
  for (const channel of model.channels.filter((candidate) => !model.pendingSends.has(candidate))) {
    const kind = immediateChannels.includes(channel) ? 'immediate' : 'scheduled';
    model.pendingSends.set(channel, { earliestTime: wallTime, kind });
  }
}

function getDueTime(model: DebtModel) {
  const { status, remindersPaused, lastReminderTime, reminderIntervalDays, resumeTime } = model;
  if (status !== 'active' || remindersPaused) {
    return Infinity;
  }
  if (!lastReminderTime) {
    return resumeTime;
  }

  const intervalEndTime = lastReminderTime + reminderIntervalDays * DAY_MS;
  return model.loan
    ? getLoanReminderTime(model.loan, lastReminderTime, intervalEndTime)
    : intervalEndTime;
}

/** Whether the reminder of `dueModel` also covers `model`, which is not due yet. */
function sharesReminder(model: DebtModel, dueModel: DebtModel) {
  return (
    getDueTime(model) < Infinity &&
    model.hasFirstNotice &&
    !model.loan &&
    model.debtorId === dueModel.debtorId &&
    model.reminderIntervalDays === dueModel.reminderIntervalDays &&
    model.channels.join() === dueModel.channels.join()
  );
}

/** Applies one scheduler run to a lender's debts. */
export function startDueReminders(models: DebtModel[], wallTime: number) {
  const today = getWallDate(wallTime);
  for (const model of models.filter(
    ({ status, startDate }) => status === 'scheduled' && startDate <= today,
  )) {
    model.status = 'active';
  }

  const dueModels = models.filter((model) => getDueTime(model) <= wallTime && isInWindow(wallTime));
  const windowEnd = Date.parse(`${today}T20:00Z`);
  const modelsOfDay = models.filter(
    (model) =>
      getDueTime(model) < windowEnd &&
      dueModels.some(({ debtorId }) => debtorId === model.debtorId),
  );
  for (const model of models) {
    if (modelsOfDay.some((dueModel) => dueModel === model || sharesReminder(model, dueModel))) {
      startReminder(model, wallTime, []);
    }
  }
}

export function isSendDue({ kind, earliestTime }: PendingSend, wallTime: number) {
  return kind === 'immediate' || (earliestTime <= wallTime && isInWindow(wallTime));
}

export function getSendAfterFailure({ kind }: PendingSend, wallTime: number): PendingSend {
  return kind === 'retry'
    ? { earliestTime: getNextMorning(wallTime), kind: 'scheduled' }
    : { earliestTime: wallTime + HOUR_MS, kind: 'retry' };
}

/** Returns the reminders that a scheduler run must attempt for `model`, and applies their results. */
export function predictReminderAttempts(
  model: DebtModel,
  wallTime: number,
  failingChannels: readonly Channel[],
) {
  const attempts = Array.from(model.pendingSends, ([channel, send]) => ({
    ...send,
    channel,
  })).filter((send) => isSendDue(send, wallTime));

  for (const { channel, ...send } of attempts) {
    if (failingChannels.includes(channel)) {
      model.pendingSends.set(channel, getSendAfterFailure(send, wallTime));
    } else {
      model.pendingSends.delete(channel);
      model.lastReminderTime = wallTime;
      model.hasFirstNotice = true;
    }
  }
  return attempts;
}
