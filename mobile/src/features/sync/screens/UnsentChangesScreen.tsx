import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '../../../shared/offline/components/RecordList';
import {
  selectPendingWrites,
  selectUnsentWrites,
} from '../../../shared/offline/queue/queueSelectors';
import {
  selectHasStorageFailed,
  selectIsOffline,
} from '../../../shared/offline/sync/syncStatusSlice';
import { useServices } from '../../../shared/services/useServices';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Button } from '../../../shared/ui/controls/Button';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { Placeholder } from '../../../shared/ui/feedback/Placeholder';
import { Header } from '../../../shared/ui/layout/Header';
import { Screen } from '../../../shared/ui/layout/Screen';
import { Column } from '../../../shared/ui/Stack';
import { QueuedWriteRow } from '../components/QueuedWriteRow';

export function UnsentChangesScreen(): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useServices();
  const writes = useAppSelector(selectUnsentWrites);
  const isOffline = useAppSelector(selectIsOffline);
  const hasPendingWrite = useAppSelector((state) => selectPendingWrites(state).length > 0);
  const hasStorageFailed = useAppSelector(selectHasStorageFailed);
  const [isRetrying, setIsRetrying] = useState(false);

  function retrySynchronization(): void {
    setIsRetrying(true);
    void syncEngine.synchronize().finally(() => setIsRetrying(false));
  }

  return (
    <Screen
      header={<Header title={t('sync.title')} />}
      footer={
        (isOffline || hasPendingWrite) && (
          <Button
            icon="refresh"
            label={t('sync.retry')}
            onPress={retrySynchronization}
            isLoading={isRetrying}
          />
        )
      }
    >
      <RecordList
        items={writes.map((write) => ({ id: write.idempotencyKey, write }))}
        renderRow={({ write }) => <QueuedWriteRow write={write} />}
        header={
          <Column gap="sm">
            {hasStorageFailed && <Notice tone="error" message={t('sync.storageFailed')} />}
            {isOffline && !hasStorageFailed && <Notice tone="info" message={t('sync.offline')} />}
          </Column>
        }
        emptyContent={
          <Placeholder
            icon="cloud-done-outline"
            title={t('sync.empty.title')}
            message={t('sync.empty.message')}
          />
        }
      />
    </Screen>
  );
}
