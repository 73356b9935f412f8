import { buildDebt } from './buildDebt';
import type { CreateDebtRequest, Debt } from './debtSchemas';
import { validateDebt } from './validateDebt';
import type { Debtor } from '../debtors/debtorSchemas';
import { checkOpenDebtLimit } from '../plans/planChecks';
import { buildSeries } from '../recurrence/seriesOfDebt';
import { startFirstReminder } from '../reminders/reminderSchedule';
import type { Changes } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

export function applyDebtCreation(
  { debtor, openDebtCount }: { debtor: Debtor; openDebtCount: number },
  { submittedAt, ...values }: CreateDebtRequest & { id: string; receiptId?: string },
  context: RuleContext,
): Changes & { newDebts: [Debt] } {
  validateDebt(values, { debtor, submittedAt }, context);
  checkOpenDebtLimit(context.plan, openDebtCount + 1);

  const { recurrence, startDate } = values;
  const series = recurrence === 'none' ? null : buildSeries(values, recurrence, startDate, context);
  const parentSeriesId = series?.id ?? null;
  const debt = buildDebt({ ...values, debtorName: debtor.name, parentSeriesId }, context);

  return {
    newSeries: series ? [series] : [],
    newDebts: [startFirstReminder(debt, submittedAt, context)],
    events: [{ type: 'created', actor: 'lender', debt }],
  };
}
