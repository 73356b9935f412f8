import type { Debtor } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { MergeSheet } from './MergeSheet';
import { RecordScopeSheet } from './RecordScopeSheet';
import { StatementDebtChoice } from './StatementDebtChoice';
import {
  selectDebtors,
  selectDebtsOfDebtor,
} from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { SquareButton } from '../../../shared/ui/controls/SquareButton';
import { showToast } from '../../../shared/ui/feedback/showToast';
import { Header } from '../../../shared/ui/layout/Header';
import { BottomSheet } from '../../../shared/ui/overlays/BottomSheet';
import { MenuSheet } from '../../../shared/ui/overlays/MenuSheet';
import { useOverlay } from '../../../shared/ui/overlays/useOverlay';
import { useDeleteDebtor } from '../../debtors/hooks/useDeleteDebtor';
import { useRecordExport } from '../../debts/hooks/useRecordExport';
import { useStatementSharing } from '../hooks/useStatementSharing';

export function DebtorHeader({ debtor }: { debtor: Debtor }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const debts = useAppSelector((state) => selectDebtsOfDebtor(state, debtor.id));
  const hasOtherDebtors = useAppSelector((state) => selectDebtors(state).length > 1);
  const deleteDebtor = useDeleteDebtor(debtor);
  const statement = useStatementSharing(debtor);
  const { isExporting, exportRecord } = useRecordExport(debtor.id);
  const [menu, openMenu] = useOverlay();
  const [statementSheet, openStatementSheet] = useOverlay();
  const [recordSheet, openRecordSheet] = useOverlay();
  const [mergeSheet, openMergeSheet] = useOverlay();

  function startSharing(): void {
    if (!statement.hasLink) {
      showToast({ tone: 'error', message: t('debtors.statement.noLink') });
    } else if (statement.undisclosedDebts.length > 0) {
      openStatementSheet();
    } else {
      statement.shareStatement([]);
    }
  }

  return (
    <Header title={t('debtors.debtor')}>
      {isExporting && <ActivityIndicator size={18} aria-label={t('debtors.record.title')} />}
      <SquareButton
        icon="create-outline"
        label={t('debtors.edit')}
        onPress={() => navigation.navigate('DebtorEditor', { debtorId: debtor.id })}
      />
      <SquareButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={openMenu} />
      <MenuSheet
        {...menu}
        title={debtor.name}
        items={[
          statement.listedCount + statement.undisclosedDebts.length > 0 && {
            icon: 'share-outline',
            label: t('debtors.statement.title'),
            onPress: startSharing,
          },
          debts.length > 0 &&
            !isExporting && {
              icon: 'document-text-outline',
              label: t('debtors.record.title'),
              onPress: debts.length > 1 ? openRecordSheet : () => exportRecord(),
            },
          hasOtherDebtors && {
            icon: 'git-merge-outline',
            label: t('debtors.merge.label'),
            onPress: openMergeSheet,
          },
          {
            icon: 'trash-outline',
            label: t('debtors.delete'),
            isDestructive: true,
            onPress: deleteDebtor,
          },
        ]}
      />
      <BottomSheet {...statementSheet} title={t('debtors.statement.title')}>
        <StatementDebtChoice
          debtorName={debtor.name}
          statement={statement}
          onClose={statementSheet.onClose}
        />
      </BottomSheet>
      <RecordScopeSheet {...recordSheet} debts={debts} onSelect={exportRecord} />
      <MergeSheet {...mergeSheet} debtor={debtor} />
    </Header>
  );
}
