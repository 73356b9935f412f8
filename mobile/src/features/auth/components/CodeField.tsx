import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../../../shared/forms/TextField';

export function CodeField<Values extends FieldValues, Output>(
  props: Pick<TextFieldProps<Values, Output>, 'control' | 'name'>,
): ReactNode {
  const { t } = useTranslation();

  return (
    <TextField
      {...props}
      label={t('auth.code.label')}
      hint={t('auth.code.hint')}
      invalidMessage={t('auth.code.invalid')}
      inputMode="numeric"
      autoComplete="one-time-code"
    />
  );
}
