import {
  applyPayment,
  buildDebt,
  type Debt,
  type DebtFields,
  editOpenDebt,
  findPlanLengthViolations,
  getPaidMinor,
  type RuleContext,
  startFirstReminder,
} from '@dueleaf/domain';

import type { DebtDraft } from './debtDraft';
import { findRepaymentError, getCreationFields, isPlanSetAfterPayment } from './earlierRepayment';
import { getChangedFields } from '../../../shared/forms/getChangedFields';
import { getUpdatedDebt } from '../../../shared/reminders/forecastSendTimes';

/** Removes a plan that validation will refuse, because its last date may not be computable. */
function omitInvalidPlan(fields: DebtFields, plannedMinor: number): DebtFields {
  const isValid = findPlanLengthViolations(fields.installmentPlan, plannedMinor).length === 0;
  return isValid ? fields : { ...fields, installmentPlan: null };
}

/** Returns the state of a new debt after its creation and `listFollowUpWrites`. */
export function predictNewDebt(draft: DebtDraft, context: RuleContext): Debt {
  const { fields, repaidMinor } = draft;
  const creationFields = omitInvalidPlan(
    getCreationFields(draft, context.today),
    fields.amountMinor,
  );
  const newDebt = buildDebt({ ...creationFields, id: '', debtorName: '' }, context);
  const debt = startFirstReminder(newDebt, undefined, context);
  if (repaidMinor === 0 || findRepaymentError(draft, context.today)) {
    return debt;
  }

  const changes = applyPayment({ debt, claimedDebts: [] }, { amountMinor: repaidMinor }, context);
  const currentDebt = getUpdatedDebt(debt, changes);

  return isPlanSetAfterPayment(draft, context.today)
    ? predictEditedDebt(draft, { originalDebt: debt, currentDebt }, context)
    : currentDebt;
}

/** Returns the state of `currentDebt` after the edit of the fields that differ from `originalDebt`. */
export function predictEditedDebt(
  { fields }: DebtDraft,
  { originalDebt, currentDebt }: { originalDebt: Debt; currentDebt: Debt },
  context: RuleContext,
): Debt {
  const validFields = omitInvalidPlan(fields, fields.amountMinor - getPaidMinor(currentDebt));
  return editOpenDebt(currentDebt, getChangedFields(validFields, originalDebt), context);
}
