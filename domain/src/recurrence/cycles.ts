import { getCycleDate } from './cycleDates';
import type { Series } from './seriesSchemas';
import { addDays, type CalendarDate } from '../dates/calendarDate';
import type { Debtor } from '../debtors/debtorSchemas';
import { buildDebt } from '../debts/buildDebt';
import type { DebtFields } from '../debts/debtSchemas';
import type { Changes } from '../rules/changes';
import { deriveRecordId, type RuleContext } from '../rules/ruleContext';

/** Turns `series` on. Its next cycle is the first from `nextCycleIndex` that is not before `minDate`. */
export function activateSeries(series: Series, minDate: CalendarDate): Series {
  const { anchorDate, cadence } = series;

  let { nextCycleIndex } = series;
  while (getCycleDate(anchorDate, cadence, nextCycleIndex) < minDate) {
    nextCycleIndex += 1;
  }

  const nextCycleDate = getCycleDate(anchorDate, cadence, nextCycleIndex);
  return { ...series, active: true, nextCycleIndex, nextCycleDate };
}

/** Keeps `nextCycleIndex`, so that `activateSeries` cannot repeat a cycle. */
export function deactivateSeries(series: Series): Series {
  return { ...series, active: false, nextCycleDate: null };
}

export function getNextCycleFields(series: Series): DebtFields {
  const startDate = getCycleDate(series.anchorDate, series.cadence, series.nextCycleIndex);
  return {
    ...series.template,
    debtorId: series.debtorId,
    loanDate: null,
    startDate,
    // `dueOffsetDays` is negative if the first debt was an older loan that was already overdue.
    dueDate: addDays(startDate, Math.max(series.dueOffsetDays, 0)),
    recurrence: series.cadence,
    notes: null,
  };
}

/** Creates the debt of cycle `nextCycleIndex`, and advances `series` to the following cycle. */
export function applyNextCycle(series: Series, debtor: Debtor, context: RuleContext): Changes {
  const values = {
    ...getNextCycleFields(series),
    id: deriveRecordId(`cycle/${series.id}`, context),
    debtorName: debtor.name,
    parentSeriesId: series.id,
  };
  const debt = buildDebt(values, context);
  const nextCycleIndex = series.nextCycleIndex + 1;

  return {
    newDebts: [debt],
    updatedSeries: [activateSeries({ ...series, nextCycleIndex }, debt.startDate)],
    events: [{ type: 'created', actor: 'system', debt }],
  };
}
