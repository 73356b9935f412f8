import { applySeriesEdit } from './applySeriesEdit';
import type { Cadence } from './cycleDates';
import { activateSeries, anchorSeries, FIRST_GENERATED_CYCLE_INDEX } from './cycles';
import { getSeriesTemplate, type Series, type UpdateSeriesRequest } from './seriesSchemas';
import { type CalendarDate, countDaysBetween } from '../dates/calendarDate';
import type { DebtEditRecords } from '../debts/applyDebtEdit';
import type { Debt, DebtFields } from '../debts/debtSchemas';
import type { Changes } from '../rules/changes';
import { deriveRecordId, type RuleContext } from '../rules/ruleContext';

/** An older loan can be due before its start date. A cycle cannot. */
function getDueOffsetDays({ startDate, dueDate }: Debt): number {
  return Math.max(countDaysBetween(startDate, dueDate), 0);
}

/** Returns an active series whose cycle 0 is `debt`, and that skips cycles before `minCycleDate`. */
export function buildSeries(
  debt: Debt,
  cadence: Cadence,
  minCycleDate: CalendarDate,
  context: RuleContext,
): Series {
  const series = {
    id: deriveRecordId(`series/${debt.id}`, context),
    ownerId: context.ownerId,
    debtorId: debt.debtorId,
    template: getSeriesTemplate(debt),
    cadence,
    anchorDate: debt.startDate,
    latestCycleDate: debt.startDate,
    dueOffsetDays: getDueOffsetDays(debt),
    active: false,
    isPausedByDowngrade: false,
    nextCycleIndex: FIRST_GENERATED_CYCLE_INDEX,
    nextCycleDate: null,
    createdAt: context.now,
  };
  return activateSeries(series, minCycleDate);
}

/** Converts the edited `fields` of a debt to those that its series passes on to later cycles. */
function getInheritedFields(edited: Debt, fields: Partial<DebtFields>): UpdateSeriesRequest {
  const { loanDate, startDate, dueDate, recurrence, notes, installmentPlan, ...inheritedFields } =
    fields;
  const { channels, remindersPaused, reminderMessage } = edited;

  return {
    // A new debtor is known to have an address only for the channels of `edited`.
    ...(fields.debtorId && { channels, remindersPaused, reminderMessage }),
    ...((startDate ?? dueDate) && { dueOffsetDays: getDueOffsetDays(edited) }),
    ...inheritedFields,
  };
}

function getRecurrenceFields(previous: Debt, { recurrence }: Debt): UpdateSeriesRequest {
  if (recurrence === previous.recurrence) {
    return {};
  }
  return recurrence === 'none' ? { active: false } : { active: true, cadence: recurrence };
}

/**
 * Creates or changes the series of an edited debt. A change of `recurrence` always applies to the
 * series. `seriesFields` holds the other edited fields that do.
 */
export function applyDebtEditToSeries(
  { debt: previous, series, debtors }: DebtEditRecords,
  edited: Debt,
  seriesFields: Partial<DebtFields>,
  context: RuleContext,
): Changes {
  const request = {
    ...getInheritedFields(edited, seriesFields),
    ...getRecurrenceFields(previous, edited),
  };
  if (!series) {
    return request.cadence
      ? { newSeries: [buildSeries(edited, request.cadence, context.today, context)] }
      : {};
  }
  if (Object.keys(request).length === 0) {
    return {};
  }

  // Later cycles count from a new start date only if it is that of the latest cycle.
  const { startDate = previous.startDate } = seriesFields;
  const movesAnchor =
    startDate !== previous.startDate && previous.startDate >= series.latestCycleDate;
  const anchoredSeries = movesAnchor ? anchorSeries(series, startDate, context.today) : series;
  return applySeriesEdit({ series: anchoredSeries, debtors }, request, context);
}
