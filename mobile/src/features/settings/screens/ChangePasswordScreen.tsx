import { changePasswordSchema } from '@dueleaf/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '../../../shared/forms/PasswordField';
import { useRequestSubmit } from '../../../shared/forms/useRequestSubmit';
import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { showToast } from '../../../shared/ui/feedback/showToast';
import { AuthForm } from '../../auth/components/AuthForm';
import { useChangePasswordMutation } from '../api/accountApi';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  const { t } = useTranslation();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const submitForm = useRequestSubmit(form, changePassword, () => {
    showToast({ tone: 'success', message: t('auth.passwordChanged') });
    navigation.popTo('Tabs');
  });

  return (
    <AuthForm
      title={t('settings.password.change')}
      subtitle={t('settings.password.subtitle')}
      submitLabel={t('auth.savePassword')}
      formState={form.formState}
      onSubmit={submitForm}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('settings.password.current')}
        onNext={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        onSubmitEditing={submitForm}
      />
    </AuthForm>
  );
}
