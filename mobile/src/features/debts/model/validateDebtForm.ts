import {
  type DebtFields,
  debtFieldsSchema,
  type Debtor,
  type DebtRuleContext,
  type DebtViolation,
  findDebtViolations,
  MAX_INSTALLMENT_COUNT,
  parseAmount,
  sumAmounts,
} from '@dueleaf/domain';
import type { TFunction } from 'i18next';
import { type FieldErrors, type FieldPath, get, type ResolverResult, set } from 'react-hook-form';

import { readDebtDraft } from './debtDraft';
import type { DebtFormValues } from './debtFormValues';
import { findRepaymentError } from './earlierRepayment';
import { parseInstallmentCount } from './planFormValues';
import { formatAmountError } from '../../../shared/forms/amountText';
import { isZeroOrBlank } from '../../../shared/forms/isZeroOrBlank';
import { TRANSLATED_ERROR_TYPE } from '../../../shared/forms/TextField';

interface DebtFormContext extends Omit<DebtRuleContext, 'debtor'> {
  debtors: Record<string, Debtor>;
  locale: string;
  t: TFunction;
}

/** Its addresses are not null, so no missing address is reported before a debtor is selected. */
const UNSELECTED_DEBTOR = { email: '', phone: '' };

type FieldName = FieldPath<DebtFormValues>;

function getViolatedField({ field, code }: DebtViolation, { plan }: DebtFormValues): FieldName {
  if (field === 'installmentPlan') {
    return code === 'due_date_too_early' ? 'plan.firstDueDate' : `plan.${plan.basis}Text`;
  }
  return field === 'amountMinor' ? 'amountText' : field;
}

/** Applies the server's own schema and rules, and reports every invalid field at once. */
export function validateDebtForm(
  values: DebtFormValues,
  { debtors, locale, t, ...ruleContext }: DebtFormContext,
): ResolverResult<DebtFormValues, DebtFields> {
  const paidMinor = sumAmounts(ruleContext.payments ?? []);
  const draft = readDebtDraft(values, { locale, today: ruleContext.submittedDate, paidMinor });
  const errors: FieldErrors<DebtFormValues> = {};

  function addError(name: FieldName, message: string): void {
    if (!get(errors, name)) {
      set(errors, name, { type: TRANSLATED_ERROR_TYPE, message });
    }
  }

  function checkAmount(name: FieldName, text: string): void {
    const amount = parseAmount(text, values.currency, locale);
    if (!amount.ok) {
      addError(name, formatAmountError(amount, values.currency, t));
    }
  }

  checkAmount('amountText', values.amountText);
  for (const name of ['title', 'notes', 'reminderMessage'] as const) {
    if (!debtFieldsSchema.shape[name].safeParse(values[name]).success) {
      addError(name, t(`debts.editor.invalid.${name}`));
    }
  }

  if (values.loanDate && !isZeroOrBlank(values.repaidText)) {
    checkAmount('repaidText', values.repaidText);
    const repaymentError = findRepaymentError(draft, ruleContext.submittedDate);
    if (repaymentError) {
      addError('repaidText', t(`debts.editor.invalid.${repaymentError}`));
    }
  }

  const { plan } = values;
  if (plan.isEnabled && plan.basis === 'amount') {
    checkAmount('plan.amountText', plan.amountText);
  }
  if (plan.isEnabled && plan.basis === 'count' && !parseInstallmentCount(plan.countText)) {
    addError(
      'plan.countText',
      t('debts.installments.invalidCount', { limit: MAX_INSTALLMENT_COUNT }),
    );
  }

  const debtor = debtors[values.debtorId] ?? UNSELECTED_DEBTOR;
  if (debtor === UNSELECTED_DEBTOR) {
    addError('debtorId', t('debts.editor.invalid.debtor'));
  }
  for (const violation of findDebtViolations(draft.fields, { ...ruleContext, debtor })) {
    const { code } = violation;
    const message = t(
      code === 'invalid_input' ? 'debts.editor.invalid.channels' : `errors.${code}`,
    );
    addError(getViolatedField(violation, values), message);
  }

  return Object.keys(errors).length > 0
    ? { values: {}, errors }
    : { values: debtFieldsSchema.parse(draft.fields), errors: {} };
}
