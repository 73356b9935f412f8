import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../shared/navigation/routeParams';
import {
  selectDebtor,
  selectDebtsOfDebtor,
} from '../../../shared/offline/account/accountSelectors';
import { MissingRecordScreen } from '../../../shared/offline/components/MissingRecordScreen';
import { RecordList } from '../../../shared/offline/components/RecordList';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Button } from '../../../shared/ui/controls/Button';
import { Screen } from '../../../shared/ui/layout/Screen';
import { SectionTitle } from '../../../shared/ui/SectionTitle';
import { Column } from '../../../shared/ui/Stack';
import { DebtorCard } from '../../debtors/components/DebtorCard';
import { DebtorHeader } from '../../debtors/components/DebtorHeader';
import { DebtRow } from '../components/DebtRow';
import { NoDebts } from '../components/NoDebts';
import { useAddDebt } from '../hooks/useAddDebt';

export function DebtorDetailScreen({ route }: ScreenProps<'DebtorDetail'>): ReactNode {
  const { t } = useTranslation();
  const { debtorId } = route.params;
  const debtor = useAppSelector((state) => selectDebtor(state, debtorId));
  const debts = useAppSelector((state) => selectDebtsOfDebtor(state, debtorId));
  const addDebt = useAddDebt(debtorId);

  if (!debtor) {
    return <MissingRecordScreen />;
  }
  return (
    <Screen
      header={<DebtorHeader debtor={debtor} />}
      footer={debts.length > 0 && <Button icon="add" label={t('debts.add')} onPress={addDebt} />}
    >
      <RecordList
        items={debts}
        renderRow={(debt) => <DebtRow debt={debt} isDebtorHidden />}
        header={
          <Column gap="md">
            <DebtorCard debtor={debtor} />
            <SectionTitle icon="list-outline" title={t('common.tabs.Debts')} />
          </Column>
        }
        emptyContent={<NoDebts debtorId={debtorId} />}
      />
    </Screen>
  );
}
