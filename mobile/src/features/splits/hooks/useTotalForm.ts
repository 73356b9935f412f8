import { type Currency, getSplitTotalMinor, parseAmount } from '@dueleaf/domain';
import { type Control, useForm } from 'react-hook-form';

import { useFormListener } from './useFormListener';
import type { SplitFlow } from './useSplitFlow';
import { useAmountInput } from '../../../shared/forms/useAmountInput';
import { useInputLocale } from '../../../shared/i18n/useInputLocale';
import { changeCurrency } from '../model/splitEdits';

export interface TotalForm {
  control: Control<{ amountText: string }>;
  selectCurrency: (currency: Currency) => void;
  /** Shows an error and returns false if the total is invalid, or blank with no parts to sum. */
  validateTotal: () => boolean;
}

/** Keeps `split.totalMinor` equal to the text of the total field. */
export function useTotalForm({ state: { split }, setSplit, updateState }: SplitFlow): TotalForm {
  const locale = useInputLocale();
  const { getInitialText, readAmount } = useAmountInput();
  const form = useForm({
    defaultValues: { amountText: getInitialText(split.totalMinor ?? 0, split.currency) },
  });

  function parseTotal(currency: Currency): number | null {
    const amount = parseAmount(form.getValues('amountText'), currency, locale);
    return amount.ok ? amount.amountMinor : null;
  }

  useFormListener(form, () => {
    form.clearErrors();
    updateState({
      split: { ...split, totalMinor: parseTotal(split.currency) },
      scanErrorMessage: undefined,
    });
  });

  return {
    control: form.control,
    selectCurrency: (currency) =>
      setSplit({ ...changeCurrency(split, currency), totalMinor: parseTotal(currency) }),
    validateTotal: () => {
      const isSumOfParts = form.getValues('amountText') === '' && getSplitTotalMinor(split) > 0;
      return isSumOfParts || readAmount(form, split.currency) !== null;
    },
  };
}
