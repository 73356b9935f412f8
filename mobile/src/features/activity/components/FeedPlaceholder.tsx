import type { PropsWithChildren, ReactNode } from 'react';

import { useRefresh } from '../../../shared/offline/sync/useRefresh';
import { LoadError } from '../../../shared/ui/feedback/LoadError';
import { SkeletonRows } from '../../../shared/ui/feedback/SkeletonRows';
import type { ActivityFeed } from '../hooks/useActivity';

/** Replaces a feed without events. The children are shown when it is loaded and empty. */
export function FeedPlaceholder({
  status,
  children,
}: PropsWithChildren<Pick<ActivityFeed, 'status'>>): ReactNode {
  const refreshData = useRefresh();

  switch (status) {
    case 'loading':
      return <SkeletonRows />;
    case 'unavailable':
      return <LoadError onRetry={() => void refreshData()} />;
    case 'loaded':
      return children;
  }
}
