import { isDeepStrictEqual } from 'node:util';

import {
  addDays,
  type Cadence,
  countDaysBetween,
  type DebtFields,
  isOpenStatus,
  type SeriesTemplate,
} from '@dueleaf/domain';

import { findCycleIndex, getCycleSchedule } from './cycles';
import {
  findSeriesRow,
  INACTIVE_SERIES_VALUES,
  insertSeries,
  type SeriesRow,
  type SeriesValues,
  updateSeriesRow,
} from './seriesRepository';
import { updateSeries } from './updateSeries';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import type { DebtRow } from '../debts/debtRepository';

/** Cycle 0 is the debt from which the series was created. */
const FIRST_GENERATED_CYCLE_INDEX = 1;

function getTemplate(debt: DebtFields): SeriesTemplate {
  const { title, amountMinor, currency, channels, reminderIntervalDays, remindersPaused } = debt;
  return { title, amountMinor, currency, channels, reminderIntervalDays, remindersPaused };
}

/** Anchors a series on the start date of `debt`, and skips the cycles before `minCycleDate`. */
function getAnchoredSchedule(
  { lender }: LenderTransaction,
  debt: DebtFields,
  { cadence, active }: Pick<SeriesRow, 'cadence' | 'active'>,
  minCycleDate = debt.startDate,
): Omit<SeriesValues, 'debtorId' | 'template' | 'dueOffsetDays'> {
  const rule = { anchorDate: debt.startDate, cadence };
  const cycleIndex = findCycleIndex(rule, FIRST_GENERATED_CYCLE_INDEX, minCycleDate);
  return {
    ...rule,
    ...getCycleSchedule(rule, cycleIndex, lender.timeZone),
    ...(active ? {} : INACTIVE_SERIES_VALUES),
  };
}

export function createSeries(
  transaction: LenderTransaction,
  debt: DebtFields,
  cadence: Cadence,
  minCycleDate = debt.startDate,
): Promise<string> {
  return insertSeries(transaction, {
    ...getAnchoredSchedule(transaction, debt, { cadence, active: true }, minCycleDate),
    debtorId: debt.debtorId,
    template: getTemplate(debt),
    dueOffsetDays: countDaysBetween(debt.startDate, debt.dueDate),
  });
}

function isOnlyCycle(series: SeriesRow, debt: DebtRow): boolean {
  return (
    series.nextCycleIndex === FIRST_GENERATED_CYCLE_INDEX && series.anchorDate === debt.startDate
  );
}

/** A mistake on the only debt of a series would otherwise recur in every cycle. */
function getCorrection(
  transaction: LenderTransaction,
  series: SeriesRow,
  previous: DebtRow,
  edited: DebtRow,
): SeriesValues {
  // Pausing one debt is not a correction.
  const { remindersPaused, ...correctableFields } = getTemplate(edited);
  const changedEntries = Object.entries(correctableFields).filter(
    ([key, value]) => !isDeepStrictEqual(value, previous[key as keyof SeriesTemplate]),
  );
  // Only the debt's channels are known to have an address on a new debtor.
  const { channels } = edited.debtorId === series.debtorId ? series.template : edited;
  return {
    ...getAnchoredSchedule(transaction, edited, series),
    debtorId: edited.debtorId,
    template: { ...series.template, channels, ...Object.fromEntries(changedEntries) },
    dueOffsetDays: countDaysBetween(edited.startDate, edited.dueDate),
  };
}

async function changeRecurrence(
  transaction: LenderTransaction,
  series: SeriesRow,
  previous: DebtRow,
  edited: DebtRow,
): Promise<void> {
  const { recurrence } = edited;
  if (recurrence === 'none') {
    await updateSeriesRow(transaction, series.id, INACTIVE_SERIES_VALUES);
    return;
  }
  if (recurrence !== series.cadence) {
    // The old cadence may have created a debt today.
    const tomorrow = addDays(transaction.today, 1);
    const schedule = getAnchoredSchedule(
      transaction,
      edited,
      { ...series, cadence: recurrence },
      tomorrow,
    );
    await updateSeriesRow(transaction, series.id, schedule);
  }
  if (previous.recurrence === 'none') {
    await updateSeries(transaction, series.id, { active: true });
  }
}

/** Starts, corrects, reschedules or turns off the series of an edited debt, and returns its id. */
export async function applyDebtEditToSeries(
  transaction: LenderTransaction,
  previous: DebtRow,
  edited: DebtRow,
): Promise<string | null> {
  const { parentSeriesId, recurrence } = edited;
  const isRecurrenceChanged = recurrence !== previous.recurrence;
  const series = parentSeriesId && (await findSeriesRow(transaction, parentSeriesId));
  if (!series) {
    return isRecurrenceChanged && recurrence !== 'none'
      ? createSeries(transaction, edited, recurrence, transaction.today)
      : null;
  }

  if (isOnlyCycle(series, previous)) {
    await updateSeriesRow(
      transaction,
      series.id,
      getCorrection(transaction, series, previous, edited),
    );
  }
  if (isRecurrenceChanged) {
    await changeRecurrence(transaction, series, previous, edited);
  }
  return series.id;
}

/** Deleting the only debt of a series while it is open undoes a mistake, which must not recur. */
export async function applyDebtDeletionToSeries(
  transaction: LenderTransaction,
  debt: DebtRow,
): Promise<void> {
  const series = debt.parentSeriesId && (await findSeriesRow(transaction, debt.parentSeriesId));
  if (series && isOnlyCycle(series, debt) && isOpenStatus(debt.status)) {
    await updateSeriesRow(transaction, series.id, INACTIVE_SERIES_VALUES);
  }
}
