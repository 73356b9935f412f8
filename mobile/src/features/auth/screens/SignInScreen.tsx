import { signInSchema } from '@dueleaf/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmailField } from '../../../shared/forms/EmailField';
import { PasswordField } from '../../../shared/forms/PasswordField';
import { useRequestSubmit } from '../../../shared/forms/useRequestSubmit';
import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { signedIn } from '../../../shared/session/sessionSlice';
import { useAppDispatch } from '../../../shared/store/storeHooks';
import { SPACING } from '../../../shared/theme/metrics';
import { TextButton } from '../../../shared/ui/controls/TextButton';
import { useSignInMutation } from '../api/authApi';
import { AuthForm } from '../components/AuthForm';
import { FooterLink } from '../components/FooterLink';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [signIn] = useSignInMutation();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = useRequestSubmit(form, signIn, (session) => dispatch(signedIn(session)));

  return (
    <AuthForm
      title={t('auth.signIn')}
      subtitle={t('auth.signInSubtitle')}
      submitLabel={t('auth.signIn')}
      formState={form.formState}
      onSubmit={submitForm}
      footer={
        <FooterLink
          question={t('auth.hasNoAccount')}
          label={t('auth.createAccount')}
          onPress={() => navigation.replace('SignUp')}
        />
      }
    >
      <EmailField
        control={form.control}
        name="email"
        autoComplete="username"
        onNext={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submitForm}
      />
      <View style={styles.forgotPassword}>
        <TextButton
          label={t('auth.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
      </View>
    </AuthForm>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -SPACING.sm },
});
