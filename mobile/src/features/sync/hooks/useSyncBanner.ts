import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  selectAreRecordsLoaded,
  selectAreRecordsTruncated,
} from '../../../shared/offline/account/accountSelectors';
import {
  selectRefusedWrites,
  selectUnsentWrites,
} from '../../../shared/offline/queue/queueSelectors';
import {
  selectHasStorageFailed,
  selectIsOffline,
} from '../../../shared/offline/sync/syncStatusSlice';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { joinDetails } from '../../../shared/text/joinDetails';
import type { IconName } from '../../../shared/ui/Icon';

/** Sending or loading that ends sooner than this shows no banner, to avoid a layout shift. */
const PROGRESS_BANNER_DELAY_MS = 1500;

export interface SyncBannerContent {
  tone: 'error' | 'warning' | 'accent';
  icon: IconName;
  message: string;
}

function useIsSlow(isInProgress: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (isInProgress) {
      const timer = setTimeout(() => setIsSlow(true), PROGRESS_BANNER_DELAY_MS);
      return () => {
        clearTimeout(timer);
        setIsSlow(false);
      };
    }
  }, [isInProgress]);

  return isInProgress && isSlow;
}

/** Returns the most important synchronization state to show, or null when there is none. */
export function useSyncBanner(): SyncBannerContent | null {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const hasStorageFailed = useAppSelector(selectHasStorageFailed);
  const areRecordsLoaded = useAppSelector(selectAreRecordsLoaded);
  const isTruncated = useAppSelector(selectAreRecordsTruncated);
  const unsentCount = useAppSelector((state) => selectUnsentWrites(state).length);
  const refusedCount = useAppSelector((state) => selectRefusedWrites(state).length);
  const isSendingSlowly = useIsSlow(unsentCount > 0);
  const isLoadingSlowly = useIsSlow(isTruncated);
  const offlineLabel = isOffline && t('sync.banner.offline');

  if (hasStorageFailed || refusedCount > 0) {
    const problem = hasStorageFailed
      ? t('sync.banner.storageFailed')
      : t('sync.banner.refused', { count: refusedCount });
    return {
      tone: 'error',
      icon: 'alert-circle-outline',
      message: joinDetails([offlineLabel, problem]),
    };
  }
  if (isOffline) {
    const message = joinDetails([
      offlineLabel,
      unsentCount > 0 && t('sync.banner.waiting', { count: unsentCount }),
      isTruncated && t('sync.banner.truncated'),
      areRecordsLoaded && unsentCount === 0 && !isTruncated && t('sync.banner.storedData'),
    ]);
    return { tone: 'warning', icon: 'cloud-offline-outline', message };
  }
  if (isSendingSlowly) {
    const message = t('sync.banner.sending', { count: unsentCount });
    return { tone: 'accent', icon: 'cloud-upload-outline', message };
  }
  if (isLoadingSlowly) {
    return { tone: 'accent', icon: 'cloud-download-outline', message: t('sync.banner.loading') };
  }
  return null;
}
