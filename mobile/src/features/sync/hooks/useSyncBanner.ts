import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  selectAreRecordsLoaded,
  selectRefusalCount,
} from '../../../shared/offline/account/accountSelectors';
import { selectUnsentWrites } from '../../../shared/offline/queue/queueSelectors';
import {
  selectHasStorageFailed,
  selectIsOffline,
} from '../../../shared/offline/sync/syncStatusSlice';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { joinDetails } from '../../../shared/text/joinDetails';
import type { IconName } from '../../../shared/ui/Icon';

/** The delay before a progress banner appears, so that a fast request causes no layout shift. */
const PROGRESS_BANNER_DELAY_MS = 1500;

export interface SyncBannerContent {
  tone: 'error' | 'warning' | 'accent';
  icon: IconName;
  message: string;
}

function useDelayedFlag(isInProgress: boolean): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (isInProgress) {
      const timer = setTimeout(() => setHasDelayElapsed(true), PROGRESS_BANNER_DELAY_MS);
      return () => {
        clearTimeout(timer);
        setHasDelayElapsed(false);
      };
    }
  }, [isInProgress]);

  return isInProgress && hasDelayElapsed;
}

/** Returns the most important synchronization state to show, or null when there is none. */
export function useSyncBanner(): SyncBannerContent | null {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const hasStorageFailed = useAppSelector(selectHasStorageFailed);
  const areRecordsLoaded = useAppSelector(selectAreRecordsLoaded);
  const unsentCount = useAppSelector((state) => selectUnsentWrites(state).length);
  const refusedCount = useAppSelector(selectRefusalCount);
  const isSendingSlowly = useDelayedFlag(unsentCount > 0);
  const offlineLabel = isOffline && t('sync.banner.offline');

  if (hasStorageFailed || refusedCount > 0) {
    const errorMessage = hasStorageFailed
      ? t('sync.banner.storageFailed')
      : t('sync.banner.refused', { count: refusedCount });
    return {
      tone: 'error',
      icon: 'alert-circle-outline',
      message: joinDetails([offlineLabel, errorMessage]),
    };
  }
  if (isOffline) {
    const message = joinDetails([
      offlineLabel,
      unsentCount > 0 && t('sync.banner.waiting', { count: unsentCount }),
      areRecordsLoaded && unsentCount === 0 && t('sync.banner.storedData'),
    ]);
    return { tone: 'warning', icon: 'cloud-offline-outline', message };
  }
  if (isSendingSlowly) {
    const message = t('sync.banner.sending', { count: unsentCount });
    return { tone: 'accent', icon: 'cloud-upload-outline', message };
  }
  return null;
}
