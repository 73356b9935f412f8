import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  selectAreRecordsLoaded,
  selectOmittedBalances,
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

/** A write that is answered sooner than this shows no banner, so that the screen does not jump. */
const SENDING_BANNER_DELAY_MS = 1500;

export interface SyncBannerContent {
  tone: 'error' | 'warning' | 'accent';
  icon: IconName;
  message: string;
}

function useIsSendingSlowly(hasUnsentWrites: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (hasUnsentWrites) {
      const timer = setTimeout(() => setIsSlow(true), SENDING_BANNER_DELAY_MS);
      return () => {
        clearTimeout(timer);
        setIsSlow(false);
      };
    }
  }, [hasUnsentWrites]);

  return hasUnsentWrites && isSlow;
}

/** Returns the most important synchronization state to show, or null when there is none. */
export function useSyncBanner(): SyncBannerContent | null {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const hasStorageFailed = useAppSelector(selectHasStorageFailed);
  const areRecordsLoaded = useAppSelector(selectAreRecordsLoaded);
  const isTruncated = useAppSelector((state) => selectOmittedBalances(state) !== null);
  const unsentCount = useAppSelector((state) => selectUnsentWrites(state).length);
  const refusedCount = useAppSelector((state) => selectRefusedWrites(state).length);
  const isSendingSlowly = useIsSendingSlowly(unsentCount > 0);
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
  return null;
}
