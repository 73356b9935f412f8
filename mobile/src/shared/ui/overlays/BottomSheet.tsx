import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay, type OverlayState } from './Overlay';
import { OverlayHeader } from './OverlayHeader';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

interface BottomSheetProps extends OverlayState, PropsWithChildren {
  title: string;
  /** Keeps the height fixed, for content that a search field filters. */
  hasFixedHeight?: boolean;
}

export function BottomSheet({ isVisible, ...surfaceProps }: BottomSheetProps): ReactNode {
  return (
    <Overlay isVisible={isVisible} onClose={surfaceProps.onClose} placement="bottom">
      <SheetSurface {...surfaceProps} />
    </Overlay>
  );
}

/** Reads the insets inside the portal, because `insets.bottom` is 0 above a tab bar or a footer. */
function SheetSurface({
  title,
  hasFixedHeight,
  onClose,
  children,
}: Omit<BottomSheetProps, 'isVisible'>): ReactNode {
  const backgroundColor = useTheme().palette.surface;
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.sm;

  return (
    <View
      role="dialog"
      aria-label={title}
      style={[styles.sheet, hasFixedHeight && styles.tall, { backgroundColor, paddingBottom }]}
    >
      <View style={styles.header}>
        <OverlayHeader title={title} onClose={onClose} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { maxHeight: '86%', borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  tall: { height: '86%' },
  header: { padding: SPACING.lg, paddingBottom: SPACING.sm },
});
