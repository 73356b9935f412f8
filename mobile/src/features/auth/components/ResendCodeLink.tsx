import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FooterLink } from './FooterLink';
import { showFailureToast } from '../../../shared/api/failureMessages';
import { showToast } from '../../../shared/ui/feedback/showToast';

interface ResendCodeLinkProps {
  requestCode: () => Promise<{ error?: { code?: string } }>;
}

export function ResendCodeLink({ requestCode }: ResendCodeLinkProps): ReactNode {
  const { t } = useTranslation();

  function resendCode(): void {
    void requestCode().then(({ error }) =>
      error
        ? showFailureToast(error, t, resendCode)
        : showToast({ tone: 'success', message: t('auth.code.resent') }),
    );
  }

  return (
    <FooterLink
      question={t('auth.code.missing')}
      label={t('auth.code.resend')}
      onPress={resendCode}
    />
  );
}
