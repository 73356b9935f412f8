import { verifyEmailSchema } from '@dueleaf/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequestSubmit } from '../../../shared/forms/useRequestSubmit';
import { useServices } from '../../../shared/services/useServices';
import { showToast } from '../../../shared/ui/feedback/showToast';
import { Column } from '../../../shared/ui/Stack';
import { AuthForm } from '../../auth/components/AuthForm';
import { CodeField } from '../../auth/components/CodeField';
import { FooterLink } from '../../auth/components/FooterLink';
import { ResendCodeLink } from '../../auth/components/ResendCodeLink';
import { useRequestEmailCodeMutation, useVerifyEmailMutation } from '../api/accountApi';

interface VerifyEmailFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function VerifyEmailForm({ email, onChangeEmail }: VerifyEmailFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { syncEngine } = useServices();
  const [requestCode] = useRequestEmailCodeMutation();
  const [verifyEmail] = useVerifyEmailMutation();
  const form = useForm({ resolver: zodResolver(verifyEmailSchema), defaultValues: { code: '' } });

  const submitForm = useRequestSubmit(form, verifyEmail, async () => {
    await syncEngine.synchronize();
    showToast({ tone: 'success', message: t('settings.email.done') });
    // The lender may have gone back during the request.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <AuthForm
      title={t('settings.email.verify')}
      subtitle={t('settings.email.codeSent', { email })}
      submitLabel={t('settings.email.verify')}
      formState={form.formState}
      onSubmit={submitForm}
      footer={
        <Column>
          <ResendCodeLink requestCode={() => requestCode({ email })} />
          <FooterLink
            question={t('settings.email.wrongAddress')}
            label={t('settings.email.change')}
            onPress={onChangeEmail}
          />
        </Column>
      }
    >
      <CodeField control={form.control} name="code" />
    </AuthForm>
  );
}
