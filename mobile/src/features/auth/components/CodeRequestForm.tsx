import { emailRequestSchema } from '@dueleaf/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthForm } from './AuthForm';
import { EmailField } from '../../../shared/forms/EmailField';
import { useRequestSubmit } from '../../../shared/forms/useRequestSubmit';

interface CodeRequestFormProps {
  title: string;
  subtitle: string;
  initialEmail: string;
  requestCode: (request: { email: string }) => { unwrap: () => Promise<unknown> };
  onSent: (email: string) => void;
}

export function CodeRequestForm({
  initialEmail,
  requestCode,
  onSent,
  ...texts
}: CodeRequestFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(emailRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = useRequestSubmit(form, requestCode, (_response, { email }) => onSent(email));

  return (
    <AuthForm
      {...texts}
      submitLabel={t('auth.code.send')}
      formState={form.formState}
      onSubmit={submitForm}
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
