import { verifyEmailSchema } from '@dueleaf/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequestSubmit } from '../../../shared/forms/useRequestSubmit';
import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { useServices } from '../../../shared/services/useServices';
import { showToast } from '../../../shared/ui/feedback/showToast';
import { AuthForm } from '../../auth/components/AuthForm';
import { CodeField } from '../../auth/components/CodeField';
import { ResendCodeLink } from '../../auth/components/ResendCodeLink';
import { useRequestEmailCodeMutation, useVerifyEmailMutation } from '../api/accountApi';

export function VerifyEmailScreen({ navigation, route }: ScreenProps<'VerifyEmail'>): ReactNode {
  const { t } = useTranslation();
  const { email } = route.params;
  const { syncEngine } = useServices();
  const [requestCode] = useRequestEmailCodeMutation();
  const [verifyEmail] = useVerifyEmailMutation();
  const form = useForm({ resolver: zodResolver(verifyEmailSchema), defaultValues: { code: '' } });

  const submitForm = useRequestSubmit(form, verifyEmail, async () => {
    await syncEngine.synchronize();
    showToast({ tone: 'success', message: t('settings.email.done') });
    navigation.popTo('Tabs');
  });

  return (
    <AuthForm
      title={t('settings.email.verify')}
      subtitle={t('settings.email.codeSent', { email })}
      submitLabel={t('settings.email.verify')}
      formState={form.formState}
      onSubmit={submitForm}
      footer={<ResendCodeLink requestCode={() => requestCode({ email })} />}
    >
      <CodeField control={form.control} name="code" />
    </AuthForm>
  );
}
