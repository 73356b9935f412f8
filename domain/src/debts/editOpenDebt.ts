import type { Debt, DebtFields, UpdateDebtRequest } from './debtSchemas';
import { getPaidMinor, NO_VIEWS } from './debtState';
import { resetRecipient } from './resetRecipient';
import type { Instant } from '../dates/calendarDate';
import {
  recomputeNextReminder,
  resetSchedule,
  startFirstReminder,
} from '../reminders/reminderSchedule';
import type { RuleContext } from '../rules/ruleContext';

function setFields(debt: Debt, fields: Partial<DebtFields>, context: RuleContext): Debt {
  const outstandingMinor = (fields.amountMinor ?? debt.amountMinor) - getPaidMinor(debt);
  const isNewlyPaused = fields.remindersPaused && !debt.remindersPaused;
  const deliveries = isNewlyPaused ? [] : debt.deliveries;
  return recomputeNextReminder({ ...debt, ...fields, outstandingMinor, deliveries }, context);
}

/** The previous debtor loses access to the page, and the new one does not inherit their replies. */
function reassignDebt(debt: Debt, context: RuleContext): Debt {
  const reassignedDebt = {
    ...resetRecipient(debt, context),
    ...NO_VIEWS,
    viewToken: context.createLinkToken(),
    sentChannels: [],
    failedChannels: [],
  };
  return debt.status === 'claimed' ? resetSchedule(reassignedDebt, context) : reassignedDebt;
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
  { submittedAt, ...fields }: UpdateDebtRequest,
  context: RuleContext,
): Debt {
  let debt = setFields(previous, fields, context);

  if (debt.debtorId !== previous.debtorId) {
    debt = reassignDebt(debt, context);
  }
  if (debt.startDate !== previous.startDate) {
    debt = applyStartDate(debt, submittedAt, context);
  }
  return debt;
}
