import type { Debt, DebtFields } from './debtSchemas';
import { getPaidMinor } from './debtState';
import type { Instant } from '../dates/calendarDate';
import { holdFirstReminder, startFirstReminder } from '../reminders/firstReminder';
import {
  recomputeNextReminder,
  remindNewRecipient,
  resetSchedule,
} from '../reminders/reminderSchedule';
import { clearReplies } from '../replies/clearReplies';
import { listChangedFields } from '../rules/recordFields';
import type { RuleContext } from '../rules/ruleContext';

const ACKNOWLEDGED_FIELDS: (keyof DebtFields)[] = ['amountMinor', 'currency', 'installmentPlan'];
const DUE_ALERT_FIELDS: (keyof DebtFields)[] = ['channels', 'dueDate', 'installmentPlan'];

/** Sets `fields`, and the values that depend on those which have changed. */
function setFields(previous: Debt, fields: Partial<DebtFields>, context: RuleContext): Debt {
  const changedFields = listChangedFields<DebtFields>(previous, fields);
  const paidMinor = getPaidMinor(previous);
  const debt = { ...previous, ...fields };
  debt.outstandingMinor = debt.amountMinor - paidMinor;

  if (changedFields.includes('installmentPlan')) {
    debt.planVersion += 1;
    debt.paidBeforePlanMinor = paidMinor;
  }
  if (changedFields.includes('remindersPaused') && debt.remindersPaused) {
    debt.deliveries = [];
  }
  if (changedFields.some((field) => ACKNOWLEDGED_FIELDS.includes(field))) {
    debt.acknowledgedAt = null;
  }
  if (changedFields.some((field) => DUE_ALERT_FIELDS.includes(field))) {
    debt.minDueAlertDate = context.today;
  }
  return recomputeNextReminder(debt, context);
}

/** The previous debtor loses access to the page, and the new one inherits nothing from them. */
function reassignDebt(debt: Debt, context: RuleContext): Debt {
  const reassignedDebt = {
    ...clearReplies(debt, context),
    viewToken: context.createLinkToken(),
    sentChannels: [],
    failedChannels: [],
  };
  return remindNewRecipient(reassignedDebt, context);
}

/** Sets the status and the schedule of a debt whose `startDate` has changed. */
function applyStartDate(debt: Debt, submittedAt: Instant | undefined, context: RuleContext): Debt {
  if (debt.status === 'active' && debt.startDate <= context.today) {
    return debt;
  }

  const rescheduledDebt = resetSchedule(debt, context);
  return debt.sentChannels.length === 0
    ? startFirstReminder(rescheduledDebt, submittedAt, context)
    : rescheduledDebt;
}

/** Returns the state of `previous` after a valid edit. */
export function editOpenDebt(
  previous: Debt,
  { submittedAt, ...fields }: Partial<DebtFields> & { submittedAt?: Instant },
  context: RuleContext,
): Debt {
  let debt = setFields(previous, fields, context);

  if (debt.debtorId !== previous.debtorId) {
    debt = reassignDebt({ ...debt, reminderMessage: fields.reminderMessage ?? null }, context);
  }
  if (debt.startDate !== previous.startDate) {
    debt = applyStartDate(debt, submittedAt, context);
  }
  return holdFirstReminder(debt, context);
}
