import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { FooterLink } from './FooterLink';
import { showFailureToast } from '../../../shared/api/failureMessages';
import { showToast } from '../../../shared/ui/feedback/showToast';

interface ResendCodeLinkProps {
  requestCode: () => Promise<{ error?: { code?: string } }>;
}

export function ResendCodeLink({ requestCode }: ResendCodeLinkProps): ReactNode {
  const { t } = useTranslation();
  const isSendingRef = useRef(false);

  async function resendCode(): Promise<void> {
    // A second request would invalidate the code of the first.
    if (isSendingRef.current) {
      return;
    }

    isSendingRef.current = true;
    const { error } = await requestCode();
    isSendingRef.current = false;

    if (error) {
      showFailureToast(error, t, () => void resendCode());
    } else {
      showToast({ tone: 'success', message: t('auth.code.resent') });
    }
  }

  return (
    <FooterLink
      question={t('auth.code.missing')}
      label={t('auth.code.resend')}
      onPress={() => void resendCode()}
    />
  );
}
