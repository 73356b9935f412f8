import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from './TextField';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<TextFieldProps<Values, Output>, 'label'>,
): ReactNode {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('common.email')}
      invalidMessage={t('common.invalidEmail')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
