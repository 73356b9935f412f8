import type { ReactNode } from 'react';

import { useAppSelector } from '../../shared/store/storeHooks';
import { DialogHost } from '../../shared/ui/overlays/DialogHost';
import { Navigation } from '../navigation/Navigation';

export function SessionRoot(): ReactNode {
  const userId = useAppSelector((state) => state.session?.user.id);

  // The key unmounts every screen, sheet and dialog of an account when its session ends.
  return (
    <DialogHost key={userId}>
      <Navigation isSignedIn={userId !== undefined} />
    </DialogHost>
  );
}
