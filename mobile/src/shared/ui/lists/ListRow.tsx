import type { PropsWithChildren, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { useSinglePress } from '../controls/DoubleTapGuard';
import { Column, Row } from '../Stack';

interface ListRowProps extends PropsWithChildren, AccessibilityProps {
  onPress?: () => void;
  /** Placed beside the pressable area, because screen readers skip a control inside it. */
  trailingControl?: ReactNode;
}

export function ListRow({
  onPress,
  trailingControl,
  children,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const { palette } = useTheme();
  const handlePress = useSinglePress(onPress);
  const content = (
    <Row gap="md" style={styles.content}>
      {children}
    </Row>
  );
  const mainArea = onPress ? (
    <TouchableRipple
      role="button"
      {...accessibilityProps}
      onPress={handlePress}
      rippleColor={palette.pressed}
      underlayColor={palette.pressed}
    >
      {content}
    </TouchableRipple>
  ) : (
    content
  );

  if (trailingControl === undefined) {
    return mainArea;
  }
  return (
    <Row style={styles.withControl}>
      <Column isFlexible>{mainArea}</Column>
      {trailingControl}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 52, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  withControl: { gap: 0, paddingRight: SPACING.lg },
});
