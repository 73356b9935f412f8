import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { RecordsGate } from './RecordsGate';
import { SPACING } from '../../theme/metrics';
import { ADD_BUTTON_SIZE } from '../../ui/controls/AddButton';
import { CardSegment } from '../../ui/lists/CardSegment';
import { useRefreshControl } from '../sync/useRefreshControl';

interface RecordListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
  emptyContent: ReactNode;
}

/** A virtualized list of the account's records, with loading states and pull to refresh. */
export function RecordList<Item extends { id: string }>({
  items,
  renderRow,
  header,
  emptyContent,
}: RecordListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl();

  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => (
        <CardSegment index={index} rowCount={items.length}>
          {renderRow(item)}
        </CardSegment>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={<RecordsGate>{emptyContent}</RecordsGate>}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.md },
  content: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    // The last row scrolls clear of the add button.
    paddingBottom: ADD_BUTTON_SIZE + SPACING.xxl,
  },
});
