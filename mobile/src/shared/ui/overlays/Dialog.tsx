import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Overlay, type OverlayState } from './Overlay';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';

interface DialogProps extends OverlayState, PropsWithChildren {
  title: string;
}

export function Dialog({ title, children, ...overlay }: DialogProps): ReactNode {
  const { palette } = useTheme();

  return (
    <Overlay {...overlay} placement="center">
      <View
        role="dialog"
        aria-label={title}
        style={[styles.dialog, { backgroundColor: palette.surface, borderColor: palette.hairline }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <AppText variant="sectionTitle" role="heading">
            {title}
          </AppText>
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
