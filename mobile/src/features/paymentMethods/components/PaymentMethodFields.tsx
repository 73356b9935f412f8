import type { PaymentMethod } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../shared/forms/TextField';
import type { PaymentMethodFormValues } from '../model/paymentMethodForm';

interface PaymentMethodFieldsProps {
  type: PaymentMethod['type'];
  control: Control<PaymentMethodFormValues, unknown, PaymentMethod>;
}

export function PaymentMethodFields({ type, control }: PaymentMethodFieldsProps): ReactNode {
  const { t } = useTranslation();

  switch (type) {
    case 'bank_transfer':
      return (['accountHolder', 'iban', 'bic'] as const).map((name) => (
        <TextField
          key={name}
          control={control}
          name={name}
          label={t(`paymentMethods.fields.${name}`)}
          invalidMessage={t(`paymentMethods.invalid.${name}`)}
          autoCapitalize={name === 'accountHolder' ? 'words' : 'characters'}
          autoCorrect={false}
        />
      ));
    case 'other':
      return (
        <TextField
          multiline
          control={control}
          name="text"
          label={t('paymentMethods.fields.text')}
          hint={t('paymentMethods.textHint')}
          invalidMessage={t('paymentMethods.invalid.text')}
        />
      );
    default:
      return (
        <TextField
          control={control}
          name="handle"
          label={t(`paymentMethods.fields.${type === 'upi' ? 'upiId' : 'handle'}`)}
          invalidMessage={t(`paymentMethods.invalid.${type === 'upi' ? 'upiId' : 'handle'}`, {
            service: t(`paymentMethods.types.${type}`),
          })}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      );
  }
}
