import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { EventRow } from './EventRow';
import { FeedPlaceholder } from './FeedPlaceholder';
import { IncompleteFeedNotice } from './IncompleteFeedNotice';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { useRefreshControl } from '../../../shared/offline/sync/useRefreshControl';
import { SPACING } from '../../../shared/theme/metrics';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { Button } from '../../../shared/ui/controls/Button';
import { GroupHeading } from '../../../shared/ui/GroupHeading';
import { CardSegment } from '../../../shared/ui/lists/CardSegment';
import { Column } from '../../../shared/ui/Stack';
import type { ActivityFeed } from '../hooks/useActivity';
import { groupEventsByDay } from '../model/activityEntries';

interface ActivityListProps {
  feed: ActivityFeed;
  header: ReactElement;
  emptyContent: ReactNode;
}

export function ActivityList({ feed, header, emptyContent }: ActivityListProps): ReactNode {
  const { t } = useTranslation();
  const { getLocalDate } = useLocalTime();
  const { formatRelativeDay } = useFormatters();
  const refreshControl = useRefreshControl();
  const hasEvents = feed.events.length > 0;
  const isLoadingMoreEvents = feed.isLoadingMore || (feed.status === 'loading' && hasEvents);

  return (
    <SectionList
      sections={groupEventsByDay(feed.events, getLocalDate)}
      renderSectionHeader={({ section }) => (
        <View style={styles.verticalPadding}>
          <GroupHeading title={formatRelativeDay(section.key)} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <CardSegment index={index} rowCount={section.data.length}>
          <EventRow event={item.event} eventCount={item.eventCount} isUnderDayHeading />
        </CardSegment>
      )}
      ListHeaderComponent={
        <Column gap="sm">
          {header}
          {feed.isIncomplete && hasEvents && <IncompleteFeedNotice />}
        </Column>
      }
      ListEmptyComponent={
        <View style={styles.verticalPadding}>
          <FeedPlaceholder status={feed.status}>{emptyContent}</FeedPlaceholder>
        </View>
      }
      ListFooterComponent={
        <View style={styles.verticalPadding}>
          {isLoadingMoreEvents && <ActivityIndicator />}
          {!isLoadingMoreEvents && feed.isIncomplete && feed.hasMore && (
            <Button variant="outline" label={t('activity.showOlder')} onPress={feed.loadMore} />
          )}
        </View>
      }
      onEndReached={feed.hasMore ? feed.loadMore : undefined}
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  verticalPadding: { paddingVertical: SPACING.sm },
});
