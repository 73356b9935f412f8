import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../../shared/theme/metrics';
import { getToneColor } from '../../../shared/theme/palette';
import { useTheme } from '../../../shared/theme/theme';
import { AppText } from '../../../shared/ui/AppText';
import { useSinglePress } from '../../../shared/ui/controls/DoubleTapGuard';
import { Icon } from '../../../shared/ui/Icon';
import { Row } from '../../../shared/ui/Stack';
import type { SyncBannerContent } from '../hooks/useSyncBanner';

/**
 * Extends under the status bar. The container color of `tone` contrasts with the status bar icons.
 */
export function SyncBanner({ tone, icon, message }: SyncBannerContent): ReactNode {
  const navigation = useNavigation();
  const backgroundColor = useTheme().palette[`${tone}Container`];
  const paddingTop = useSafeAreaInsets().top;
  const color = getToneColor(tone);
  const handlePress = useSinglePress(() => navigation.navigate('UnsentChanges'));

  return (
    <Pressable
      role="button"
      aria-live="polite"
      hitSlop={{ bottom: SPACING.sm }}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.banner,
        { backgroundColor, paddingTop },
        pressed && styles.pressed,
      ]}
    >
      <Row style={styles.content}>
        <Icon name={icon} size={16} color={color} />
        <AppText variant="label" color={color} maxFontSizeMultiplier={1.4} style={styles.message}>
          {message}
        </AppText>
        <Icon name="chevron-forward" size={14} color={color} />
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: { zIndex: 1 },
  pressed: { opacity: 0.8 },
  content: {
    minHeight: 36,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  message: { flexShrink: 1 },
});
