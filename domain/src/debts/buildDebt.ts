import type { Debt, DebtFields } from './debtSchemas';
import { INITIAL_DEBT_STATE } from './debtState';
import { resetSchedule } from '../reminders/reminderSchedule';
import type { RuleContext } from '../rules/ruleContext';

type NewDebtValues = Omit<DebtFields, keyof typeof INITIAL_DEBT_STATE> &
  Pick<Debt, 'id' | 'debtorName'> &
  Partial<Debt>;

/** Returns a scheduled or active debt with no delivery. It does not validate `values`. */
export function buildDebt(values: NewDebtValues, context: RuleContext): Debt {
  const debt = {
    ...INITIAL_DEBT_STATE,
    ...values,
    ownerId: context.ownerId,
    outstandingMinor: values.amountMinor,
    minDueAlertDate: context.today,
    viewToken: context.createLinkToken(),
    createdAt: context.now,
    updatedAt: context.now,
  };
  return resetSchedule(debt, context);
}
