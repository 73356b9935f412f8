import { useEffect } from 'react';

import { type ActivityFeed, useActivity } from '../../activity/hooks/useActivity';
import { type ActivityEntry, mergeRelatedEvents } from '../../activity/model/activityEntries';

const RECENT_ENTRY_COUNT = 10;

/** Bounds the requests that each refresh repeats after one action on very many debts. */
const MAX_EVENT_COUNT = 500;

/** Loads further pages while grouped events leave fewer than `RECENT_ENTRY_COUNT` complete entries. */
export function useRecentEntries(): { entries: ActivityEntry[]; status: ActivityFeed['status'] } {
  const { events, status, isIncomplete, hasMore, isLoadingMore, loadMore } = useActivity({});
  const entries = mergeRelatedEvents(events);
  const needsMore = entries.length <= RECENT_ENTRY_COUNT && events.length < MAX_EVENT_COUNT;
  const canLoadMore = hasMore && !isLoadingMore && !isIncomplete;

  useEffect(() => {
    if (needsMore && canLoadMore) {
      loadMore();
    }
  }, [needsMore, canLoadMore, loadMore]);

  return { entries: entries.slice(0, RECENT_ENTRY_COUNT), status };
}
