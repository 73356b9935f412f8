import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventRow } from './EventRow';
import { Button } from '../../../shared/ui/controls/Button';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { SkeletonRows } from '../../../shared/ui/feedback/SkeletonRows';
import { Panel } from '../../../shared/ui/lists/Panel';
import { SectionTitle } from '../../../shared/ui/SectionTitle';
import { useActivity } from '../hooks/useActivity';
import { mergeRelatedEvents } from '../model/activityEntries';

/** The audit trail of one debt. */
export function DebtHistory({ debtId }: { debtId: string }): ReactNode {
  const { t } = useTranslation();
  const { events, status, hasMore, isLoadingMore, loadMore } = useActivity({ debtId });

  return (
    <>
      <SectionTitle icon="time-outline" title={t('activity.history')} />
      {events.length > 0 && (
        <Panel>
          {mergeRelatedEvents(events).map(({ id, ...entry }) => (
            <EventRow key={id} {...entry} isInHistory />
          ))}
        </Panel>
      )}
      {status === 'unavailable' ? (
        <Notice tone="info" message={t('activity.historyUnavailable')} />
      ) : (
        events.length === 0 && <SkeletonRows />
      )}
      {hasMore && (
        <Button
          variant="outline"
          label={t('activity.showOlder')}
          onPress={loadMore}
          isLoading={isLoadingMore}
        />
      )}
    </>
  );
}
