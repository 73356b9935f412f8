import type { PropsWithChildren, ReactNode } from 'react';

import { selectAreRecordsLoaded } from './accountSelectors';
import { selectIsOffline } from './syncStatusSlice';
import { useRefresh } from './useRefresh';
import { useAppSelector } from '../store/storeHooks';
import { LoadError } from '../ui/feedback/LoadError';
import { SkeletonRows } from '../ui/feedback/SkeletonRows';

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
