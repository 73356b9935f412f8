import { type ReactElement, type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { filterBySearch } from '../../text/search';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { SearchInput } from '../controls/SearchInput';

interface SearchableListProps<Item> {
  searchLabel: string;
  items: readonly Item[];
  getSearchText: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement | ((query: string) => ReactElement);
}

/** A search field above a virtualized list, for use in a tall sheet. */
export function SearchableList<Item extends { id: string }>({
  searchLabel,
  items,
  getSearchText,
  renderRow,
  header,
}: SearchableListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matchingItems = useMemo(
    () => filterBySearch(items, deferredQuery, getSearchText),
    [items, deferredQuery, getSearchText],
  );

  return (
    <>
      <View style={styles.search}>
        <SearchInput label={searchLabel} value={query} onChange={setQuery} />
      </View>
      <FlatList
        data={matchingItems}
        renderItem={({ item }) => renderRow(item)}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={typeof header === 'function' ? header(query) : header}
        ListEmptyComponent={
          <AppText color="secondaryText" isCentered style={styles.empty}>
            {query && t('common.noResults.title')}
          </AppText>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  empty: { padding: SPACING.xl },
});
