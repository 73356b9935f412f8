import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../../shared/forms/TextField';
import type { DebtForm } from '../../hooks/useDebtForm';

export function TitleField({ form }: { form: DebtForm }): ReactNode {
  const { t } = useTranslation();

  return (
    <TextField
      control={form.control}
      name="title"
      label={t('debts.editor.title')}
      placeholder={t('debts.editor.titlePlaceholder')}
      enterKeyHint="done"
    />
  );
}
