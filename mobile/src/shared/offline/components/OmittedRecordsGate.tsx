import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../store/storeHooks';
import { Placeholder } from '../../ui/feedback/Placeholder';
import { SkeletonRows } from '../../ui/feedback/SkeletonRows';
import { selectAreRecordsTruncated } from '../account/accountSelectors';
import { selectIsOffline } from '../sync/syncStatusSlice';

/**
 * Renders `children`, an empty or not-found state, only if the records are not truncated. Otherwise
 * renders a loading or offline state.
 */
export function OmittedRecordsGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const areRecordsTruncated = useAppSelector(selectAreRecordsTruncated);
  const isOffline = useAppSelector(selectIsOffline);

  if (!areRecordsTruncated) {
    return children;
  }
  if (!isOffline) {
    return <SkeletonRows />;
  }
  return (
    <Placeholder
      icon="cloud-offline-outline"
      title={t('sync.notStored.title')}
      message={t('sync.notStored.message')}
    />
  );
}
