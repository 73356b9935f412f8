import type { Debt, DebtFields, UpdateDebtRequest } from './debtSchemas';
import { getPaidMinor, NO_VIEWS, updateDebt } from './debtState';
import { isOpenStatus } from './debtStatus';
import { resetRecipient } from './resetRecipient';
import { validateDebt } from './validateDebt';
import { createFieldError, throwNotFound } from '../api/ApiError';
import type { Instant } from '../dates/calendarDate';
import type { Debtor } from '../debtors/debtorSchemas';
import { applyDebtEditToSeries } from '../recurrence/seriesOfDebt';
import type { Series } from '../recurrence/seriesSchemas';
import {
  recomputeNextReminder,
  resetSchedule,
  startFirstReminder,
} from '../reminders/reminderSchedule';
import type { Changes } from '../rules/changes';
import { listChangedFields } from '../rules/listChangedFields';
import type { RuleContext } from '../rules/ruleContext';

interface EditedRecords {
  debt: Debt;
  /** The debtor after the edit. Undefined if that debtor is deleted or does not exist. */
  debtor: Debtor | undefined;
  series: Series | undefined;
}

function isFieldEditable({ status }: Debt, field: keyof DebtFields): boolean {
  if (status === 'claimed') {
    return field !== 'startDate' && field !== 'currency';
  }
  return isOpenStatus(status) || field === 'notes';
}

function checkFieldsEditable(debt: Debt, fields: (keyof DebtFields)[]): void {
  const readOnlyField = fields.find((field) => !isFieldEditable(debt, field));
  if (readOnlyField) {
    const message = `${readOnlyField} cannot be edited in status ${debt.status}`;
    throw createFieldError('invalid_status', readOnlyField, message);
  }
}

function setFields(debt: Debt, fields: Partial<DebtFields>, context: RuleContext): Debt {
  const outstandingMinor = (fields.amountMinor ?? debt.amountMinor) - getPaidMinor(debt);
  const isNewlyPaused = fields.remindersPaused && !debt.remindersPaused;
  const deliveries = isNewlyPaused ? [] : debt.deliveries;
  return recomputeNextReminder({ ...debt, ...fields, outstandingMinor, deliveries }, context);
}

/** The previous debtor loses access to the page, and `debtor` does not inherit their replies. */
function reassignDebt(debt: Debt, debtor: Debtor, context: RuleContext): Debt {
  const reassignedDebt = {
    ...resetRecipient(debt, context),
    ...NO_VIEWS,
    debtorName: debtor.name,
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

function editOpenDebt(
  previous: Debt,
  debtor: Debtor,
  { submittedAt, ...fields }: UpdateDebtRequest,
  context: RuleContext,
): Debt {
  let debt = setFields(previous, fields, context);
  validateDebt(debt, { debtor, submittedAt, previous, paidMinor: getPaidMinor(previous) }, context);

  if (debt.debtorId !== previous.debtorId) {
    debt = reassignDebt(debt, debtor, context);
  }
  if (debt.startDate !== previous.startDate) {
    debt = applyStartDate(debt, submittedAt, context);
  }
  return debt;
}

export function applyDebtEdit(
  { debt: previous, debtor, series }: EditedRecords,
  request: UpdateDebtRequest,
  context: RuleContext,
): Changes {
  const { submittedAt, ...fields } = request;
  const changedFields = listChangedFields<DebtFields>(previous, fields);
  if (changedFields.length === 0) {
    return {};
  }
  checkFieldsEditable(previous, changedFields);

  const debtorId = fields.debtorId ?? previous.debtorId;
  const debt = isOpenStatus(previous.status)
    ? editOpenDebt(previous, debtor ?? throwNotFound('debtor', debtorId), request, context)
    : updateDebt(previous, fields, context);

  const seriesChanges = applyDebtEditToSeries(series, previous, debt, context);
  const parentSeriesId = seriesChanges.newSeries?.[0]?.id ?? debt.parentSeriesId;
  return {
    ...seriesChanges,
    updatedDebts: [{ ...debt, parentSeriesId }],
    events: [{ type: 'edited', actor: 'lender', debt, detail: changedFields.join(',') }],
  };
}
