import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipField } from '../../../../shared/forms/ChipField';
import type { DebtForm } from '../../hooks/useDebtForm';

const MODES = ['atOnce', 'inInstallments'] as const;

export function PayBackField({ form: { control, setValue } }: { form: DebtForm }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({
    control,
    name: 'plan.isEnabled',
    rules: { deps: ['plan', 'dueDate'] },
  }).field;

  function selectMode(mode: (typeof MODES)[number]): void {
    if (mode === 'inInstallments') {
      setValue('recurrence', 'none');
    }
    onChange(mode === 'inInstallments');
  }

  return (
    <ChipField
      label={t('debts.installments.payBack')}
      options={MODES.map((mode) => ({ value: mode, label: t(`debts.installments.${mode}`) }))}
      value={value ? 'inInstallments' : 'atOnce'}
      onChange={selectMode}
    />
  );
}
