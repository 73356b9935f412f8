import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { useRequestPasswordResetMutation } from '../api/authApi';
import { CodeRequestForm } from '../components/CodeRequestForm';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactNode {
  const { t } = useTranslation();
  const [requestReset] = useRequestPasswordResetMutation();

  return (
    <CodeRequestForm
      title={t('auth.reset.title')}
      subtitle={t('auth.reset.subtitle')}
      initialEmail={route.params.email}
      requestCode={requestReset}
      onContinue={(email) => navigation.navigate('NewPassword', { email })}
    />
  );
}
