import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../../../../shared/forms/TextField';

export function NotesField<Values extends FieldValues, Output>(
  props: Pick<TextFieldProps<Values, Output>, 'control' | 'name'>,
): ReactNode {
  const { t } = useTranslation();

  return (
    <TextField
      {...props}
      multiline
      label={t('debts.notes')}
      hint={t('debts.editor.notesHint')}
      invalidMessage={t('debts.editor.invalid.notes')}
    />
  );
}
