import { confirmResetSchema } from '@dueleaf/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '../../../shared/forms/PasswordField';
import { useRequestSubmit } from '../../../shared/forms/useRequestSubmit';
import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { signedIn } from '../../../shared/session/sessionSlice';
import { useAppDispatch } from '../../../shared/store/storeHooks';
import { showToast } from '../../../shared/ui/feedback/showToast';
import {
  useConfirmPasswordResetMutation,
  useRequestPasswordResetMutation,
  useSignInMutation,
} from '../api/authApi';
import { AuthForm } from '../components/AuthForm';
import { CodeField } from '../components/CodeField';
import { ResendCodeLink } from '../components/ResendCodeLink';

export function NewPasswordScreen({ navigation, route }: ScreenProps<'NewPassword'>): ReactNode {
  const { t } = useTranslation();
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const [requestReset] = useRequestPasswordResetMutation();
  const [confirmReset] = useConfirmPasswordResetMutation();
  const [signIn] = useSignInMutation();
  const form = useForm({
    resolver: zodResolver(confirmResetSchema),
    defaultValues: { email, code: '', password: '' },
  });

  const submitForm = useRequestSubmit(form, confirmReset, async (_response, { password }) => {
    const { data: session } = await signIn({ email, password });
    showToast({ tone: 'success', message: t('auth.passwordChanged') });
    if (session) {
      dispatch(signedIn(session));
    } else {
      navigation.popTo('SignIn');
    }
  });

  return (
    <AuthForm
      title={t('auth.reset.checkEmail')}
      subtitle={t('auth.reset.codeSent', { email })}
      submitLabel={t('auth.savePassword')}
      formState={form.formState}
      onSubmit={submitForm}
      footer={<ResendCodeLink requestCode={() => requestReset({ email })} />}
    >
      <CodeField control={form.control} name="code" />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        onSubmitEditing={submitForm}
      />
    </AuthForm>
  );
}
