import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VerifyEmailForm } from './VerifyEmailForm';
import { selectUser } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { CodeRequestForm } from '../../auth/components/CodeRequestForm';
import { useRequestEmailCodeMutation } from '../api/accountApi';

interface EmailVerificationStepsProps {
  /** The recipient of a code that is still valid. If set, the step that sends a code is skipped. */
  initialPendingEmail: string | null;
}

export function EmailVerificationSteps({
  initialPendingEmail,
}: EmailVerificationStepsProps): ReactNode {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const [requestCode] = useRequestEmailCodeMutation();
  const [pendingEmail, setPendingEmail] = useState(initialPendingEmail);

  if (pendingEmail) {
    return <VerifyEmailForm email={pendingEmail} onChangeEmail={() => setPendingEmail(null)} />;
  }
  return (
    <CodeRequestForm
      title={t(user.email ? 'settings.email.verify' : 'settings.email.add')}
      subtitle={t('settings.email.reason')}
      initialEmail={user.email ?? ''}
      requestCode={requestCode}
      onContinue={setPendingEmail}
    />
  );
}
