import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField } from '../../../../shared/forms/AmountField';
import type { DebtForm } from '../../hooks/useDebtForm';

/** Edits `repaidText` while `loanDate` is set. */
export function RepaidField({ form: { control } }: { form: DebtForm }): ReactNode {
  const { t } = useTranslation();
  const [loanDate, currency] = useWatch({ control, name: ['loanDate', 'currency'] });

  return (
    loanDate && (
      <AmountField
        control={control}
        name="repaidText"
        label={t('debts.editor.repaid')}
        hint={t('debts.editor.repaidHint')}
        currency={currency}
      />
    )
  );
}
