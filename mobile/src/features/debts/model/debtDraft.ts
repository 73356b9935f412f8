import {
  type CalendarDate,
  type Currency,
  type DebtFields,
  debtFieldsSchema,
  getDebtFields,
  parseAmount,
} from '@dueleaf/domain';

import type { DebtFormValues } from './debtFormValues';
import { isRepaidBeforePlan } from './earlierRepayment';
import { readInstallmentPlan } from './planFormValues';

/** The content of the debt form, which may be incomplete. */
export interface DebtDraft {
  fields: DebtFields;
  /** The part of a new, older loan that is already repaid. */
  repaidMinor: number;
}

interface DraftContext {
  locale: string;
  today: CalendarDate;
  /** The sum of an edited debt's payments. */
  paidMinor?: number;
}

function readAmountMinor(text: string, currency: Currency, locale: string): number {
  const amount = parseAmount(text, currency, locale);
  return amount.ok ? amount.amountMinor : 0;
}

/** Normalizes `values` as the server would. An invalid amount becomes 0, and invalid text empty. */
export function readDebtDraft(
  values: DebtFormValues,
  { locale, today, paidMinor = 0 }: DraftContext,
): DebtDraft {
  const { title, channels, reminderMessage } = debtFieldsSchema.shape;
  const amountMinor = readAmountMinor(values.amountText, values.currency, locale);
  const repaidMinor = values.loanDate
    ? readAmountMinor(values.repaidText, values.currency, locale)
    : 0;

  const repaidBeforePlanMinor = isRepaidBeforePlan(values.plan, today) ? repaidMinor : 0;
  const plannedMinor = amountMinor - paidMinor - repaidBeforePlanMinor;

  const fields = getDebtFields({
    ...values,
    amountMinor,
    installmentPlan: readInstallmentPlan(
      values.plan,
      { plannedMinor, currency: values.currency },
      locale,
    ),
    title: title.catch('').parse(values.title),
    channels: channels.parse(values.channels),
    reminderMessage: reminderMessage.catch(null).parse(values.reminderMessage),
  });
  return { fields, repaidMinor };
}
