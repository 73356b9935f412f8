import type { AuditEvent } from '@dueleaf/domain';
import { useMemo } from 'react';

import { activityApi, type ActivityFilter } from '../../../shared/api/activityApi';
import { selectIsOffline } from '../../../shared/offline/sync/syncStatusSlice';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { isKnownEvent } from '../model/eventAppearance';

export interface ActivityFeed {
  events: AuditEvent[];
  /** Unless the status is `loaded`, `events` holds the matching events that are stored offline. */
  status: 'loading' | 'unavailable' | 'loaded';
  /** A failed request may have left `events` without newer or older matches. */
  isIncomplete: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

export function useActivity({ debtId, types }: ActivityFilter): ActivityFeed {
  const query = activityApi.useGetActivityInfiniteQuery({ debtId, types });
  const storedEvents = useAppSelector((state) => state.cache.recentEvents);
  const isOffline = useAppSelector(selectIsOffline);
  const pages = query.currentData?.pages;

  const events = useMemo(
    () =>
      (pages?.flatMap((page) => page.items) ?? storedEvents)
        .filter(
          (event) => (!debtId || event.debtId === debtId) && (!types || types.includes(event.type)),
        )
        .filter(isKnownEvent),
    [pages, storedEvents, debtId, types],
  );
  const statusWithoutPages = query.isError || isOffline ? 'unavailable' : 'loading';

  return {
    events,
    status: pages ? 'loaded' : statusWithoutPages,
    isIncomplete: query.isError || (!pages && isOffline),
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => void query.fetchNextPage(),
  };
}
