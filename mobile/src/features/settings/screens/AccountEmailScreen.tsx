import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { selectUser } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { CodeRequestForm } from '../../auth/components/CodeRequestForm';
import { useRequestEmailCodeMutation } from '../api/accountApi';

/** Requests a verification code for a new or unverified account email address. */
export function AccountEmailScreen({ navigation }: ScreenProps<'AccountEmail'>): ReactNode {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const [requestCode] = useRequestEmailCodeMutation();

  return (
    <CodeRequestForm
      title={t(user.email ? 'settings.email.verify' : 'settings.email.add')}
      subtitle={t('settings.email.reason')}
      initialEmail={user.email ?? ''}
      requestCode={requestCode}
      onSent={(email) => navigation.navigate('VerifyEmail', { email })}
    />
  );
}
