import { MIN_PASSWORD_LENGTH } from '@dueleaf/domain';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';

import { TextField, type TextFieldProps } from './TextField';
import { INPUT_BUTTON_STYLE } from '../theme/metrics';

interface PasswordFieldProps<Values extends FieldValues, Output> extends TextFieldProps<
  Values,
  Output
> {
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew = false,
  ...fieldProps
}: PasswordFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const lengthRule = t('auth.passwordRule', { minLength: MIN_PASSWORD_LENGTH });

  return (
    <TextField
      hint={isNew ? lengthRule : undefined}
      invalidMessage={isNew ? lengthRule : t('auth.passwordMissing')}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      right={
        <TextInput.Icon
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={t(isRevealed ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
          style={INPUT_BUTTON_STYLE}
        />
      }
      {...fieldProps}
    />
  );
}
