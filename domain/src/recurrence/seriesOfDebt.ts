import type { Cadence } from './cycleDates';
import { activateSeries, deactivateSeries } from './cycles';
import type { Series, SeriesTemplate } from './seriesSchemas';
import { addDays, type CalendarDate, countDaysBetween } from '../dates/calendarDate';
import type { Debt, DebtFields } from '../debts/debtSchemas';
import type { Changes } from '../rules/changes';
import { listChangedFields } from '../rules/listChangedFields';
import { deriveRecordId, type RuleContext } from '../rules/ruleContext';

/** Cycle 0 is the debt from which the series was created. */
const FIRST_GENERATED_CYCLE_INDEX = 1;

function getTemplate(debt: DebtFields): SeriesTemplate {
  const { title, amountMinor, currency, channels, reminderIntervalDays, remindersPaused } = debt;
  return { title, amountMinor, currency, channels, reminderIntervalDays, remindersPaused };
}

/** Counts the cycles of `series` from `anchorDate`, and skips those before `minCycleDate`. */
function anchorSeries(
  series: Series,
  anchorDate: CalendarDate,
  minCycleDate: CalendarDate,
): Series {
  const anchoredSeries = activateSeries(
    { ...series, anchorDate, nextCycleIndex: FIRST_GENERATED_CYCLE_INDEX },
    minCycleDate,
  );
  return series.active ? anchoredSeries : deactivateSeries(anchoredSeries);
}

/** Returns an active series whose cycle 0 is `debt`, and that skips cycles before `minCycleDate`. */
export function buildSeries(
  debt: DebtFields & { id: string },
  cadence: Cadence,
  minCycleDate: CalendarDate,
  context: RuleContext,
): Series {
  const series = {
    id: deriveRecordId(`series/${debt.id}`, context),
    ownerId: context.ownerId,
    debtorId: debt.debtorId,
    template: getTemplate(debt),
    cadence,
    anchorDate: debt.startDate,
    dueOffsetDays: countDaysBetween(debt.startDate, debt.dueDate),
    active: false,
    nextCycleIndex: FIRST_GENERATED_CYCLE_INDEX,
    nextCycleDate: null,
    createdAt: context.now,
  };
  return activateSeries(series, minCycleDate);
}

export function isOnlyCycle(series: Series, debt: Debt): boolean {
  return (
    series.nextCycleIndex === FIRST_GENERATED_CYCLE_INDEX && series.anchorDate === debt.startDate
  );
}

/** Copies the fields that differ between `previous` and `edited`, except `remindersPaused`. */
function copyEditToSeries(series: Series, previous: Debt, edited: Debt): Series {
  const { remindersPaused, ...copiedFields } = getTemplate(edited);
  const changedEntries = listChangedFields<SeriesTemplate>(previous, copiedFields).map(
    (field) => [field, edited[field]] as const,
  );
  // A new debtor is known to have an address only for the channels of `edited`.
  const { channels } = edited.debtorId === series.debtorId ? series.template : edited;

  return {
    ...anchorSeries(series, edited.startDate, edited.startDate),
    debtorId: edited.debtorId,
    template: { ...series.template, channels, ...Object.fromEntries(changedEntries) },
    dueOffsetDays: countDaysBetween(edited.startDate, edited.dueDate),
  };
}

function applyRecurrence(
  series: Series,
  previous: Debt,
  edited: Debt,
  today: CalendarDate,
): Series {
  const { recurrence, startDate } = edited;
  if (recurrence === previous.recurrence) {
    return series;
  }
  if (recurrence === 'none') {
    return deactivateSeries(series);
  }

  // The previous cadence may have created a debt today.
  const tomorrow = addDays(today, 1);
  const rescheduledSeries =
    recurrence === series.cadence
      ? series
      : anchorSeries({ ...series, cadence: recurrence }, startDate, tomorrow);
  return previous.recurrence === 'none' && !series.active
    ? activateSeries(rescheduledSeries, today)
    : rescheduledSeries;
}

/** Creates, updates or turns off the series of an edited debt. */
export function applyDebtEditToSeries(
  series: Series | undefined,
  previous: Debt,
  edited: Debt,
  context: RuleContext,
): Changes {
  const { recurrence } = edited;
  if (!series) {
    const startsSeries = recurrence !== previous.recurrence && recurrence !== 'none';
    return startsSeries
      ? { newSeries: [buildSeries(edited, recurrence, context.today, context)] }
      : {};
  }

  const editedSeries = isOnlyCycle(series, previous)
    ? copyEditToSeries(series, previous, edited)
    : series;
  return { updatedSeries: [applyRecurrence(editedSeries, previous, edited, context.today)] };
}
