import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectUser } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { LabeledRow } from '../../../shared/ui/lists/LabeledRow';
import { LinkRow } from '../../../shared/ui/lists/LinkRow';
import { Panel } from '../../../shared/ui/lists/Panel';
import { LockRow } from '../../lock/components/LockRow';

export function AccountPanel(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, email, emailVerified, hasPassword, paymentMethods } =
    useAppSelector(selectUser);

  return (
    <Panel>
      <LinkRow
        icon="person-outline"
        label={t('auth.displayName')}
        value={displayName}
        onPress={() => navigation.navigate('NameEditor')}
      />
      {emailVerified ? (
        <LabeledRow
          icon="mail-outline"
          label={t('common.email')}
          value={t('settings.email.verified')}
        />
      ) : (
        <LinkRow
          icon="mail-unread-outline"
          label={t(email ? 'settings.email.verify' : 'settings.email.add')}
          onPress={() => navigation.navigate('AccountEmail')}
        />
      )}
      {hasPassword && (
        <LinkRow
          icon="key-outline"
          label={t('settings.password.change')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      )}
      <LinkRow
        icon="wallet-outline"
        label={t('paymentMethods.title')}
        value={String(paymentMethods.length)}
        onPress={() => navigation.navigate('PaymentMethods')}
      />
      <LockRow />
    </Panel>
  );
}
