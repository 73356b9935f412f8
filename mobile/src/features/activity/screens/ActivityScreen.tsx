import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '../../../shared/ui/controls/FilterChips';
import { NoResults } from '../../../shared/ui/feedback/NoResults';
import { Placeholder } from '../../../shared/ui/feedback/Placeholder';
import { Header } from '../../../shared/ui/layout/Header';
import { Screen } from '../../../shared/ui/layout/Screen';
import { Column } from '../../../shared/ui/Stack';
import { NotificationPermissionNotice } from '../../notifications/components/NotificationPermissionNotice';
import { ActivityList } from '../components/ActivityList';
import { useActivity } from '../hooks/useActivity';
import { EVENT_FILTERS, EVENT_TYPES_BY_FILTER, type EventFilter } from '../model/activityFilters';

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<EventFilter>('all');
  const feed = useActivity({ types: EVENT_TYPES_BY_FILTER[filter] });

  return (
    <Screen header={<Header isTab title={t('common.tabs.Activity')} />}>
      <ActivityList
        feed={feed}
        header={
          <Column gap="sm">
            <NotificationPermissionNotice />
            <FilterChips
              label={t('activity.filterLabel')}
              options={EVENT_FILTERS.map((value) => ({
                value,
                label: t(`activity.filters.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
          </Column>
        }
        emptyContent={
          filter === 'all' ? (
            <Placeholder
              icon="pulse-outline"
              title={t('activity.empty.title')}
              message={t('activity.empty.message')}
            />
          ) : (
            <NoResults onShowAll={() => setFilter('all')} />
          )
        }
      />
    </Screen>
  );
}
