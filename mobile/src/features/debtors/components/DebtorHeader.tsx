import type { Debtor } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SquareButton } from '../../../shared/ui/controls/SquareButton';
import { Header } from '../../../shared/ui/layout/Header';
import { useDeleteDebtor } from '../hooks/useDeleteDebtor';

export function DebtorHeader({ debtor }: { debtor: Debtor }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteDebtor = useDeleteDebtor(debtor);

  return (
    <Header title={t('debtors.debtor')}>
      <SquareButton
        icon="create-outline"
        label={t('debtors.edit')}
        onPress={() => navigation.navigate('DebtorEditor', { debtorId: debtor.id })}
      />
      <SquareButton icon="trash-outline" label={t('debtors.delete')} onPress={deleteDebtor} />
    </Header>
  );
}
