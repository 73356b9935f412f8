import type { ReactNode } from 'react';

import { useAppSelector } from '../../shared/store/storeHooks';
import { KeyboardSafeView } from '../../shared/ui/layout/KeyboardSafeView';
import { ConfirmationProvider } from '../../shared/ui/overlays/ConfirmationProvider';
import { OverlayHost } from '../../shared/ui/overlays/OverlayHost';
import { Navigation } from '../navigation/Navigation';

export function SessionRoot(): ReactNode {
  const userId = useAppSelector((state) => state.session?.user.id);

  // The key unmounts every screen, sheet and dialog of an account when its session ends.
  return (
    <KeyboardSafeView>
      <OverlayHost key={userId}>
        <ConfirmationProvider>
          <Navigation isSignedIn={userId !== undefined} />
        </ConfirmationProvider>
      </OverlayHost>
    </KeyboardSafeView>
  );
}
