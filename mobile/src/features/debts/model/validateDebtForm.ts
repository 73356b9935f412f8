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

import type { DebtFormValues } from './debtFormValues';
import { formatAmountError } from '../../../shared/forms/amountText';
import { TRANSLATED_ERROR_TYPE } from '../../../shared/forms/TextField';

interface DebtFormContext extends Omit<DebtRuleContext, 'debtor'> {
  debtors: Record<string, Debtor>;
  locale: string;
  t: TFunction;
}

/** Applies the server's own schema and rules, and reports every invalid field at once. */
export function validateDebtForm(
  values: DebtFormValues,
  { debtors, locale, t, ...ruleContext }: DebtFormContext,
): ResolverResult<DebtFormValues, DebtFields> {
  const errors: FieldErrors<DebtFormValues> = {};

  function addError(name: keyof DebtFormValues, message: string): void {
    errors[name] ??= { type: TRANSLATED_ERROR_TYPE, message };
  }

  const amount = parseAmount(values.amountText, values.currency, locale);
  if (!amount.ok) {
    addError('amountText', formatAmountError(amount, values.currency, t));
  }
  const fields = { ...values, amountMinor: amount.ok ? amount.amountMinor : 0 };

  for (const name of ['title', 'channels', 'notes'] as const) {
    if (!debtFieldsSchema.shape[name].safeParse(values[name]).success) {
      addError(name, t(`debts.editor.invalid.${name}`));
    }
  }

  const debtor = debtors[values.debtorId];
  if (debtor) {
    for (const { field, code } of findDebtViolations(fields, { ...ruleContext, debtor })) {
      addError(field === 'amountMinor' ? 'amountText' : field, t(`errors.${code}`));
    }
  } else {
    addError('debtorId', t('debts.editor.invalid.debtor'));
  }

  return Object.keys(errors).length > 0
    ? { values: {}, errors }
    : { values: debtFieldsSchema.parse(fields), errors: {} };
}
