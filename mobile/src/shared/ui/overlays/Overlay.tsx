import { type PropsWithChildren, type ReactNode, use, useEffect, useId, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { ReactNativeModal } from 'react-native-modal';
import { Portal } from 'react-native-paper';

import { OverlayContext, OverlayStackContext } from './OverlayHost';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { useSinglePress } from '../controls/DoubleTapGuard';

export interface OverlayState {
  isVisible: boolean;
  onClose: () => void;
}

interface OverlayProps extends OverlayState, PropsWithChildren {
  placement: 'center' | 'bottom';
}

/**
 * A backdrop with content above it. It is rendered in a portal and not in a native modal, because
 * iOS ignores a request to present a modal or a system picker while another modal is closing.
 */
export function Overlay({ isVisible, onClose, placement, children }: OverlayProps): ReactNode {
  const overlayId = useId();
  const registerOverlay = use(OverlayContext);
  const isCovered = use(OverlayStackContext).slice(0, -1).includes(overlayId);
  const [isOnScreen, setIsOnScreen] = useState(false);
  // The animation library reads a duration of 0 as its default of one second.
  const durationMs = useTheme().isMotionReduced ? 1 : 220;
  // The iOS number pad has no dismiss key, so a backdrop press dismisses the keyboard first.
  const handleBackdropPress = useSinglePress(() =>
    Keyboard.isVisible() ? Keyboard.dismiss() : onClose(),
  );

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      return registerOverlay?.(overlayId);
    }
  }, [isVisible, overlayId, registerOverlay]);

  // BackHandler calls the newest listener first, so mounting on open gives this overlay priority.
  if (!isVisible && !isOnScreen) {
    return null;
  }
  return (
    <Portal>
      <ReactNativeModal
        isVisible={isVisible}
        coverScreen={false}
        onBackdropPress={handleBackdropPress}
        onBackButtonPress={onClose}
        onAccessibilityEscape={onClose}
        onModalWillShow={() => setIsOnScreen(true)}
        onModalHide={() => setIsOnScreen(false)}
        animationIn={placement === 'bottom' ? 'slideInUp' : 'fadeIn'}
        animationOut={placement === 'bottom' ? 'slideOutDown' : 'fadeOut'}
        animationInTiming={durationMs}
        animationOutTiming={durationMs}
        backdropTransitionInTiming={durationMs}
        backdropTransitionOutTiming={durationMs}
        backdropColor="#060B16"
        backdropOpacity={0.6}
        useNativeDriver
        aria-hidden={!isVisible || isCovered}
        pointerEvents={isVisible ? 'box-none' : 'none'}
        style={styles[placement]}
      >
        {children}
      </ReactNativeModal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  center: { margin: SPACING.lg, justifyContent: 'center' },
  bottom: { margin: 0, justifyContent: 'flex-end' },
});
