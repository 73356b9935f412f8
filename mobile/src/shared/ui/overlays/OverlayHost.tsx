import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { Portal } from 'react-native-paper';

import { Column } from '../Stack';

/** Registers an open overlay, and returns the function that unregisters it. */
type RegisterOverlay = () => () => void;

export const OverlayContext = createContext<RegisterOverlay | null>(null);

/** Renders overlays above its children, and hides the children from screen readers meanwhile. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);

  const registerOverlay = useCallback<RegisterOverlay>(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, []);

  return (
    <OverlayContext value={registerOverlay}>
      <Portal.Host>
        <Column isFlexible collapsable={false} aria-hidden={overlayCount > 0}>
          {children}
        </Column>
      </Portal.Host>
    </OverlayContext>
  );
}
