import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../../shared/ui/controls/Button';
import { Placeholder } from '../../../shared/ui/feedback/Placeholder';
import { useAddDebt } from '../hooks/useAddDebt';

export function NoDebts({ debtorId }: { debtorId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addDebt = useAddDebt(debtorId);
  const importAction: ButtonProps = {
    icon: 'push-outline',
    label: t('imports.open'),
    onPress: () => navigation.navigate('Import', {}),
  };

  return (
    <Placeholder
      icon="leaf-outline"
      title={t('debts.empty.title')}
      message={t('debts.empty.message')}
      action={{ icon: 'add', label: t('debts.add'), onPress: addDebt }}
      secondaryAction={debtorId ? undefined : importAction}
    />
  );
}
