import type { Debt, LedgerEntry } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { LedgerRow } from './LedgerRow';
import { LumpSumSheet } from './LumpSumSheet';
import { useRefreshControl } from '../../../shared/offline/sync/useRefreshControl';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { SPACING } from '../../../shared/theme/metrics';
import { TextButton } from '../../../shared/ui/controls/TextButton';
import { CardSegment } from '../../../shared/ui/lists/CardSegment';
import { useOverlay } from '../../../shared/ui/overlays/useOverlay';
import { SectionTitle } from '../../../shared/ui/SectionTitle';
import { DebtRow } from '../../debts/components/DebtRow';
import { NoDebts } from '../../debts/components/NoDebts';
import { selectLedgerEntries, selectOpenDebtsOfDebtor } from '../model/ledgerSelectors';

/** The number of open debts above the history while `isExpanded` is false. */
const COLLAPSED_DEBT_COUNT = 3;

interface LedgerSection {
  key: string;
  heading: ReactNode;
  data: (Debt | LedgerEntry)[];
}

interface LedgerListProps {
  debtorId: string;
  header: ReactElement;
}

/** One debtor's open debts and history, as one virtualized list. */
export function LedgerList({ debtorId, header }: LedgerListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshControl = useRefreshControl();
  const openDebts = useAppSelector((state) => selectOpenDebtsOfDebtor(state, debtorId));
  const entries = useAppSelector((state) => selectLedgerEntries(state, debtorId));
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const [sheet, openSheet] = useOverlay();
  const selectedEntry = entries.find(({ id }) => id === selectedId);

  function openEntry(entry: LedgerEntry): void {
    if (entry.type === 'payment') {
      setSelectedId(entry.id);
      openSheet();
    } else {
      navigation.navigate('DebtDetail', { debtId: entry.debt.id });
    }
  }

  const expandButton = openDebts.length > COLLAPSED_DEBT_COUNT && (
    <TextButton
      label={t(`debtors.ledger.${isExpanded ? 'showFewer' : 'showAll'}`, {
        total: openDebts.length,
      })}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );

  const sections: LedgerSection[] = [
    {
      key: 'openDebts',
      heading: (
        <SectionTitle
          icon="list-outline"
          title={t('debtors.ledger.openDebts')}
          action={expandButton}
        />
      ),
      data: isExpanded ? openDebts : openDebts.slice(0, COLLAPSED_DEBT_COUNT),
    },
    {
      key: 'history',
      heading: <SectionTitle icon="time-outline" title={t('debtors.ledger.history')} />,
      data: entries,
    },
  ];

  return (
    <>
      <SectionList
        sections={sections.filter(({ data }) => data.length > 0)}
        keyExtractor={({ id }) => id}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => <View style={styles.heading}>{section.heading}</View>}
        renderItem={({ item, index, section }) => (
          <CardSegment index={index} rowCount={section.data.length}>
            {'balanceMinor' in item ? (
              <LedgerRow entry={item} onPress={openEntry} />
            ) : (
              <DebtRow debt={item} isDebtorHidden hasAttentionReason />
            )}
          </CardSegment>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View style={styles.heading}>
            <NoDebts debtorId={debtorId} />
          </View>
        }
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
      {selectedEntry?.type === 'payment' && (
        <LumpSumSheet {...sheet} lumpSum={selectedEntry.lumpSum} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.xs },
  heading: { marginVertical: SPACING.md },
});
