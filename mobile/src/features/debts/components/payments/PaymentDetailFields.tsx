import { PAYMENT_KINDS } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PaidDateField, type PaidDateFieldProps } from './PaidDateField';
import { ReceivedAmountFields } from './ReceivedAmountFields';
import { ChipField } from '../../../../shared/forms/ChipField';
import { TextField } from '../../../../shared/forms/TextField';

/** The kind, received amount, date and note of a payment. */
export function PaymentDetailFields({ form, isBeforeLoan }: PaidDateFieldProps): ReactNode {
  const { t } = useTranslation();
  const kindField = useController({ control: form.control, name: 'kind' }).field;
  const kind = kindField.value;

  return (
    <>
      <ChipField
        label={t('payments.kindLabel')}
        hint={kind === 'money' ? undefined : t(`payments.kindHints.${kind}`)}
        options={PAYMENT_KINDS.map((value) => ({
          value,
          label: t(`payments.kindOptions.${value}`),
        }))}
        value={kind}
        onChange={kindField.onChange}
      />
      {kind === 'money' && <ReceivedAmountFields form={form} />}
      <PaidDateField form={form} isBeforeLoan={isBeforeLoan} />
      <TextField
        control={form.control}
        name="note"
        label={t('payments.note')}
        invalidMessage={t('payments.invalidNote')}
      />
    </>
  );
}
