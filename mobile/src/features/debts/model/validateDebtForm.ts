import {
  type DebtFields,
  debtFieldsSchema,
  type Debtor,
  type DebtRuleContext,
  findDebtViolations,
  parseAmount,
} from '@dueleaf/domain';
import type { TFunction } from 'i18next';
import type { FieldErrors, ResolverResult } from 'react-hook-form';

import { readDebtDraft } from './debtDraft';
import type { DebtFormValues } from './debtFormValues';
import { findRepaymentError } from './earlierRepayment';
import { formatAmountError } from '../../../shared/forms/amountText';
import { TRANSLATED_ERROR_TYPE } from '../../../shared/forms/TextField';

interface DebtFormContext extends Omit<DebtRuleContext, 'debtor'> {
  debtors: Record<string, Debtor>;
  locale: string;
  t: TFunction;
}

/** Its addresses are not null, so no missing address is reported before a debtor is selected. */
const UNSELECTED_DEBTOR = { email: '', phone: '' };

/** Applies the server's own schema and rules, and reports every invalid field at once. */
export function validateDebtForm(
  values: DebtFormValues,
  { debtors, locale, t, ...ruleContext }: DebtFormContext,
): ResolverResult<DebtFormValues, DebtFields> {
  const draft = readDebtDraft(values, locale);
  const errors: FieldErrors<DebtFormValues> = {};

  function addError(name: keyof DebtFormValues, message: string): void {
    errors[name] ??= { type: TRANSLATED_ERROR_TYPE, message };
  }

  function checkAmount(name: 'amountText' | 'repaidText'): void {
    const amount = parseAmount(values[name], values.currency, locale);
    if (!amount.ok) {
      addError(name, formatAmountError(amount, values.currency, t));
    }
  }

  checkAmount('amountText');
  for (const name of ['title', 'notes', 'reminderMessage'] as const) {
    if (!debtFieldsSchema.shape[name].safeParse(values[name]).success) {
      addError(name, t(`debts.editor.invalid.${name}`));
    }
  }

  const isRepaidTextZeroOrBlank = /^[\s0.,]*$/.test(values.repaidText);
  if (values.loanDate && !isRepaidTextZeroOrBlank) {
    checkAmount('repaidText');
    const repaymentError = findRepaymentError(draft, ruleContext.submittedDate);
    if (repaymentError) {
      addError('repaidText', t(`debts.editor.invalid.${repaymentError}`));
    }
  }

  const debtor = debtors[values.debtorId] ?? UNSELECTED_DEBTOR;
  if (debtor === UNSELECTED_DEBTOR) {
    addError('debtorId', t('debts.editor.invalid.debtor'));
  }
  for (const { field, code } of findDebtViolations(draft.fields, { ...ruleContext, debtor })) {
    const message = t(
      code === 'invalid_input' ? 'debts.editor.invalid.channels' : `errors.${code}`,
    );
    addError(field === 'amountMinor' ? 'amountText' : field, message);
  }

  return Object.keys(errors).length > 0
    ? { values: {}, errors }
    : { values: debtFieldsSchema.parse(draft.fields), errors: {} };
}
