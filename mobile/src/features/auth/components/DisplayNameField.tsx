import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../../../shared/forms/TextField';

export function DisplayNameField<Values extends FieldValues, Output>(
  props: Omit<TextFieldProps<Values, Output>, 'label'>,
): ReactNode {
  const { t } = useTranslation();

  return (
    <TextField
      {...props}
      label={t('auth.displayName')}
      hint={t('auth.displayNameHint')}
      invalidMessage={t('common.invalidName')}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}
