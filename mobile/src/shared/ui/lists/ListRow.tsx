import type { PropsWithChildren, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Row } from '../Stack';

interface ListRowProps extends PropsWithChildren, AccessibilityProps {
  onPress?: () => void;
}

export function ListRow({ onPress, children, ...accessibilityProps }: ListRowProps): ReactNode {
  const { palette } = useTheme();
  const content = (
    <Row gap="md" style={styles.row}>
      {children}
    </Row>
  );

  if (!onPress) {
    return content;
  }
  return (
    <TouchableRipple
      role="button"
      {...accessibilityProps}
      onPress={onPress}
      rippleColor={palette.pressed}
      underlayColor={palette.pressed}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
});
