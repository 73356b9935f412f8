import { activateSeries, anchorSeries, deactivateSeries, getNextCycleFields } from './cycles';
import { getSeriesTemplate, type Series, type UpdateSeriesRequest } from './seriesSchemas';
import { addDays, type CalendarDate } from '../dates/calendarDate';
import { getDebtorById } from '../debtors/debtorRules';
import type { Debtor } from '../debtors/debtorSchemas';
import { validateDebt } from '../debts/validateDebt';
import { requireProPlan } from '../plans/planChecks';
import type { Changes } from '../rules/changes';
import { checkExpectedValues } from '../rules/expectedValues';
import type { RuleContext } from '../rules/ruleContext';

/** Returns `previous` with the fields of `request`. It does not validate them. */
export function editSeriesFields(
  previous: Series,
  request: UpdateSeriesRequest,
  today: CalendarDate,
): Series {
  const {
    active = previous.active,
    debtorId = previous.debtorId,
    cadence = previous.cadence,
    dueOffsetDays = previous.dueOffsetDays,
  } = request;
  // The personal line was written for `previous.debtorId`.
  const reminderMessage = debtorId === previous.debtorId ? previous.template.reminderMessage : null;
  const template = getSeriesTemplate({ ...previous.template, reminderMessage, ...request });
  let series = { ...previous, debtorId, cadence, dueOffsetDays, template };

  if (cadence !== previous.cadence) {
    series = anchorSeries(series, series.latestCycleDate, addDays(today, 1));
  }
  if (request.active === false) {
    return deactivateSeries(series);
  }
  return active && !previous.active ? activateSeries(series, today) : series;
}

/** `debtors` must include the debtor that the series has after the edit. */
export function applySeriesEdit(
  { series: previous, debtors }: { series: Series; debtors: Debtor[] },
  request: UpdateSeriesRequest,
  context: RuleContext,
): Changes & { updatedSeries: [Series] } {
  checkExpectedValues({ ...previous, ...previous.template }, request.expected);
  const debtor = getDebtorById(debtors, request.debtorId ?? previous.debtorId);
  if (request.active) {
    requireProPlan(context.plan, 'recurrence');
  }

  const series = editSeriesFields(previous, request, context.today);
  const fields = getNextCycleFields(series);
  validateDebt(fields, { debtor, previous: { ...fields, ...previous.template } }, context);
  return { updatedSeries: [series] };
}
