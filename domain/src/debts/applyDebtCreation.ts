import { buildDebt } from './buildDebt';
import type { CreateDebtRequest } from './debtRequestSchemas';
import type { Debt } from './debtSchemas';
import { validateDebt } from './validateDebt';
import { createFieldError } from '../api/ApiError';
import type { Debtor } from '../debtors/debtorSchemas';
import { checkOpenDebtLimit } from '../plans/planChecks';
import { buildSeries } from '../recurrence/seriesOfDebt';
import { startFirstReminder } from '../reminders/firstReminder';
import type { Changes } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

export type DebtCreation = CreateDebtRequest &
  Pick<Debt, 'id'> &
  Partial<Pick<Debt, 'receiptId' | 'batchId' | 'groupTitle'>>;

export function applyDebtCreation(
  { debtor, openDebtCount }: { debtor: Debtor; openDebtCount: number },
  { submittedAt, ...request }: DebtCreation,
  context: RuleContext,
): Changes & { newDebts: [Debt] } {
  // With a plan, `buildDebt` replaces `dueDate` by the date of the last installment.
  const dueDate = request.dueDate ?? request.installmentPlan?.firstDueDate;
  if (!dueDate) {
    throw createFieldError(
      'invalid_input',
      'dueDate',
      'dueDate is required without installmentPlan',
    );
  }
  validateDebt({ ...request, dueDate }, { debtor, submittedAt }, context);
  checkOpenDebtLimit(context.plan, openDebtCount + 1);

  const debt = buildDebt({ ...request, dueDate, debtorName: debtor.name }, context);
  const series =
    debt.recurrence === 'none' ? null : buildSeries(debt, debt.recurrence, debt.startDate, context);

  return {
    newSeries: series ? [series] : [],
    newDebts: [
      startFirstReminder({ ...debt, parentSeriesId: series?.id ?? null }, submittedAt, context),
    ],
    events: [{ type: 'created', actor: 'lender', debt }],
  };
}
