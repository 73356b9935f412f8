import {
  addDays,
  type Cadence,
  type CalendarDate,
  countDaysBetween,
  type DebtFields,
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
import type { LenderTransaction } from '../accounts/lenderTransaction';
import type { DebtRow } from '../debts/debtRepository';

/** Cycle 0 is the debt from which the series was created. */
const FIRST_GENERATED_CYCLE_INDEX = 1;

/** Returns an active series anchored on `debt`, which skips the cycles before `minCycleDate`. */
function getSeriesValues(
  { lender }: LenderTransaction,
  debt: DebtFields,
  cadence: Cadence,
  minCycleDate: CalendarDate,
): SeriesValues {
  const { title, amountMinor, currency, channels, reminderIntervalDays } = debt;
  const rule = { anchorDate: debt.startDate, cadence };
  const cycleIndex = findCycleIndex(rule, FIRST_GENERATED_CYCLE_INDEX, minCycleDate);
  return {
    ...rule,
    ...getCycleSchedule(rule, cycleIndex, lender.timeZone),
    debtorId: debt.debtorId,
    template: { title, amountMinor, currency, channels, reminderIntervalDays },
    dueOffsetDays: countDaysBetween(debt.startDate, debt.dueDate),
  };
}

export function createSeries(
  transaction: LenderTransaction,
  debt: DebtFields,
  cadence: Cadence,
  minCycleDate = debt.startDate,
): Promise<string> {
  return insertSeries(transaction, getSeriesValues(transaction, debt, cadence, minCycleDate));
}

/** A wrong debtor or date on the only debt of a series would otherwise recur in every cycle. */
function isAnchorCorrection(series: SeriesRow, previous: DebtRow, edited: DebtRow): boolean {
  return (
    series.nextCycleIndex === FIRST_GENERATED_CYCLE_INDEX &&
    series.anchorDate === previous.startDate &&
    (['debtorId', 'startDate', 'dueDate'] as const).some((key) => edited[key] !== previous[key])
  );
}

function getSeriesUpdate(
  transaction: LenderTransaction,
  series: SeriesRow,
  previous: DebtRow,
  edited: DebtRow,
): Partial<SeriesValues> | null {
  if (edited.recurrence !== previous.recurrence) {
    // The replacement starts tomorrow, because the old cadence may have created a debt today.
    return edited.recurrence === 'none'
      ? INACTIVE_SERIES_VALUES
      : getSeriesValues(transaction, edited, edited.recurrence, addDays(transaction.today, 1));
  }

  if (isAnchorCorrection(series, previous, edited)) {
    // Only the debt's channels are known to have an address on a new debtor.
    const { channels } = edited.debtorId === series.debtorId ? series.template : edited;
    return {
      ...getSeriesValues(transaction, edited, series.cadence, edited.startDate),
      ...(series.active ? {} : INACTIVE_SERIES_VALUES),
      template: { ...series.template, channels },
    };
  }
  return null;
}

/** Starts, replaces, corrects or turns off the series of an edited debt, and returns its id. */
export async function applyDebtEditToSeries(
  transaction: LenderTransaction,
  previous: DebtRow,
  edited: DebtRow,
): Promise<string | null> {
  const series = edited.parentSeriesId && (await findSeriesRow(transaction, edited.parentSeriesId));
  if (!series) {
    return edited.recurrence === 'none' || edited.recurrence === previous.recurrence
      ? null
      : createSeries(transaction, edited, edited.recurrence, transaction.today);
  }

  const update = getSeriesUpdate(transaction, series, previous, edited);
  if (update) {
    await updateSeriesRow(transaction, series.id, update);
  }
  return series.id;
}
