import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { ToastContent } from './showToast';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { TextButton } from '../controls/TextButton';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';

/** Clears the tab bar with the add button above it, and a footer of two stacked buttons. */
const BOTTOM_OFFSET = 156;

function ToastCard({ tone, message, action }: ToastContent): ReactNode {
  const { palette } = useTheme();

  return (
    <Row
      gap="md"
      style={[
        styles.card,
        { backgroundColor: palette[`${tone}Container`], borderColor: palette[tone] },
      ]}
    >
      <Icon name={tone === 'error' ? 'alert-circle' : 'checkmark-circle'} size={22} color={tone} />
      <Column isFlexible style={styles.content}>
        <AppText variant="strongSmall">{message}</AppText>
        {action && (
          <Row style={styles.action}>
            <TextButton
              label={action.label}
              color={tone}
              onPress={() => {
                Toast.hide();
                action.onPress();
              }}
            />
          </Row>
        )}
      </Column>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // A hidden toast stays mounted off screen, where a screen reader would still find it.
  message: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

/** Requires a `KeyboardSafeView` parent, because the library's `avoidKeyboard` works only on iOS. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      avoidKeyboard={false}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.18)',
  },
  content: { paddingVertical: SPACING.lg },
  action: { marginBottom: -SPACING.md },
});
