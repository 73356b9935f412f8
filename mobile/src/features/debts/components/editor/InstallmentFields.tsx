import { INSTALLMENT_CADENCES } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField } from '../../../../shared/forms/AmountField';
import { ChipField } from '../../../../shared/forms/ChipField';
import { TextField } from '../../../../shared/forms/TextField';
import type { DebtForm } from '../../hooks/useDebtForm';

const BASES = ['amount', 'count'] as const;

export function InstallmentFields({ form: { control } }: { form: DebtForm }): ReactNode {
  const { t } = useTranslation();
  const currency = useWatch({ control, name: 'currency' });
  const basisField = useController({ control, name: 'plan.basis', rules: { deps: 'plan' } }).field;
  const cadenceField = useController({ control, name: 'plan.cadence' }).field;

  return (
    <>
      <ChipField
        label={t('debts.installments.basis.label')}
        options={BASES.map((value) => ({ value, label: t(`debts.installments.basis.${value}`) }))}
        value={basisField.value}
        onChange={basisField.onChange}
      />
      {basisField.value === 'amount' ? (
        <AmountField
          control={control}
          name="plan.amountText"
          label={t('debts.installments.amount')}
          currency={currency}
        />
      ) : (
        <TextField
          control={control}
          name="plan.countText"
          inputMode="numeric"
          label={t('debts.installments.count')}
        />
      )}
      <ChipField
        label={t('debts.installments.cadence')}
        options={INSTALLMENT_CADENCES.map((value) => ({
          value,
          label: t(`debts.installments.cadences.${value}`),
        }))}
        value={cadenceField.value}
        onChange={cadenceField.onChange}
      />
    </>
  );
}
