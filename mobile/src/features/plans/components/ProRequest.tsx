import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenUrl } from '../../../shared/navigation/useOpenUrl';
import { selectUser } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Button } from '../../../shared/ui/controls/Button';
import { Notice } from '../../../shared/ui/feedback/Notice';

/** Explains how to get PRO from the server's operator when it cannot be bought. */
export function ProRequest({ supportEmail }: { supportEmail?: string }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { email } = useAppSelector(selectUser);

  if (!supportEmail) {
    return <Notice tone="info" message={t('plans.request.askOperator')} />;
  }
  // The operator's `set-plan` command identifies an account by its email.
  if (!email) {
    return <Notice tone="info" message={t('plans.request.needsEmail', { supportEmail })} />;
  }

  const subject = encodeURIComponent(t('plans.title'));
  const body = encodeURIComponent(t('plans.request.body', { email }));

  return (
    <>
      <Notice tone="info" message={t('plans.request.askSupport', { supportEmail })} />
      <Button
        icon="mail-outline"
        label={t('plans.request.action')}
        onPress={() => openUrl(`mailto:${supportEmail}?subject=${subject}&body=${body}`)}
      />
    </>
  );
}
