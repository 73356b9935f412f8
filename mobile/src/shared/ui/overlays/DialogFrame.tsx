import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay, type OverlayState } from './Overlay';
import { OverlayHeader } from './OverlayHeader';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

export interface DialogProps extends OverlayState, PropsWithChildren {
  title: string;
  hasCloseButton?: boolean;
}

/** A centred card with a title. Its height is limited, so its content must be able to scroll. */
export function DialogFrame({
  title,
  hasCloseButton,
  children,
  ...overlay
}: DialogProps): ReactNode {
  const { palette } = useTheme();
  const marginTop = useSafeAreaInsets().top;

  return (
    <Overlay {...overlay} placement="center">
      <View
        role="dialog"
        aria-label={title}
        style={[
          styles.dialog,
          { marginTop, backgroundColor: palette.surface, borderColor: palette.hairline },
        ]}
      >
        <OverlayHeader title={title} onClose={hasCloseButton ? overlay.onClose : undefined} />
        {children}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    maxHeight: '92%',
    gap: SPACING.lg,
    padding: 20,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
