import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { DialogFrame, type DialogProps } from './DialogFrame';
import { SPACING } from '../../theme/metrics';

export function Dialog({ children, ...frameProps }: DialogProps): ReactNode {
  return (
    <DialogFrame {...frameProps}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
