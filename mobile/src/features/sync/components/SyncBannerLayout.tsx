import type { PropsWithChildren, ReactNode } from 'react';

import { SyncBanner } from './SyncBanner';
import { RemainingInsets } from '../../../shared/ui/layout/RemainingInsets';
import { Column } from '../../../shared/ui/Stack';
import { useSyncBanner } from '../hooks/useSyncBanner';

export function SyncBannerLayout({ children }: PropsWithChildren): ReactNode {
  const banner = useSyncBanner();

  return (
    <Column isFlexible>
      {banner && <SyncBanner {...banner} />}
      <RemainingInsets isTopConsumed={banner !== null}>{children}</RemainingInsets>
    </Column>
  );
}
