import type { Balance } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField } from '../../../../shared/forms/AmountField';
import { DialogForm } from '../../../../shared/forms/DialogForm';
import { isZeroOrBlank } from '../../../../shared/forms/isZeroOrBlank';
import { useAmountInput } from '../../../../shared/forms/useAmountInput';

interface AmountFormProps extends Balance {
  /** Receives 0 for a blank amount. */
  onChange: (amountMinor: number) => void;
  onClose: () => void;
}

export function AmountForm({
  amountMinor,
  currency,
  onChange,
  onClose,
}: AmountFormProps): ReactNode {
  const { t } = useTranslation();
  const { getInitialText, readAmount } = useAmountInput();
  const form = useForm({ defaultValues: { amountText: getInitialText(amountMinor, currency) } });

  function saveAmount({ amountText }: { amountText: string }): void {
    const enteredMinor = isZeroOrBlank(amountText) ? 0 : readAmount(form, currency);
    if (enteredMinor !== null) {
      onChange(enteredMinor);
      onClose();
    }
  }

  return (
    <DialogForm
      isDirty={form.formState.isDirty}
      onCancel={onClose}
      onSave={() => void form.handleSubmit(saveAmount)()}
    >
      <AmountField
        control={form.control}
        name="amountText"
        label={t('money.amount')}
        currency={currency}
        autoFocus
      />
    </DialogForm>
  );
}
