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
type RegisterOverlay = (overlayId: string) => () => void;

export const OverlayContext = createContext<RegisterOverlay | null>(null);

/** The ids of the open overlays, from bottom to top. */
export const OverlayStackContext = createContext<string[]>([]);

/** Renders overlays above its children, and hides the children from screen readers meanwhile. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);

  const registerOverlay = useCallback<RegisterOverlay>((overlayId) => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, []);

  return (
    <OverlayContext value={registerOverlay}>
      <OverlayStackContext value={overlayIds}>
        <Portal.Host>
          <Column isFlexible collapsable={false} aria-hidden={overlayIds.length > 0}>
            {children}
          </Column>
        </Portal.Host>
      </OverlayStackContext>
    </OverlayContext>
  );
}
