import { type Currency, parseAmount } from '@dueleaf/domain';
import type { ErrorOption } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatAmountError, formatInitialAmountText } from './amountText';
import { TRANSLATED_ERROR_TYPE } from './TextField';
import { useInputLocale } from '../i18n/useInputLocale';

interface AmountForm {
  getValues(name: 'amountText'): string;
  setError(name: 'amountText', error: ErrorOption): void;
}

interface AmountInput {
  getInitialText: (amountMinor: number, currency: Currency) => string;
  /** Parses the form's `amountText`. If it is invalid, shows the reason and returns null. */
  readAmount: (form: AmountForm, currency: Currency) => number | null;
}

export function useAmountInput(): AmountInput {
  const { t } = useTranslation();
  const locale = useInputLocale();

  return {
    getInitialText: (amountMinor, currency) =>
      formatInitialAmountText(amountMinor, currency, locale),
    readAmount: (form, currency) => {
      const amount = parseAmount(form.getValues('amountText'), currency, locale);
      if (amount.ok) {
        return amount.amountMinor;
      }
      form.setError('amountText', {
        type: TRANSLATED_ERROR_TYPE,
        message: formatAmountError(amount, currency, t),
      });
      return null;
    },
  };
}
