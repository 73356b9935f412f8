import { canStartReminders } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectDebts } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { LinkRow } from '../../../shared/ui/lists/LinkRow';
import { Panel } from '../../../shared/ui/lists/Panel';

export function ImportPanel(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDebtWithoutReminders = useAppSelector((state) =>
    selectDebts(state).some(canStartReminders),
  );

  return (
    <Panel>
      <LinkRow
        icon="push-outline"
        label={t('imports.open')}
        onPress={() => navigation.navigate('Import', {})}
      />
      {hasDebtWithoutReminders && (
        <LinkRow
          icon="notifications-outline"
          label={t('imports.reminders.open')}
          onPress={() => navigation.navigate('StartReminders', {})}
        />
      )}
    </Panel>
  );
}
