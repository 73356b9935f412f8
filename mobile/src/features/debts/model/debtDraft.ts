import {
  applyPayment,
  buildDebt,
  type Currency,
  type Debt,
  type DebtFields,
  debtFieldsSchema,
  editOpenDebt,
  getDebtFields,
  parseAmount,
  type RuleContext,
  startFirstReminder,
} from '@dueleaf/domain';

import type { DebtFormValues } from './debtFormValues';
import { findRepaymentError } from './earlierRepayment';
import { getChangedFields } from '../../../shared/forms/getChangedFields';
import { getUpdatedDebt } from '../../../shared/reminders/forecastSendTimes';

/** The content of the debt form, which may be incomplete. */
export interface DebtDraft {
  fields: DebtFields;
  /** The part of a new, older loan that is already repaid. */
  repaidMinor: number;
}

function readAmountMinor(text: string, currency: Currency, locale: string): number {
  const amount = parseAmount(text, currency, locale);
  return amount.ok ? amount.amountMinor : 0;
}

/** Normalizes `values` as the server would. An invalid amount becomes 0, and invalid text empty. */
export function readDebtDraft(values: DebtFormValues, locale: string): DebtDraft {
  const { title, channels, reminderMessage } = debtFieldsSchema.shape;
  const amountMinor = readAmountMinor(values.amountText, values.currency, locale);
  const repaidMinor = values.loanDate
    ? readAmountMinor(values.repaidText, values.currency, locale)
    : 0;

  const fields = getDebtFields({
    ...values,
    amountMinor,
    title: title.catch('').parse(values.title),
    channels: channels.parse(values.channels),
    reminderMessage: reminderMessage.catch(null).parse(values.reminderMessage),
  });
  return { fields, repaidMinor };
}

/** Returns the state of a new debt after its creation and `listFollowUpWrites`. */
export function predictNewDebt({ fields, repaidMinor }: DebtDraft, context: RuleContext): Debt {
  const newDebt = buildDebt({ ...fields, id: '', debtorName: '' }, context);
  const debt = startFirstReminder(newDebt, undefined, context);
  if (repaidMinor === 0 || findRepaymentError({ fields, repaidMinor }, context.today)) {
    return debt;
  }

  const changes = applyPayment({ debt, claimedDebts: [] }, { amountMinor: repaidMinor }, context);
  return getUpdatedDebt(debt, changes);
}

/** Returns the state of `currentDebt` after the edit of the fields that differ from `originalDebt`. */
export function predictEditedDebt(
  { fields }: DebtDraft,
  { originalDebt, currentDebt }: { originalDebt: Debt; currentDebt: Debt },
  context: RuleContext,
): Debt {
  return editOpenDebt(currentDebt, getChangedFields(fields, originalDebt), context);
}
