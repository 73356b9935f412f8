import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { DialogFrame, type DialogProps } from './DialogFrame';
import { SPACING } from '../../theme/metrics';

/** A dialog whose content scrolls above a fixed `footer`. */
export function Dialog({
  children,
  footer,
  ...frameProps
}: DialogProps & { footer?: ReactNode }): ReactNode {
  return (
    <DialogFrame {...frameProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer}
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.lg },
});
