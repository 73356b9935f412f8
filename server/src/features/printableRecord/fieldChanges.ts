import {
  type Currency,
  currencySchema,
  type DebtFields,
  debtFieldsSchema,
  formatAmount,
  formatDate,
  type InstallmentPlan,
  installmentPlanSchema,
} from '@dueleaf/domain';
import { z } from 'zod';

import type { RecordEvent } from './recordEventRepository';
import { getTranslator } from '../../i18n/translator';

export interface FieldChangeText {
  label: string;
  oldText?: string;
  /** Undefined for an edit that was stored without its values. */
  newText?: string;
}

const fieldNameSchema = debtFieldsSchema.keyof();

export function formatPlanTerms(plan: InstallmentPlan, currency: Currency, locale: string): string {
  return getTranslator(locale)(`record.planTerms.${plan.cadence}`, {
    amount: formatAmount(plan.amountMinor, currency, locale),
    date: formatDate(plan.firstDueDate, locale, 'medium'),
  });
}

function formatFieldValue(
  field: keyof DebtFields,
  value: unknown,
  currency: Currency,
  locale: string,
): string {
  const t = getTranslator(locale);
  const { shape } = debtFieldsSchema;
  if (value === null) {
    return t('record.values.none');
  }

  switch (field) {
    case 'amountMinor':
      return formatAmount(Number(value), currency, locale);
    case 'loanDate':
    case 'startDate':
    case 'dueDate':
      return formatDate(z.string().parse(value), locale, 'medium');
    case 'installmentPlan':
      return formatPlanTerms(installmentPlanSchema.parse(value), currency, locale);
    case 'channels': {
      const names = shape.channels.parse(value).map((channel) => t(`record.values.${channel}`));
      return names.join(', ') || t('record.values.none');
    }
    case 'recurrence':
    case 'reminderTone':
      return t(`record.values.${shape[field].parse(value)}`);
    case 'remindersPaused':
      return t(value ? 'record.values.yes' : 'record.values.no');
    default:
      return typeof value === 'string' ? value : JSON.stringify(value);
  }
}

/** The edit that changed the debtor has no old values, because they concern the previous debtor. */
export function formatFieldChanges(
  { detail, fieldChanges, currency }: RecordEvent,
  locale: string,
): FieldChangeText[] {
  const t = getTranslator(locale);
  const fields = (detail ?? '')
    .split(',')
    .flatMap((name) => fieldNameSchema.safeParse(name).data ?? []);
  const changesByField = new Map(fieldChanges?.map((change) => [change.field, change]));
  const oldCurrency =
    currencySchema.safeParse(changesByField.get('currency')?.oldValue).data ?? currency;

  return fields.map((field) => {
    const label = t(`record.fields.${field}`);
    const change = changesByField.get(field === 'debtorId' ? 'debtorName' : field);
    if (!change) {
      return { label };
    }

    const newText = formatFieldValue(field, change.newValue, currency, locale);
    return fields.includes('debtorId')
      ? { label, newText }
      : { label, oldText: formatFieldValue(field, change.oldValue, oldCurrency, locale), newText };
  });
}
