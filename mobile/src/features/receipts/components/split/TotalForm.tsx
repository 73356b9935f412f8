import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SplitProps } from './SplitProps';
import { AmountField } from '../../../../shared/forms/AmountField';
import { CurrencyField } from '../../../../shared/forms/CurrencyField';
import { DialogForm } from '../../../../shared/forms/DialogForm';
import { useAmountInput } from '../../../../shared/forms/useAmountInput';
import { changeCurrency, getTotalMinor } from '../../model/receiptSplit';

export function TotalForm({
  split,
  onChange,
  onClose,
}: SplitProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { getInitialText, readAmount } = useAmountInput();
  const form = useForm({
    defaultValues: {
      amountText: getInitialText(getTotalMinor(split), split.currency),
      currency: split.currency,
    },
  });
  const currency = useWatch({ control: form.control, name: 'currency' });

  function saveTotal(): void {
    const totalMinor = readAmount(form, currency);
    if (totalMinor !== null) {
      onChange({ ...changeCurrency(split, currency), totalMinor });
      onClose();
    }
  }

  return (
    <DialogForm
      isDirty={form.formState.isDirty}
      onCancel={onClose}
      onSave={() => void form.handleSubmit(saveTotal)()}
    >
      <AmountField
        control={form.control}
        name="amountText"
        label={t('money.amount')}
        currency={currency}
      />
      <CurrencyField
        value={currency}
        onSelect={(value) => form.setValue('currency', value, { shouldDirty: true })}
      />
    </DialogForm>
  );
}
