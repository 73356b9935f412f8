import { buildDebtor, debtorFieldsSchema } from '@dueleaf/domain';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { EarlierSplits } from './EarlierSplits';
import { selectDebtors } from '../../../../shared/offline/account/accountSelectors';
import { useRuleContext } from '../../../../shared/offline/account/useRuleContext';
import { useServices } from '../../../../shared/services/useServices';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { filterBySearch } from '../../../../shared/text/search';
import { SPACING } from '../../../../shared/theme/metrics';
import { Avatar } from '../../../../shared/ui/Avatar';
import { CheckboxIcon } from '../../../../shared/ui/controls/CheckboxIcon';
import { SearchInput } from '../../../../shared/ui/controls/SearchInput';
import { ActionRow } from '../../../../shared/ui/lists/ActionRow';
import { ListRow } from '../../../../shared/ui/lists/ListRow';
import { RowText } from '../../../../shared/ui/lists/RowText';
import { formatMainAddress } from '../../../debtors/model/formatMainAddress';
import { getDebtorSearchText } from '../../../debtors/model/getDebtorSearchText';
import type { SplitFlow } from '../../hooks/useSplitFlow';
import { addParticipants, toggleParticipant } from '../../model/splitEdits';

interface PeopleListProps {
  flow: SplitFlow;
  /** Renders the controls that add a debtor with contact details. */
  renderActions: (searchText: string) => ReactNode;
}

/** A checklist of debtors, whose search field also adds a person by name. */
export function PeopleList({ flow, renderActions }: PeopleListProps): ReactNode {
  const { t } = useTranslation();
  const { generateUuid } = useServices();
  const getRuleContext = useRuleContext();
  const storedDebtors = useAppSelector(selectDebtors);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);

  const { split, newDebtors } = flow.state;
  const debtors = useMemo(() => [...newDebtors, ...storedDebtors], [newDebtors, storedDebtors]);
  const typedName = debtorFieldsSchema.shape.name.safeParse(searchText).data;

  function addDebtorByName(name: string): void {
    const debtor = buildDebtor({ id: generateUuid(), name }, getRuleContext());
    flow.updateState({
      newDebtors: [...newDebtors, debtor],
      split: addParticipants(split, [debtor.id]),
    });
    setSearchText('');
  }

  function addDebtors(debtorIds: string[]): void {
    flow.setSplit(addParticipants(split, debtorIds));
    setSearchText('');
  }

  return (
    <>
      <View style={styles.search}>
        <SearchInput label={t('splits.searchPeople')} value={searchText} onChange={setSearchText} />
      </View>
      <FlatList
        data={filterBySearch(debtors, query, getDebtorSearchText)}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <>
            {renderActions(searchText.trim())}
            <EarlierSplits query={query} onSelect={addDebtors} />
          </>
        }
        renderItem={({ item: debtor }) => (
          <ListRow
            role="checkbox"
            aria-checked={split.participantIds.includes(debtor.id)}
            onPress={() => flow.setSplit(toggleParticipant(split, debtor.id))}
          >
            <Avatar name={debtor.name} size={40} />
            <RowText title={debtor.name} subtitle={formatMainAddress(debtor)} />
            <CheckboxIcon isChecked={split.participantIds.includes(debtor.id)} />
          </ListRow>
        )}
        ListFooterComponent={
          typedName ? (
            <ActionRow
              label={t('splits.addByName', { name: typedName })}
              onPress={() => addDebtorByName(typedName)}
            />
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
