import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField } from '../../../../shared/forms/AmountField';
import { CurrencyField } from '../../../../shared/forms/CurrencyField';
import { Checkbox } from '../../../../shared/ui/controls/Checkbox';
import type { PaymentFormState } from '../../hooks/usePaymentForm';

export function ReceivedAmountFields({ form: { control } }: { form: PaymentFormState }): ReactNode {
  const { t } = useTranslation();
  const checkboxField = useController({ control, name: 'hasReceivedAmount' }).field;
  const currencyField = useController({
    control,
    name: 'receivedCurrency',
    rules: { deps: 'receivedAmountText' },
  }).field;

  return (
    <>
      <Checkbox
        label={t('payments.received.toggle')}
        isChecked={checkboxField.value}
        onChange={checkboxField.onChange}
      />
      {checkboxField.value && (
        <>
          <CurrencyField value={currencyField.value} onSelect={currencyField.onChange} />
          <AmountField
            control={control}
            name="receivedAmountText"
            label={t('payments.received.amount', { currency: currencyField.value })}
            hint={t('payments.received.hint')}
            currency={currencyField.value}
          />
        </>
      )}
    </>
  );
}
