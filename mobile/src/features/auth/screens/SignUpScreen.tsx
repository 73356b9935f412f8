import { signUpSchema } from '@dueleaf/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '../../../shared/forms/EmailField';
import { PasswordField } from '../../../shared/forms/PasswordField';
import { useRequestSubmit } from '../../../shared/forms/useRequestSubmit';
import { useLocale } from '../../../shared/i18n/useLocale';
import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { useServices } from '../../../shared/services/useServices';
import { signedIn } from '../../../shared/session/sessionSlice';
import { useAppDispatch } from '../../../shared/store/storeHooks';
import { useSignUpMutation } from '../api/authApi';
import { AuthForm } from '../components/AuthForm';
import { DisplayNameField } from '../components/DisplayNameField';
import { FooterLink } from '../components/FooterLink';
import { inferProfile } from '../model/inferProfile';

const formSchema = signUpSchema.pick({ displayName: true, email: true, password: true });

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = inferProfile(useServices().deviceRegion, useLocale());
  const [signUp] = useSignUpMutation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const submitForm = useRequestSubmit(
    form,
    (values) => signUp({ ...profile, ...values }),
    (session) => dispatch(signedIn(session)),
  );

  return (
    <AuthForm
      title={t('auth.createAccount')}
      subtitle={t('auth.signUpSubtitle')}
      submitLabel={t('auth.createAccount')}
      formState={form.formState}
      onSubmit={submitForm}
      footer={
        <FooterLink
          question={t('auth.hasAccount')}
          label={t('auth.signIn')}
          onPress={() => navigation.replace('SignIn')}
        />
      }
    >
      <DisplayNameField
        control={form.control}
        name="displayName"
        onNext={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        autoComplete="email"
        textContentType="username"
        onNext={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submitForm}
      />
    </AuthForm>
  );
}
