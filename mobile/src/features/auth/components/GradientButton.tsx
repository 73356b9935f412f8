import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { RADIUS, SPACING } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import { AppText } from '../../../shared/ui/AppText';
import type { ButtonProps } from '../../../shared/ui/controls/Button';
import { Tappable } from '../../../shared/ui/controls/Tappable';
import { Icon } from '../../../shared/ui/Icon';
import { useIsNarrowScreen } from '../../../shared/ui/layout/useIsNarrowScreen';
import { Row } from '../../../shared/ui/Stack';

type GradientButtonProps = Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'isLoading'>;

export function GradientButton({
  label,
  icon,
  onPress,
  isLoading,
}: GradientButtonProps): ReactNode {
  const { palette } = useTheme();
  const gradientId = useId();
  const labelVariant = useIsNarrowScreen() ? 'strongSmall' : 'strongBody';

  return (
    <Tappable onPress={onPress} disabled={isLoading} aria-busy={isLoading} style={styles.button}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId}>
              <Stop offset="0" stopColor={palette.accentGradient} />
              <Stop offset="1" stopColor={palette.accent} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <Row style={styles.content}>
        {isLoading && <ActivityIndicator size={18} color={palette.onAccent} />}
        {icon && <Icon name={icon} color="onAccent" />}
        <AppText variant={labelVariant} color="onAccent" isCentered style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.capsule, overflow: 'hidden' },
  content: { minHeight: 56, justifyContent: 'center', padding: SPACING.md },
  label: { flexShrink: 1 },
});
