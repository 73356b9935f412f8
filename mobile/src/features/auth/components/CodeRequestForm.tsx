import { emailRequestSchema } from '@dueleaf/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthForm } from './AuthForm';
import { FooterLink } from './FooterLink';
import { EmailField } from '../../../shared/forms/EmailField';
import { useRequestSubmit } from '../../../shared/forms/useRequestSubmit';

interface CodeRequestFormProps {
  title: string;
  subtitle: string;
  initialEmail: string;
  requestCode: (request: { email: string }) => { unwrap: () => Promise<unknown> };
  /** Called after a code was sent to `email`, or when the user already has one. */
  onContinue: (email: string) => void;
}

export function CodeRequestForm({
  initialEmail,
  requestCode,
  onContinue,
  ...texts
}: CodeRequestFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(emailRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = useRequestSubmit(form, requestCode, (_response, { email }) =>
    onContinue(email),
  );

  return (
    <AuthForm
      {...texts}
      submitLabel={t('auth.code.send')}
      formState={form.formState}
      onSubmit={submitForm}
      footer={
        <FooterLink
          question={t('auth.code.hasCode')}
          label={t('auth.code.enter')}
          onPress={() => void form.handleSubmit(({ email }) => onContinue(email))()}
        />
      }
    >
      <EmailField
        control={form.control}
        name="email"
        autoComplete="email"
        onSubmitEditing={submitForm}
      />
    </AuthForm>
  );
}
