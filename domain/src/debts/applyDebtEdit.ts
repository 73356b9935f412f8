import type { UpdateDebtRequest } from './debtRequestSchemas';
import { type Debt, type DebtFields, getDebtFields } from './debtSchemas';
import { updateDebt } from './debtState';
import { isOpenStatus } from './debtStatus';
import { editOpenDebt } from './editOpenDebt';
import { validateDebt } from './validateDebt';
import { createFieldError } from '../api/ApiError';
import type { Instant } from '../dates/calendarDate';
import { getDebtorById } from '../debtors/debtorRules';
import type { Debtor } from '../debtors/debtorSchemas';
import type { Payment } from '../payments/paymentSchemas';
import { applyDebtEditToSeries } from '../recurrence/seriesOfDebt';
import type { Series } from '../recurrence/seriesSchemas';
import type { Changes, NewAuditEvent } from '../rules/changes';
import { checkExpectedValues } from '../rules/expectedValues';
import { listChangedFields } from '../rules/recordFields';
import type { RuleContext } from '../rules/ruleContext';

export interface DebtEditRecords {
  debt: Debt;
  payments: Payment[];
  series: Series | undefined;
  /** The debtors of the debt, of the series and of the request, except deleted ones. */
  debtors: Debtor[];
}

/** The ids of the debtors that belong in `DebtEditRecords`. */
export function listEditedDebtorIds(
  debt: Debt,
  series: Series | undefined,
  request: UpdateDebtRequest,
): string[] {
  return [debt.debtorId, series?.debtorId, request.debtorId].filter((id) => id !== undefined);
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

function editDebt(
  { debt: previous, payments, debtors }: DebtEditRecords,
  fields: Partial<DebtFields>,
  submittedAt: Instant | undefined,
  context: RuleContext,
): Debt {
  const changedFields = listChangedFields<DebtFields>(previous, fields);
  checkFieldsEditable(previous, changedFields);
  if (changedFields.length === 0 || !isOpenStatus(previous.status)) {
    return updateDebt(previous, fields, context);
  }

  const debtor = getDebtorById(debtors, fields.debtorId ?? previous.debtorId);
  validateDebt({ ...previous, ...fields }, { debtor, submittedAt, previous, payments }, context);
  return {
    ...editOpenDebt(previous, { ...fields, submittedAt }, context),
    debtorName: debtor.name,
  };
}

/** Records a change of `debtorId` as one of `debtorName`. */
function buildEditEvent(
  previous: Debt,
  debt: Debt,
  changedFields: (keyof DebtFields)[],
): NewAuditEvent {
  const fieldChanges = changedFields
    .map((field) => (field === 'debtorId' ? 'debtorName' : field))
    .map((field) => ({ field, oldValue: previous[field], newValue: debt[field] }));
  return { type: 'edited', actor: 'lender', debt, detail: changedFields.join(','), fieldChanges };
}

export function applyDebtEdit(
  records: DebtEditRecords,
  { expected, applyToSeries = false, submittedAt, ...fields }: UpdateDebtRequest,
  context: RuleContext,
): Changes {
  const previous = records.debt;
  checkExpectedValues(previous, expected);

  const debt = editDebt(records, fields, submittedAt, context);
  const seriesChanges = applyDebtEditToSeries(records, debt, applyToSeries ? fields : {}, context);
  const changedFields = listChangedFields<DebtFields>(previous, getDebtFields(debt));
  if (changedFields.length === 0) {
    return seriesChanges;
  }

  const parentSeriesId = seriesChanges.newSeries?.[0]?.id ?? debt.parentSeriesId;
  return {
    ...seriesChanges,
    updatedDebts: [{ ...debt, parentSeriesId }],
    events: [buildEditEvent(previous, debt, changedFields)],
  };
}
