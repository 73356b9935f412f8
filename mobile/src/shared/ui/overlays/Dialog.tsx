import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Overlay, type OverlayState } from './Overlay';
import { OverlayHeader } from './OverlayHeader';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

interface DialogProps extends OverlayState, PropsWithChildren {
  title: string;
  hasCloseButton?: boolean;
}

export function Dialog({ title, hasCloseButton, children, ...overlay }: DialogProps): ReactNode {
  const { palette } = useTheme();

  return (
    <Overlay {...overlay} placement="center">
      <View
        role="dialog"
        aria-label={title}
        style={[styles.dialog, { backgroundColor: palette.surface, borderColor: palette.hairline }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <OverlayHeader title={title} onClose={hasCloseButton ? overlay.onClose : undefined} />
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '88%', borderRadius: RADIUS.card, borderWidth: 1 },
  content: { gap: SPACING.lg, padding: 20 },
});
