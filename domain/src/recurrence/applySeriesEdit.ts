import { activateSeries, deactivateSeries, getNextCycleFields } from './cycles';
import type { Series, UpdateSeriesRequest } from './seriesSchemas';
import type { Debtor } from '../debtors/debtorSchemas';
import { validateDebt } from '../debts/validateDebt';
import { requireProPlan } from '../plans/planChecks';
import type { Changes } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

export function applySeriesEdit(
  { series, debtor }: { series: Series; debtor: Debtor },
  { active, ...templateFields }: UpdateSeriesRequest,
  context: RuleContext,
): Changes & { updatedSeries: [Series] } {
  if (active) {
    requireProPlan(context.plan, 'recurrence');
  }
  const previous = getNextCycleFields(series);
  validateDebt({ ...previous, ...templateFields }, { debtor, previous }, context);

  const editedSeries = { ...series, template: { ...series.template, ...templateFields } };
  if (active === undefined || active === series.active) {
    return { updatedSeries: [editedSeries] };
  }
  return {
    updatedSeries: [
      active ? activateSeries(editedSeries, context.today) : deactivateSeries(editedSeries),
    ],
  };
}
