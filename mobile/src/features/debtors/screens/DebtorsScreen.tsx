import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '../../../shared/offline/components/RecordList';
import { filterBySearch } from '../../../shared/text/search';
import { AddButton } from '../../../shared/ui/controls/AddButton';
import { Button } from '../../../shared/ui/controls/Button';
import { SearchInput } from '../../../shared/ui/controls/SearchInput';
import { SortButton } from '../../../shared/ui/controls/SortButton';
import { NoResults } from '../../../shared/ui/feedback/NoResults';
import { Placeholder } from '../../../shared/ui/feedback/Placeholder';
import { Header } from '../../../shared/ui/layout/Header';
import { Screen } from '../../../shared/ui/layout/Screen';
import { Column, Row } from '../../../shared/ui/Stack';
import { ContactImportSheet } from '../components/contacts/ContactImportSheet';
import { DebtorRow } from '../components/DebtorRow';
import { DuplicateDebtorNotice } from '../components/DuplicateDebtorNotice';
import { useContactImport } from '../hooks/useContactImport';
import { DEBTOR_ORDERS, type DebtorOrder, useSortedDebtors } from '../hooks/useSortedDebtors';
import { findDuplicateDebtors } from '../model/findDuplicateDebtors';
import { getDebtorSearchText } from '../model/getDebtorSearchText';

export function DebtorsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [order, setOrder] = useState<DebtorOrder>('name');
  const debtors = useSortedDebtors(order);
  const duplicates = useMemo(() => findDuplicateDebtors(debtors), [debtors]);
  const contactImport = useContactImport();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);
  const matchingDebtors = useMemo(
    () => filterBySearch(debtors, query, getDebtorSearchText),
    [debtors, query],
  );

  function addDebtor(): void {
    navigation.navigate('DebtorEditor', {});
  }

  return (
    <Screen header={<Header isTab title={t('common.tabs.Debtors')} />}>
      <RecordList
        items={matchingDebtors}
        renderRow={(debtor) => <DebtorRow debtor={debtor} />}
        header={
          <Column gap="md">
            <Row>
              <Column isFlexible>
                <SearchInput
                  label={t('debtors.search')}
                  value={searchText}
                  onChange={setSearchText}
                />
              </Column>
              <SortButton
                orders={DEBTOR_ORDERS}
                value={order}
                getLabel={(item) => t(`debtors.orders.${item}`)}
                onChange={setOrder}
              />
            </Row>
            {contactImport.isAvailable && (
              <Button
                variant="outline"
                icon="book-outline"
                label={t('contacts.import')}
                onPress={contactImport.openSheet}
              />
            )}
            {duplicates && <DuplicateDebtorNotice {...duplicates} />}
          </Column>
        }
        emptyContent={
          debtors.length === 0 ? (
            <Placeholder
              icon="people-outline"
              title={t('debtors.empty.title')}
              message={t('debtors.empty.message')}
              action={{ icon: 'add', label: t('debtors.add'), onPress: addDebtor }}
            />
          ) : (
            <NoResults onShowAll={() => setSearchText('')} />
          )
        }
      />
      {debtors.length > 0 && <AddButton label={t('debtors.add')} onPress={addDebtor} />}
      <ContactImportSheet {...contactImport.sheet} />
    </Screen>
  );
}
