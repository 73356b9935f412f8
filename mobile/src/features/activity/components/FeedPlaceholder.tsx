import type { PropsWithChildren, ReactNode } from 'react';

import { useRefresh } from '../../../shared/offline/sync/useRefresh';
import { LoadError } from '../../../shared/ui/feedback/LoadError';
import { SkeletonRows } from '../../../shared/ui/feedback/SkeletonRows';
import type { ActivityFeed } from '../hooks/useActivity';

/** Renders the loading or error state of an empty feed, or `children` when `status` is `loaded`. */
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
