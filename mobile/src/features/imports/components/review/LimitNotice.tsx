import { FREE_OPEN_DEBT_LIMIT } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../../shared/ui/feedback/Notice';

export function LimitNotice({ capacity }: { capacity: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const limit = FREE_OPEN_DEBT_LIMIT;

  return (
    <Notice
      tone="warning"
      message={
        capacity === 0
          ? t('imports.limit.full', { limit })
          : t('imports.limit.room', { limit, count: capacity })
      }
      action={{
        label: t('plans.upgrade'),
        onPress: () => navigation.navigate('Paywall', { reason: 'debtLimit' }),
      }}
    />
  );
}
