import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Shrinks a full-window view to the area above the keyboard. Android needs this too, because an
 * edge-to-edge window is not resized. The bottom inset stays behind the keyboard, so that content
 * which pads itself by that inset ends exactly at the keyboard's top edge.
 */
export function KeyboardSafeView({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <View style={styles.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
