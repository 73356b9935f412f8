import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BottomSheet } from './BottomSheet';
import type { OverlayState } from './Overlay';
import { LabeledRow, type LabeledRowProps } from '../lists/LabeledRow';

type MenuItem = LabeledRowProps & { onPress: () => void };

interface MenuSheetProps extends OverlayState {
  title: string;
  /** A `false` entry is skipped, so that an item can be conditional. */
  items: readonly (MenuItem | false)[];
}

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactNode {
  function selectItem(item: MenuItem): void {
    sheetProps.onClose();
    item.onPress();
  }

  return (
    <BottomSheet {...sheetProps}>
      <ScrollView style={styles.scrollView}>
        {items.map(
          (item) =>
            item && <LabeledRow key={item.label} {...item} onPress={() => selectItem(item)} />,
        )}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
});
