import type { Debt, DebtFields, UpdateDebtRequest } from './debtSchemas';
import { getPaidMinor, updateDebt } from './debtState';
import { isOpenStatus } from './debtStatus';
import { editOpenDebt } from './editOpenDebt';
import { validateDebt } from './validateDebt';
import { createFieldError, throwNotFound } from '../api/ApiError';
import type { Debtor } from '../debtors/debtorSchemas';
import { applyDebtEditToSeries } from '../recurrence/seriesOfDebt';
import type { Series } from '../recurrence/seriesSchemas';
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

  let debt = updateDebt(previous, fields, context);
  if (isOpenStatus(previous.status)) {
    const newDebtor = debtor ?? throwNotFound('debtor', debt.debtorId);
    validateDebt(
      debt,
      { debtor: newDebtor, submittedAt, previous, paidMinor: getPaidMinor(previous) },
      context,
    );
    debt = { ...editOpenDebt(previous, request, context), debtorName: newDebtor.name };
  }

  const seriesChanges = applyDebtEditToSeries(series, previous, debt, context);
  const parentSeriesId = seriesChanges.newSeries?.[0]?.id ?? debt.parentSeriesId;
  return {
    ...seriesChanges,
    updatedDebts: [{ ...debt, parentSeriesId }],
    events: [{ type: 'edited', actor: 'lender', debt, detail: changedFields.join(',') }],
  };
}
