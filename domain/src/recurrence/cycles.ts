import { getCycleDate } from './cycleDates';
import type { Series } from './seriesSchemas';
import { addDays, type CalendarDate } from '../dates/calendarDate';
import type { Debtor } from '../debtors/debtorSchemas';
import { buildDebt } from '../debts/buildDebt';
import type { DebtFields } from '../debts/debtSchemas';
import type { Changes } from '../rules/changes';
import { deriveRecordId, type RuleContext } from '../rules/ruleContext';

/** Cycle 0 is the debt that starts on `anchorDate`. */
export const FIRST_GENERATED_CYCLE_INDEX = 1;

/** Turns `series` on. Its next cycle is the first from `nextCycleIndex` that is not before `minDate`. */
export function activateSeries(series: Series, minDate: CalendarDate): Series {
  const { anchorDate, cadence } = series;

  let { nextCycleIndex } = series;
  while (getCycleDate(anchorDate, cadence, nextCycleIndex) < minDate) {
    nextCycleIndex += 1;
  }

  const nextCycleDate = getCycleDate(anchorDate, cadence, nextCycleIndex);
  return { ...series, active: true, isPausedByDowngrade: false, nextCycleIndex, nextCycleDate };
}

/** Keeps `nextCycleIndex`, so that `activateSeries` cannot repeat a cycle. */
export function deactivateSeries(series: Series): Series {
  return { ...series, active: false, isPausedByDowngrade: false, nextCycleDate: null };
}

/** Counts the cycles from a latest one on `anchorDate`, and skips those before `minDate`. */
export function anchorSeries(
  series: Series,
  anchorDate: CalendarDate,
  minDate: CalendarDate,
): Series {
  const anchor = {
    anchorDate,
    latestCycleDate: anchorDate,
    nextCycleIndex: FIRST_GENERATED_CYCLE_INDEX,
  };
  const { nextCycleIndex, nextCycleDate } = activateSeries({ ...series, ...anchor }, minDate);
  return {
    ...series,
    ...anchor,
    nextCycleIndex,
    nextCycleDate: series.active ? nextCycleDate : null,
  };
}

export function getNextCycleFields(series: Series): DebtFields {
  const startDate = getCycleDate(series.anchorDate, series.cadence, series.nextCycleIndex);
  return {
    ...series.template,
    debtorId: series.debtorId,
    loanDate: null,
    startDate,
    dueDate: addDays(startDate, series.dueOffsetDays),
    recurrence: series.cadence,
    notes: null,
    installmentPlan: null,
  };
}

/** Creates the debt of cycle `nextCycleIndex`, and advances `series` to the following cycle. */
export function applyNextCycle(
  series: Series,
  debtor: Pick<Debtor, 'name'>,
  context: RuleContext,
): Changes {
  const values = {
    ...getNextCycleFields(series),
    id: deriveRecordId(`cycle/${series.id}`, context),
    debtorName: debtor.name,
    parentSeriesId: series.id,
  };
  const debt = buildDebt(values, context);
  const advancedSeries = {
    ...series,
    latestCycleDate: debt.startDate,
    nextCycleIndex: series.nextCycleIndex + 1,
  };

  return {
    newDebts: [debt],
    updatedSeries: [activateSeries(advancedSeries, debt.startDate)],
    events: [{ type: 'created', actor: 'system', debt }],
  };
}
