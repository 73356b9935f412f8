import type { PropsWithChildren, ReactNode } from 'react';

import { useAppSelector } from '../../store/storeHooks';
import { LoadError } from '../../ui/feedback/LoadError';
import { SkeletonRows } from '../../ui/feedback/SkeletonRows';
import { selectAreRecordsLoaded } from '../account/accountSelectors';
import { selectIsOffline } from '../sync/syncStatusSlice';
import { useRefresh } from '../sync/useRefresh';

/** Shows a loading or error state in place of its children until the first pull has succeeded. */
export function RecordsGate({ children }: PropsWithChildren): ReactNode {
  const areRecordsLoaded = useAppSelector(selectAreRecordsLoaded);
  const isOffline = useAppSelector(selectIsOffline);
  const refreshData = useRefresh();

  if (areRecordsLoaded) {
    return children;
  }
  return isOffline ? <LoadError onRetry={() => void refreshData()} /> : <SkeletonRows />;
}
